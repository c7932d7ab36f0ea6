import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, ChipRow } from '@/components/ui/Chip';
import { useNames } from '@/hooks/useNames';
import { teamOn } from '@/rules/records/result';
import { parseDay } from '@/utils/dates';

import { Field, type GameFieldProps } from './Field';

/** The team that the fan cheered for, once both are known. */
export function SideField({ form, change }: GameFieldProps) {
  const { t } = useTranslation();
  const names = useNames();
  if (!form.homeTeamId || !form.awayTeamId) {
    return null;
  }
  const day = parseDay(form.gameDate);
  return (
    <Field name="favouriteSide" label={t('editor.side')}>
      <View role="radiogroup" aria-label={t('editor.side')}>
        <ChipRow>
          {(['home', 'away', null] as const).map(favouriteSide => {
            const teamId = teamOn(form, favouriteSide);
            const chosen = favouriteSide === form.favouriteSide;
            return (
              <Chip
                key={String(favouriteSide)}
                role="radio"
                aria-checked={chosen}
                selected={chosen}
                label={
                  teamId ? names.team(teamId, day).short : t('editor.neither')
                }
                onPress={() =>
                  change(current => ({ ...current, favouriteSide }))
                }
              />
            );
          })}
        </ChipRow>
      </View>
    </Field>
  );
}
