import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Tap, type TapProps } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { useAccent } from '@/hooks/useAccent';
import { tallyText } from '@/rules/stats/numberText';
import type { Group } from '@/rules/stats/stats';
import { gamesIn } from '@/rules/stats/tally';
import { palette } from '@/style/palette';
import { radius, space, TIGHT_TEXT_SCALE } from '@/style/tokens';

import {
  NOT_WON,
  StatsSection,
  useTallyWords,
  type PartProps,
  type SectionProps,
} from './StatsSection';

const FIRST_ROWS = 5;
const MORE_ROWS = 25;

type Props = PartProps &
  Omit<SectionProps, 'testID'> & {
    testID?: string;
    list: 'sides' | 'opponents' | 'arenas' | 'companions' | 'seasons';
    nameOf?: (id: string) => string;
  };

/** Games, wins and losses for each opponent, arena, companion, side or season. */
export function Breakdown({
  stats,
  open,
  list,
  nameOf = id => id,
  children,
  ...section
}: Props) {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(FIRST_ROWS);
  const groups = stats[list];
  const most = Math.max(...groups.map(({ records }) => records.length));
  return groups.length === 0 ? null : (
    <StatsSection testID={`stats-${list}`} {...section}>
      <View>
        {groups.slice(0, limit).map(({ id, ...group }) => (
          <GroupRow
            key={id}
            {...group}
            name={nameOf(id)}
            most={most}
            onPress={() => open({ list, id, title: nameOf(id) })}
          />
        ))}
        {children}
        {groups.length > limit && (
          <Button
            compact
            kind="text"
            label={t('stats.more', { more: groups.length - limit })}
            onPress={() => setLimit(limit + MORE_ROWS)}
          />
        )}
      </View>
    </StatsSection>
  );
}

type GroupProps = Omit<Group, 'id'> & {
  name: string;
  /** The games of the longest bar. */
  most: number;
  onPress: () => void;
};

function GroupRow({ name, records, tally, most, onPress }: GroupProps) {
  const { t } = useTranslation();
  const tallyWords = useTallyWords();
  const backgroundColor = useAccent();
  const count = records.length;
  const games = t('stats.games', { count });
  const hasResults = gamesIn(tally) > 0;
  const spoken = [name, games, ...(hasResults ? [tallyWords(tally)] : [])];
  return (
    <Row aria-label={spoken.join(', ')} onPress={onPress}>
      <View style={styles.chart}>
        <View style={styles.words}>
          <Text style={styles.name}>{name}</Text>
          <Text variant="caption">{games}</Text>
        </View>
        <View style={[styles.bar, { width: `${(100 * count) / most}%` }]}>
          <View
            style={{ backgroundColor, width: `${(100 * tally.win) / count}%` }}
          />
        </View>
      </View>
      <Text
        variant="count"
        maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
        style={styles.tally}>
        {/* Without the space, a phone cuts off the last italic digit's overhang. */}
        {hasResults && `${tallyText(tally)}\u00a0`}
      </Text>
    </Row>
  );
}

export function Row({
  children,
  style,
  ...tap
}: TapProps & { children: ReactNode }) {
  return (
    <Tap style={[styles.row, style]} {...tap}>
      {children}
      <View>
        <ChevronRight size={18} color={palette.muted} />
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: 10,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: palette.divider,
  },
  chart: { flex: 1, gap: space.xs },
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.sm,
  },
  name: { maxWidth: '100%' },
  bar: {
    flexDirection: 'row',
    height: 6,
    minWidth: 6,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: NOT_WON,
  },
  tally: {
    minWidth: 68,
    fontSize: 26,
    lineHeight: 34,
    textAlign: 'right',
  },
});
