import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { Stats } from '@/rules/stats/stats';
import type { Tally } from '@/rules/stats/tally';
import { space } from '@/style/tokens';
import type { StatsRow } from '@/type/stats';

/** What each part of the Stats screen is given. `open` lists the games of a row. */
export type PartProps = {
  stats: Stats;
  open: (row: Omit<StatsRow, 'season'>) => void;
};

export type SectionProps = {
  testID: string;
  title: string;
  /** How the figures are counted and what they leave out. False is skipped. */
  notes?: (string | false)[];
  children?: ReactNode;
};

/** Grey, so that it differs from any team's colour, to colour-blind eyes too. */
export const NOT_WON = '#bdbab2';

export function StatsSection({
  testID,
  title,
  notes = [],
  children,
}: SectionProps) {
  const small = notes.filter(Boolean).join('\n');
  return (
    <View testID={testID} style={styles.section}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {children}
      {small !== '' && <Text variant="caption">{small}</Text>}
    </View>
  );
}

const LONG_FIGURE = 7;

/** A large number with a small unit. */
export function Figure({ value, unit }: { value: string; unit: string }) {
  return (
    <Text
      variant="count"
      maxFontSizeMultiplier={1}
      style={value.length < LONG_FIGURE ? styles.figure : styles.longFigure}>
      {value}
      <Text variant="label" maxFontSizeMultiplier={1}>
        {` ${unit}`}
      </Text>
    </Text>
  );
}

/** `16 won, 6 lost`. */
export function useTallyWords() {
  const { t } = useTranslation();
  return (tally: Tally) =>
    t(tally.draw > 0 ? 'stats.tallyWithDraws' : 'stats.tally', tally);
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  figure: { fontSize: 36, lineHeight: 46 },
  longFigure: { fontSize: 28, lineHeight: 46 },
});
