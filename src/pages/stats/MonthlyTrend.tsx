import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Rect, Text as SvgText } from 'react-native-svg';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useAccent } from '@/hooks/useAccent';
import { useDateFormat } from '@/hooks/useDateFormat';
import type { Season } from '@/rules/stats/stats';
import { palette } from '@/style/palette';
import { font, space } from '@/style/tokens';

import { StatsSection } from './StatsSection';

const SEASONS_AT_A_TIME = 3;

/** Grey, so that it differs from any team's colour, to colour-blind eyes too. */
const OTHER_GAMES = '#bdbab2';

const COLUMN = 28;
const BAR = { width: 16, tallest: 60 };
const BASELINE = 78;
const CHART = { width: 12 * COLUMN, height: 96 };
const LETTERING = { fontFamily: font.regular, textAnchor: 'middle' } as const;

type Props = { seasons: Season[]; teamName: string | undefined };

/** A chart for each season, all on one scale, so that seasons compare at a glance. */
export function MonthlyTrend({ seasons, teamName }: Props) {
  const { t } = useTranslation();
  const accent = useAccent();
  const [limit, setLimit] = useState(SEASONS_AT_A_TIME);
  const shown = seasons.slice(0, limit);
  const most = Math.max(
    ...shown.flatMap(({ months }) => months.map(({ games }) => games)),
  );
  return (
    <StatsSection testID="stats-trend" title={t('stats.trend')}>
      {teamName && (
        <View style={styles.legend}>
          <Key colour={accent} label={t('stats.wins', { team: teamName })} />
          <Key colour={OTHER_GAMES} label={t('stats.otherGames')} />
        </View>
      )}
      {shown.map(season => (
        <SeasonChart key={season.season} {...season} most={most} />
      ))}
      {seasons.length > limit && (
        <Button
          kind="text"
          label={t('stats.earlierSeasons')}
          onPress={() => setLimit(limit + SEASONS_AT_A_TIME)}
        />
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

function SeasonChart({ season, months, most }: Season & { most: number }) {
  const { t } = useTranslation();
  const dates = useDateFormat();
  const accent = useAccent();
  const top = (count: number) => BASELINE - (BAR.tallest * count) / most;
  const bar = (count: number) => ({
    x: -BAR.width / 2,
    y: top(count),
    width: BAR.width,
    height: BASELINE - top(count),
  });
  const spoken = months
    .filter(({ games }) => games > 0)
    .map(
      ({ month, games }) =>
        `${dates.shortMonth(month)} ${t('stats.games', { count: games })}`,
    )
    .join(t('records.nameSeparator'));

  return (
    <View
      accessible
      role="img"
      aria-label={`${season}: ${spoken}`}
      style={styles.paper}>
      <Text variant="hand">{season}</Text>
      <View style={styles.chart}>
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
          {months.map(({ month, games, wins }, at) => (
            <G key={month} transform={`translate(${(at + 0.5) * COLUMN})`}>
              {games > 0 && (
                <>
                  <Rect {...bar(games)} fill={OTHER_GAMES} />
                  <Rect {...bar(wins)} fill={accent} />
                  <SvgText
                    {...LETTERING}
                    y={top(games) - 4}
                    fontSize={13}
                    fill={palette.ink}>
                    {String(games)}
                  </SvgText>
                </>
              )}
              <SvgText
                {...LETTERING}
                y={BASELINE + 15}
                fontSize={11}
                fill={palette.muted}>
                {dates.shortMonth(month)}
              </SvgText>
            </G>
          ))}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg },
  key: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  swatch: { width: 10, height: 10 },
  paper: { padding: space.sm, backgroundColor: palette.paper },
  chart: { aspectRatio: CHART.width / CHART.height },
});
