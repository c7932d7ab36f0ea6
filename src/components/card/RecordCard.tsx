import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { Court } from '@/components/Court';
import { Text } from '@/components/Text';
import { useGameWords } from '@/hooks/useGameWords';
import { useNames } from '@/hooks/useNames';
import { palette } from '@/style/palette';
import type { GameRecord } from '@/type/logbook';

type Props = {
  record: GameRecord;
  /** The height is 5/4 of it. */
  width: number;
  /** Called once the photo has been displayed, has failed, or there is none. */
  onReady?: () => void;
};

/** A record's card as it is stored, at any width. */
export function RecordCard({ record, width, onReady }: Props) {
  const words = useGameWords();
  const { colour } = useNames().team(record.homeTeamId);
  useEffect(() => onReady?.(), [onReady]);
  return (
    <View
      collapsable={false}
      style={[styles.paper, { width, height: width * 1.25 }]}>
      <View style={{ width, height: width }}>
        <Court colour={colour} />
      </View>
      <Text
        allowFontScaling={false}
        style={{ fontSize: width / 16, lineHeight: width / 8 }}>
        {words.ofRecord(record)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ paper: { backgroundColor: palette.paper } });
