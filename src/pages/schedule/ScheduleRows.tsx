import { useNavigation } from '@react-navigation/native';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check-big';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Game } from '@contract/content';

import {
  GameRow,
  RecordedMark,
  useRecordIdOf,
} from '@/components/schedule/GameRow';
import { Button } from '@/components/ui/Button';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { wasPlayed } from '@/rules/records/recordMany';
import { setTicked, useTickedGames } from '@/stores/tickedGames';
import { palette } from '@/style/palette';
import { TIGHT_TEXT_SCALE } from '@/style/tokens';

type Props = { game: Game; today: string };

export const RecordableRow = memo(function Recordable({ game, today }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const id = useRecordIdOf(game);
  const record = () => navigation.navigate('NewRecord', { game: game.id });
  const open = id && (() => navigation.navigate('RecordDetail', { id }));
  return (
    <GameRow
      game={game}
      today={today}
      onPress={open || record}
      buttons={
        open ? (
          <>
            <Tap
              aria-label={t('schedule.openRecord')}
              onPress={open}
              style={styles.open}>
              <RecordedMark />
            </Tap>
            <Tap onPress={record} style={styles.centred}>
              <Text
                centred
                variant="caption"
                maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
                colour={palette.link}>
                {t('schedule.recordAgain')}
              </Text>
            </Tap>
          </>
        ) : (
          <Button
            compact
            label={t('schedule.record')}
            onPress={record}
            style={styles.record}
          />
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
  record: { paddingHorizontal: 2 },
  open: { justifyContent: 'flex-end' },
  centred: { alignItems: 'center', justifyContent: 'center' },
});
