import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Matchup } from '@/components/records/Matchup';
import { Button, TightButtons } from '@/components/ui/Button';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { useAddPhoto } from '@/pages/records/useAddPhoto';
import type { Outing } from '@/rules/records/gameDay';
import { palette } from '@/style/palette';
import { radius, space } from '@/style/tokens';
import type { GameRecord } from '@/type/logbook';

import { useOutingActions } from './useOutingActions';
import { useOutingText } from './useOutingText';

type Props = { outing: Outing };

/** The game of the day in its team's colour: one tap records it, and the next makes its card. */
export function OutingPanel({ outing }: Props) {
  const { colour } = useOutingText(outing);
  const { open } = useOutingActions(outing);
  return (
    <View style={[styles.panel, { backgroundColor: colour }]}>
      <Tap testID="game-day-open" onPress={open}>
        <Heading outing={outing} />
      </Tap>
      <View style={styles.buttons}>
        <TightButtons>
          {outing.kind === 'record' ? (
            <AfterRecording record={outing.record} />
          ) : (
            <BeforeRecording outing={outing} />
          )}
        </TightButtons>
      </View>
    </View>
  );
}

/** The same panel without its buttons, for a plan's own page. */
export function OutingBanner({ outing }: Props) {
  const { colour } = useOutingText(outing);
  return (
    <View style={[styles.panel, { backgroundColor: colour }]}>
      <Heading outing={outing} />
    </View>
  );
}

function Heading({ outing }: Props) {
  const { t } = useTranslation();
  const { when, isToday, day, tipoff, arena, title, matchup } =
    useOutingText(outing);
  const facts = {
    club: [tipoff, arena],
    plan: isToday ? [tipoff, arena] : [day, tipoff],
    record: [arena],
  }[outing.kind];
  return (
    <View style={styles.heading}>
      <View style={styles.facts}>
        <Text variant="label" style={styles.tag}>
          {outing.kind === 'record' ? `✓ ${t('game.recorded')}` : when}
        </Text>
        <Text variant="label" colour={palette.white} style={styles.fact}>
          {facts.join(' ').trim()}
        </Text>
      </View>
      {title !== '' && (
        <Text variant="label" colour={palette.white}>
          {title}
        </Text>
      )}
      <Matchup large colour={palette.white} {...matchup} />
    </View>
  );
}

function BeforeRecording({ outing }: Props) {
  const { t } = useTranslation();
  const { isToday } = useOutingText(outing);
  const { record, recordWithPhoto, busy, remove } = useOutingActions(outing);
  const isQuestion = outing.kind === 'plan' && !isToday;
  return (
    <>
      <Button
        testID="game-day-record"
        label={t(`records.gameDay.${isQuestion ? 'went' : 'record'}`)}
        onPress={record}
        style={[styles.button, styles.main]}
      />
      <Button
        compact
        label={t(`records.gameDay.${isQuestion ? 'didNotGo' : 'withPhoto'}`)}
        busy={busy}
        onPress={isQuestion ? () => remove() : recordWithPhoto}
        style={styles.button}
      />
    </>
  );
}

function AfterRecording({ record }: { record: GameRecord }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, photos } = record;
  const { addPhoto, busy } = useAddPhoto(id);
  return (
    <>
      <Button
        testID="game-day-card"
        label={t('links.makeCard')}
        onPress={() => navigation.navigate('CardEditor', { id })}
        style={[styles.button, styles.main]}
      />
      {photos.length === 0 ? (
        <Button
          compact
          label={t('records.addPhoto')}
          busy={busy}
          onPress={addPhoto}
          style={styles.button}
        />
      ) : (
        <Button
          compact
          label={t('records.gameDay.writeMemo')}
          onPress={() => navigation.navigate('EditRecord', { id })}
          style={styles.button}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.sm, padding: 14, borderRadius: radius.panel },
  heading: { gap: space.xs },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
  },
  fact: { flex: 1, minWidth: 120 },
  tag: {
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderRadius: radius.input,
    backgroundColor: palette.white,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: {
    flexGrow: 1,
    paddingHorizontal: space.sm,
    backgroundColor: palette.white,
  },
  main: { flexGrow: 4 },
});
