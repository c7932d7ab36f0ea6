import { StyleSheet } from 'react-native';

import { RecordCard } from '@/components/cards/RecordCard';
import { Tap, type TapProps } from '@/components/ui/Tap';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useGameText } from '@/hooks/useGameText';
import { shadow } from '@/style/tokens';
import type { GameRecord } from '@/type/logbook';

type Props = TapProps & {
  record: GameRecord;
  width: number;
  maxHeight: number;
};

export function CardButton({ record, width, maxHeight, ...tap }: Props) {
  const dates = useDateFormat();
  const words = useGameText();
  return (
    <Tap
      aria-label={`${dates.long(record.gameDate)}, ${words.ofRecord(record)}`}
      style={styles.card}
      {...tap}>
      <RecordCard record={record} width={width} maxHeight={maxHeight} />
    </Tap>
  );
}

const styles = StyleSheet.create({ card: { boxShadow: shadow.paper } });
