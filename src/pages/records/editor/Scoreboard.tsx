import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, TightButtons } from '@/components/ui/Button';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useNames } from '@/hooks/useNames';
import { useToday } from '@/hooks/useToday';
import { calledOff, tipoffClock } from '@/rules/schedule/games';
import { useContent } from '@/stores/content';
import { palette } from '@/style/palette';
import {
  font,
  radius,
  space,
  TIGHT_TEXT_SCALE,
  TOUCH_TARGET,
} from '@/style/tokens';
import type { Side } from '@/type/logbook';
import { parseDay } from '@/utils/dates';

import { useArenaChoice } from './ArenaField';
import { DateInput } from './DateField';
import { FieldError, type GameFieldProps } from './Field';
import { ScoreInput, useTeamChoice } from './TeamField';

type Props = GameFieldProps & {
  /** As the fan typed it. */
  title: string;
  onChangeGame: () => void;
  onCorrect: () => void;
};

/** A picked game. Each value on it can be tapped and corrected where it stands. */
export function Scoreboard({
  title,
  onChangeGame,
  onCorrect,
  ...props
}: Props) {
  const { form, errors } = props;
  const { t } = useTranslation();
  const names = useNames();
  const dates = useDateFormat();
  const today = useToday();
  const arena = useArenaChoice(props);
  const catalog = useContent(state => state.catalog);
  const game = catalog.games.get(form.scheduleGameId ?? '');
  const day = parseDay(form.gameDate);
  const occasion = names.recordTitle({ ...form, title });
  const hasScore = form.homeScore + form.awayScore !== '';
  const off = game && calledOff(game);
  const takesScore =
    hasScore || form.scoreTyped || (!off && (day ?? game?.date ?? '') <= today);
  const clock = game && !off && tipoffClock(game, catalog);
  const pending = game && game.date < today ? 'noResult' : 'later';
  const { memo, companionText, ...ownErrors } = errors;

  return (
    <View testID="scoreboard" style={styles.section}>
      <View style={styles.board}>
        <View style={styles.stripes}>
          {[form.homeTeamId, form.awayTeamId].map((teamId, at) => (
            <View
              key={at}
              style={[
                styles.stripe,
                { backgroundColor: names.team(teamId ?? '').colour },
              ]}
            />
          ))}
        </View>
        {occasion !== '' && (
          <Text
            centred
            variant="label"
            colour={palette.ball}
            style={styles.title}>
            {occasion}
          </Text>
        )}
        <View style={styles.whenAndWhere}>
          <View style={styles.row}>
            <DateInput
              {...props}
              maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
              style={[!errors.gameDate && styles.bare, styles.date]}
            />
            {day && <Text variant="label">{dates.weekday(day)}</Text>}
          </View>
          <Tap
            testID="field-arena"
            aria-label={`${arena.label}: ${arena.name ?? arena.placeholder}`}
            onPress={arena.open}
            style={styles.value}>
            <Text
              centred
              variant="label"
              colour={arena.name ? palette.ink : palette.link}>
              {arena.name ?? arena.placeholder}
            </Text>
          </Tap>
        </View>
        <View style={styles.sides}>
          <TeamColumn side="home" takesScore={takesScore} {...props} />
          <View style={styles.middle}>
            {!hasScore && (
              <Text
                variant="figure"
                colour={palette.muted}
                maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
                {clock || 'VS'}
              </Text>
            )}
          </View>
          <TeamColumn side="away" takesScore={takesScore} {...props} />
        </View>
        <View style={styles.foot}>
          <Text variant="caption" style={styles.source}>
            {game &&
              t(
                hasScore && !form.scoreTyped
                  ? 'editor.source.official'
                  : 'editor.source.schedule',
              )}
          </Text>
          <TightButtons>
            <View style={styles.row}>
              <Button
                compact
                kind="text"
                label={t('editor.changeGame')}
                onPress={onChangeGame}
              />
              <Button
                compact
                kind="text"
                label={t('editor.correct')}
                onPress={onCorrect}
              />
            </View>
          </TightButtons>
        </View>
      </View>
      {[...new Set(Object.values(ownErrors))].map(error => (
        <FieldError key={error} error={error} />
      ))}
      {game && !hasScore && game.status !== 'final' && (
        <Text variant="secondary">
          {t(`editor.scoreHint.${off ?? pending}`)}
        </Text>
      )}
      {arena.picker}
    </View>
  );
}

function TeamColumn({
  takesScore,
  ...props
}: GameFieldProps & { side: Side; takesScore: boolean }) {
  const { side, form, errors } = props;
  const { team, label, open, picker } = useTeamChoice(props);
  const score = form[`${side}Score`];
  const lost = Number(score) < Math.max(+form.homeScore, +form.awayScore);
  return (
    <View style={styles.side}>
      <Tap
        testID={`field-${side}`}
        aria-label={`${label}: ${team?.full}`}
        onPress={open}
        style={styles.team}>
        <Text
          centred
          variant={takesScore ? 'strong' : 'heading'}
          colour={lost ? palette.muted : palette.ink}
          maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
          {team?.short}
        </Text>
      </Tap>
      {takesScore && (
        <ScoreInput
          {...props}
          maxFontSizeMultiplier={1}
          placeholder="– –"
          style={[
            !errors[`${side}Score`] && (score ? styles.bare : styles.blank),
            styles.score,
            lost && styles.lost,
          ]}
        />
      )}
      {picker}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.xs },
  board: {
    borderRadius: radius.panel,
    overflow: 'hidden',
    backgroundColor: palette.paper,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  stripes: { flexDirection: 'row', gap: 2 },
  stripe: { flex: 1, height: 6 },
  title: { paddingHorizontal: space.md, paddingTop: space.sm },
  whenAndWhere: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.sm,
    paddingHorizontal: space.sm,
  },
  bare: { borderColor: 'transparent', backgroundColor: 'transparent' },
  // Wide enough for large text. The margin keeps the line centred without it.
  date: {
    width: 104,
    marginLeft: -space.sm,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.xs,
    paddingVertical: 0,
    fontFamily: font.figure,
    fontSize: 18,
    textAlign: 'right',
  },
  value: { justifyContent: 'center', maxWidth: '100%' },
  sides: { flexDirection: 'row', paddingHorizontal: space.sm },
  side: { flex: 1, alignItems: 'center' },
  middle: { justifyContent: 'center', height: TOUCH_TARGET },
  team: { flexGrow: 1, alignSelf: 'stretch', justifyContent: 'center' },
  score: {
    width: 104,
    height: 64,
    paddingHorizontal: 0,
    paddingVertical: 0,
    borderRadius: radius.panel,
    fontFamily: font.score,
    fontSize: 54,
    includeFontPadding: false,
    textAlign: 'center',
  },
  blank: { borderColor: 'transparent' },
  lost: { color: palette.muted },
  foot: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingLeft: space.lg,
    paddingRight: space.sm,
  },
  source: { flexGrow: 1, flexShrink: 1 },
});
