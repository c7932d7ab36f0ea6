import { useTranslation } from 'react-i18next';

import { useNames } from '@/hooks/useNames';
import { withoutSide } from '@/rules/records/records';
import { ask } from '@/stores/dialog';
import { useLogbook } from '@/stores/logbook';
import { cheerFor } from '@/stores/records';
import { trySave } from '@/stores/reportFailure';
import { changeSettings, useSettings } from '@/stores/settings';

import { TeamPicker } from './TeamPicker';

export function FavouriteTeamPicker({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const selectedId = useSettings(settings => settings.favouriteTeamId);
  const names = useNames();

  /** Games recorded before the team was chosen have no side, and so no stamp. */
  async function wantsStamps(teamId: string) {
    const count = withoutSide(useLogbook.getState().records, teamId).length;
    const team = names.team(teamId).short;
    return (
      count > 0 &&
      (await ask({
        title: t('settings.stamps.title'),
        message: t('settings.stamps.message', { count, team }),
        choices: [{ id: 'add', label: t('settings.stamps.add') }],
        dismissLabel: t('settings.stamps.leave'),
      })) === 'add'
    );
  }

  async function choose(favouriteTeamId: string | null) {
    // Asked first: the new setting can close this sheet, and the dialog with it.
    const stamping =
      favouriteTeamId !== null && (await wantsStamps(favouriteTeamId));
    if (
      (!stamping ||
        (await trySave(cheerFor(favouriteTeamId), 'club.stamps'))) &&
      (await trySave(
        changeSettings({ favouriteTeamId, favouriteAsked: true }),
        'club.choose',
      ))
    ) {
      onClose();
    }
  }

  return (
    <TeamPicker
      title={t('settings.favouriteTeam')}
      selectedId={selectedId}
      none={{ label: t('settings.noFavourite'), onPick: () => choose(null) }}
      onPick={choose}
      onClose={onClose}
    />
  );
}
