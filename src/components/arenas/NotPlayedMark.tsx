import { useTranslation } from 'react-i18next';

import { RecordStatus } from '@/components/records/RecordMarks';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useToday';
import { notPlayed } from '@/rules/records/plans';
import { useContent } from '@/stores/content';
import { palette } from '@/style/palette';
import { TIGHT_TEXT_SCALE } from '@/style/tokens';
import type { GameRecord } from '@/type/logbook';

/** Goes with a count of games, which includes those still to come or called off. */
export function NotPlayedMark({ records }: { records: GameRecord[] }) {
  const { t } = useTranslation();
  const catalog = useContent(content => content.catalog);
  const today = useToday();
  const unplayed = records.filter(record => notPlayed(record, catalog, today));
  if (!unplayed[0]) {
    return null;
  }
  return records.length === 1 ? (
    <RecordStatus record={unplayed[0]} />
  ) : (
    <Text
      variant="caption"
      colour={palette.danger}
      maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
      {t('arenas.notPlayed', { games: unplayed.length })}
    </Text>
  );
}
