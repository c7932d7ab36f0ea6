import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { seasonOf } from '@contract/season';

import { CardFace } from '@/components/cards/CardFace';
import { RecordCard } from '@/components/cards/RecordCard';
import { RecapPreview } from '@/components/stats/RecapPreview';
import { useNames } from '@/hooks/useNames';
import { cardSize } from '@/rules/cards/box';
import { restyled, toggled } from '@/rules/cards/design';
import type { CardFacts } from '@/rules/cards/facts';
import { STANDARD_DESIGN, type Look } from '@/rules/cards/layouts';
import { useSettings } from '@/stores/settings';
import { palette } from '@/style/palette';
import type { CardTheme } from '@/type/card';
import type { GameRecord } from '@/type/logbook';

import { Spread } from './Spread';

const SHOWN_THEMES = ['club', 'photo', 'ticket'] as const;

const feedWidth = (height: number) =>
  Math.round(height / cardSize('feed', 1).h);

type CardProps = Partial<Look> & { record?: GameRecord; height: number };

/** One game in three paid themes, with the one that the fan tapped in front. */
export function ThemeCards({ theme = 'club', ...card }: CardProps) {
  const themes = [theme, ...SHOWN_THEMES.filter(other => other !== theme)];
  return <Spread renderItem={at => <Card {...card} theme={themes[at]} />} />;
}

export function LatestCards({
  records,
  height,
}: {
  records: GameRecord[];
  height: number;
}) {
  return (
    <Spread renderItem={at => <Card record={records[at]} height={height} />} />
  );
}

type RecapProps = { records: GameRecord[]; season?: string; height: number };

/** The first cards of the wanted season's recap, or of the latest. */
export function RecapCards({ records, season, height }: RecapProps) {
  const seasons = records.map(record => seasonOf(record.gameDate));
  const shown = seasons.find(one => one === season) ?? seasons[0];
  return (
    <Spread
      renderItem={page => (
        <RecapPreview season={shown} page={page} width={feedWidth(height)} />
      )}
    />
  );
}

function Card({ record, height, ...look }: CardProps) {
  const width = feedWidth(height);
  return record ? (
    <RecordCard record={record} width={width} maxHeight={height} {...look} />
  ) : (
    <BlankCard theme={look.theme} width={width} />
  );
}

/** A card that waits for a game. It has the fan's team, if they chose one, and no score or date. */
function BlankCard({ theme, width }: { theme?: CardTheme; width: number }) {
  const { t } = useTranslation();
  const names = useNames();
  const teamId = useSettings(settings => settings.favouriteTeamId);
  const design = useMemo(
    () => toggled(restyled(STANDARD_DESIGN, { theme }), 'milestone'),
    [theme],
  );
  const facts = useMemo((): CardFacts => {
    const named = (name: string) => ({
      short: name,
      full: name,
      colour: palette.win,
    });
    const team = teamId
      ? names.team(teamId)
      : named(t('subscription.showcase.yourTeam'));
    return {
      home: { ...team, score: null },
      away: { ...named(t('subscription.showcase.opponent')), score: null },
      lead: 'home',
      stamp: null,
      photos: [],
      venue: t('subscription.showcase.arena'),
      date: 'GAME DAY',
      gameNumber: 1,
      milestones: {
        title: '',
        firstVisit: '',
        streak: '',
        season: '',
        total: '',
      },
      map: { here: null, prefectures: [], arenas: 0, unit: '' },
      spoken: { score: team.full, map: '', date: '', result: '' },
    };
  }, [teamId, names, t]);
  return <CardFace facts={facts} design={design} width={width} />;
}
