import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Game } from '@contract/content';

import { TightButtons } from '@/components/ui/Button';
import { Tap, type TapProps } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useGameText } from '@/hooks/useGameText';
import { useNames } from '@/hooks/useNames';
import { planOfGame } from '@/rules/records/plans';
import { recordOfGame, recordsByArena } from '@/rules/records/records';
import { useLogbook } from '@/stores/logbook';
import { palette } from '@/style/palette';
import { space, TIGHT_TEXT_SCALE, TOUCH_TARGET } from '@/style/tokens';

import { GameFacts } from './GameFacts';

type Props = TapProps & {
  game: Game;
  today: string;
  /** Drawn at the end of the row, as a part of it. */
  mark?: ReactNode;
  /** Controls of their own, beside the row. */
  buttons?: ReactNode;
  highlighted?: boolean;
};

export const useRecordIdOf = (game: Game): string | undefined =>
  useLogbook(logbook => recordOfGame(logbook.records, game)?.id);

export const usePlanIdOf = (game: Game): string | undefined =>
  useLogbook(logbook => planOfGame(logbook.plans, game)?.id);

export function GameRow(props: Props) {
  const { game, today, mark, buttons, highlighted, ...tap } = props;
  const { t } = useTranslation();
  const dates = useDateFormat();
  const names = useNames();
  const words = useGameText();
  const recorded = useRecordIdOf(game) !== undefined;
  const planned = usePlanIdOf(game) !== undefined;
  const unvisited = useLogbook(
    ({ records }) =>
      game.arenaId !== null && !recordsByArena(records).has(game.arenaId),
  );
  const spoken = [
    dates.long(game.date),
    names.gameTitle(game),
    words.ofGame(game),
    words.whenAndWhere(game),
    unvisited && t('schedule.unvisited'),
    recorded && t('game.recorded'),
    planned && t('schedule.planned'),
  ].filter(Boolean);
  return (
    <View
      testID={`game-row-${game.id}`}
      style={[styles.card, highlighted && styles.highlighted]}>
      <Tap aria-label={spoken.join(', ')} style={styles.body} {...tap}>
        <GameFacts
          game={game}
          today={today}
          recorded={recorded}
          planned={planned}
          unvisited={unvisited}
        />
        {mark ? <View style={styles.end}>{mark}</View> : null}
      </Tap>
      {buttons ? (
        <View style={styles.end}>
          <TightButtons>{buttons}</TightButtons>
        </View>
      ) : null}
    </View>
  );
}

export function RecordedMark() {
  const { t } = useTranslation();
  return (
    <View style={styles.recorded}>
      <CircleCheck size={20} color={palette.link} />
      <Text
        centred
        variant="caption"
        maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
        colour={palette.link}>
        {t('game.recorded')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    marginHorizontal: space.sm,
    marginBottom: 5,
    paddingLeft: space.xs,
    paddingRight: 6,
    borderRadius: 12,
    borderWidth: 2,
    borderColor: palette.white,
    backgroundColor: palette.white,
  },
  highlighted: { borderColor: palette.link },
  body: { flex: 1, flexDirection: 'row' },
  end: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: TOUCH_TARGET,
    marginLeft: space.xs,
  },
  recorded: { alignItems: 'center' },
});
