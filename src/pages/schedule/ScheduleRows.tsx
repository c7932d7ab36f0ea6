import { useNavigation } from '@react-navigation/native';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check-big';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Game } from '@contract/content';

import {
  GameRow,
  RecordedMark,
  usePlanIdOf,
  useRecordIdOf,
} from '@/components/schedule/GameRow';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { wasPlayed } from '@/rules/records/recordMany';
import { setTicked, useTickedGames } from '@/stores/tickedGames';
import { palette } from '@/style/palette';
import { font, radius, space, TIGHT_TEXT_SCALE } from '@/style/tokens';

type Props = { game: Game; today: string };

export const RecordableRow = memo(function Recordable({ game, today }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const recordId = useRecordIdOf(game);
  const planId = usePlanIdOf(game);
  const id = recordId ?? planId;
  const record = () => navigation.navigate('NewRecord', { game: game.id });
  const open = id ? () => navigation.navigate('RecordDetail', { id }) : record;
  return (
    <GameRow
      game={game}
      today={today}
      onPress={open}
      buttons={
        recordId ? (
          <>
            <Tap
              aria-label={t('schedule.openRecord')}
              onPress={open}
              style={styles.centred}>
              <RecordedMark />
            </Tap>
            <Tap
              aria-label={t('schedule.recordAgain')}
              onPress={record}
              style={styles.again}>
              <CopyPlus size={18} color={palette.muted} />
            </Tap>
          </>
        ) : (
          <Tap
            aria-label={t('schedule.record')}
            onPress={record}
            style={styles.record}>
            <Text
              centred
              variant="caption"
              colour={palette.link}
              maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
              style={styles.recordLabel}>
              {t('schedule.recordInTwoLines')}
            </Text>
          </Tap>
        )
      }
    />
  );
});

export const SelectableRow = memo(function Selectable({ game, today }: Props) {
  const checked = useTickedGames(({ ids }) => ids.has(game.id));
  const recorded = useRecordIdOf(game) !== undefined;
  // A game that was selected before a refresh called it off can still be let go.
  const selectable = checked || (!recorded && wasPlayed(game, today));
  const Box = checked ? SquareCheck : Square;
  return (
    <GameRow
      game={game}
      today={today}
      role="checkbox"
      aria-checked={checked}
      disabled={!selectable}
      highlighted={checked}
      onPress={() => setTicked([game.id], !checked)}
      mark={
        <View style={styles.centred}>
          {selectable ? (
            <Box size={28} color={checked ? palette.link : palette.border} />
          ) : (
            recorded && <RecordedMark />
          )}
        </View>
      }
    />
  );
});

const styles = StyleSheet.create({
  // Smaller than a quiet Button, so that the games outweigh a column of these.
  record: {
    justifyContent: 'center',
    paddingHorizontal: 7,
    borderRadius: radius.button,
    backgroundColor: palette.mint,
  },
  recordLabel: { fontFamily: font.bold },
  // Its target takes in the row's padding.
  again: {
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: -space.sm,
  },
  centred: { alignItems: 'center', justifyContent: 'center' },
});
