import { useMemo } from 'react';

import { useSettings } from '@/stores/settings';
import { readableOnWhite } from '@/style/contrast';
import { palette } from '@/style/palette';

import { useNames } from './useNames';

/** The favourite team's colour, dark enough for text on white and for white text on it. */
export function useAccent(): string {
  const teamId = useSettings(settings => settings.favouriteTeamId);
  const names = useNames();
  return useMemo(
    () => (teamId ? readableOnWhite(names.team(teamId).colour) : palette.link),
    [teamId, names],
  );
}
