import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Rect, Text as SvgText } from 'react-native-svg';

import { monthsOfSeason } from '@contract/season';

import { Text } from '@/components/ui/Text';
import { useAccent } from '@/hooks/useAccent';
import { useDateFormat } from '@/hooks/useDateFormat';
import type { Group, Stats } from '@/rules/stats/stats';
import { palette } from '@/style/palette';
import { font, radius, space } from '@/style/tokens';
import { byId } from '@/utils/collections';

import { NOT_WON, StatsSection } from './StatsSection';
import { Stepper } from './Stepper';

const COLUMN = 28;
const BAR = { width: 18, tallest: 88 };
const BASELINE = 110;
const CHART = { width: 12 * COLUMN, height: 130 };

type Props = { stats: Stats; team: string | null };

export function MonthlyTrend({ stats, team }: Props) {
  const { t } = useTranslation();
  const accent = useAccent();
  const [chosen, setChosen] = useState<string>();
  const seasons = stats.seasons.map(({ id }) => id).reverse();
  const season = seasons.find(id => id === chosen) ?? seasons.at(-1) ?? '';
  return (
    <StatsSection testID="stats-trend" title={t('stats.trend')}>
      <View style={styles.paper}>
        <Stepper
          text={season}
          at={seasons.indexOf(season)}
          count={seasons.length}
          labels={[t('stats.earlierSeason'), t('stats.laterSeason')]}
          onStep={at => setChosen(seasons[at])}
        />
        <Chart season={season} groups={stats.months} accent={accent} />
      </View>
      {team !== null && (
        <View style={styles.legend}>
          <Key colour={accent} label={t('stats.wins', { team })} />
          <Key colour={NOT_WON} label={t('stats.otherGames')} />
        </View>
      )}
    </StatsSection>
  );
}

function Key({ colour, label }: { colour: string; label: string }) {
  return (
    <View style={styles.key}>
      <View style={[styles.swatch, { backgroundColor: colour }]} />
      <Text variant="caption">{label}</Text>
    </View>
  );
}

type ChartProps = { season: string; groups: Group[]; accent: string };

function Chart({ season, groups, accent }: ChartProps) {
  const { t } = useTranslation();
  const dates = useDateFormat();
  const held = byId(groups);
  const months = monthsOfSeason(season).map(month => ({
    name: dates.shortMonth(month),
    games: held.get(month)?.records.length ?? 0,
    wins: held.get(month)?.tally.win ?? 0,
  }));
  // Every season has the same scale, so that stepping through them compares them.
  const most = Math.max(...groups.map(({ records }) => records.length));
  const top = (count: number) => BASELINE - (BAR.tallest * count) / most;
  const bar = (count: number) => ({
    x: -BAR.width / 2,
    y: top(count),
    width: BAR.width,
    height: BASELINE - top(count),
  });
  const spoken = months
    .filter(({ games }) => games > 0)
    .map(({ name, games }) => `${name} ${t('stats.games', { count: games })}`)
    .join(t('records.nameSeparator'));

  return (
    <View
      accessible
      role="img"
      aria-label={`${season}: ${spoken}`}
      style={styles.chart}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${CHART.width} ${CHART.height}`}>
        <Line
          x2={CHART.width}
          y1={BASELINE}
          y2={BASELINE}
          stroke={palette.border}
        />
        {months.map(({ name, games, wins }, at) => (
          <G key={name} transform={`translate(${(at + 0.5) * COLUMN})`}>
            {games > 0 && (
              <>
                <Rect {...bar(games)} fill={NOT_WON} />
                <Rect {...bar(wins)} fill={accent} />
                <SvgText
                  y={top(games) - 4}
                  textAnchor="middle"
                  fontFamily={font.figure}
                  fontSize={17}
                  fill={palette.ink}>
                  {String(games)}
                </SvgText>
              </>
            )}
            <SvgText
              y={BASELINE + 15}
              textAnchor="middle"
              fontFamily={font.regular}
              fontSize={11}
              fill={palette.muted}>
              {name}
            </SvgText>
          </G>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg },
  key: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  swatch: { width: 10, height: 10 },
  paper: {
    padding: space.sm,
    paddingTop: 0,
    borderRadius: radius.button,
    backgroundColor: palette.paper,
  },
  chart: { aspectRatio: CHART.width / CHART.height },
});
