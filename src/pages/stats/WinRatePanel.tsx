import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FavouriteTeamPicker } from '@/components/pickers/FavouriteTeamPicker';
import { Button } from '@/components/ui/Button';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { useAccent } from '@/hooks/useAccent';
import type { Luck } from '@/rules/stats/luck';
import { pointsText, winRateText } from '@/rules/stats/numberText';
import { gamesIn, winRateOf } from '@/rules/stats/tally';
import { palette } from '@/style/palette';
import { radius, space, TIGHT_TEXT_SCALE } from '@/style/tokens';

import { NOT_WON, useTallyWords, type PartProps } from './StatsSection';

type Props = PartProps & { team: string | null };

/** The fan's win rate in the club's colour, over the club's own where the content holds it. */
export function WinRatePanel({ stats, open, team }: Props) {
  const { t } = useTranslation();
  const tallyWords = useTallyWords();
  const backgroundColor = useAccent();
  const [picking, setPicking] = useState(false);
  const { tally, luck, totals } = stats;
  const title = team ? t('stats.teamWinRate', { team }) : t('stats.winRate');
  const heading = (
    <Text variant="label" colour={palette.white}>
      {title}
    </Text>
  );

  return (
    <View style={[styles.panel, { backgroundColor }]}>
      {gamesIn(tally) > 0 ? (
        <Tap
          testID="stats-win-rate"
          onPress={() => open({ list: 'totals', id: totals.scored.id, title })}>
          {heading}
          <View style={styles.line}>
            <Text
              variant="score"
              colour={palette.white}
              maxFontSizeMultiplier={1}
              style={styles.rate}>
              {winRateText(tally)}
            </Text>
            <Text variant="heading" colour={palette.white} style={styles.words}>
              {tallyWords(tally)}
            </Text>
          </View>
        </Tap>
      ) : (
        <View testID="stats-win-rate" style={styles.missing}>
          {heading}
          <Text colour={palette.white}>
            {t(team ? 'stats.noScores' : 'stats.noTeam')}
          </Text>
          {!team && (
            <Button
              label={t('stats.setTeam')}
              onPress={() => setPicking(true)}
              style={styles.choose}
            />
          )}
        </View>
      )}
      {luck && <Comparison luck={luck} accent={backgroundColor} />}
      {picking && <FavouriteTeamPicker onClose={() => setPicking(false)} />}
    </View>
  );
}

function Comparison({ luck, accent }: { luck: Luck; accent: string }) {
  const { t } = useTranslation();
  const tallyWords = useTallyWords();
  const { points } = luck;
  const verdict = points > 0 ? 'above' : points < 0 ? 'below' : 'level';
  const colours = { fan: accent, club: NOT_WON };
  return (
    <View accessible testID="stats-luck" style={styles.comparison}>
      <View style={styles.line}>
        <Text variant="strong" style={styles.words}>
          {t(`stats.luck.${verdict}`)}
        </Text>
        <Text variant="count" colour={accent} maxFontSizeMultiplier={1}>
          {pointsText(points)}
          <Text variant="label" colour={accent} maxFontSizeMultiplier={1}>
            {' pt'}
          </Text>
        </Text>
      </View>
      {(['fan', 'club'] as const).map(whose => (
        <View key={whose}>
          <View style={styles.line}>
            <Text variant="caption" style={styles.whose}>
              {t(`stats.luck.${whose}`)} · {tallyWords(luck[whose])}
            </Text>
            <Text variant="figure" maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
              {winRateText(luck[whose])}
            </Text>
          </View>
          <View style={styles.track}>
            <View
              style={{
                width: `${winRateOf(luck[whose])}%`,
                backgroundColor: colours[whose],
              }}
            />
          </View>
        </View>
      ))}
      <Text variant="caption" style={styles.seasons}>
        {t('stats.luck.rule', {
          seasons: luck.seasons.join(t('records.nameSeparator')),
        })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { padding: 14, borderRadius: radius.panel },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  // Wider than its text, or a phone would cut off the italic's overhang.
  rate: { flexGrow: 1, fontSize: 64, lineHeight: 78 },
  words: { flexShrink: 1 },
  whose: { flex: 1 },
  seasons: { marginTop: 6 },
  missing: { gap: space.sm },
  choose: { backgroundColor: palette.white },
  comparison: {
    gap: 2,
    padding: space.md,
    paddingTop: space.xs,
    borderRadius: radius.button,
    backgroundColor: palette.white,
  },
  track: {
    flexDirection: 'row',
    height: 8,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: palette.mist,
  },
});
