import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Matchup } from '@/components/records/Matchup';
import { Button, TightButtons } from '@/components/ui/Button';
import { HeaderAction } from '@/components/ui/HeaderAction';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import type { Outing } from '@/rules/records/gameDay';
import { useContent } from '@/stores/content';
import { palette } from '@/style/palette';
import { font, radius, space } from '@/style/tokens';

import { useOutingActions } from './useOutingActions';
import { useOutingText } from './useOutingText';

type Props = { outing: Outing };

/** A plan, the club's next game or a second game to record, in three lines. */
export function OutingRow({ outing }: Props) {
  const { t } = useTranslation();
  const { waitingAs, when, day, tipoff, arena, matchup, colour } =
    useOutingText(outing);
  const { open } = useOutingActions(outing);
  const role = outing.kind === 'plan' ? 'planned' : 'nextGame';
  return (
    <View
      testID={`outing-${outing.id}`}
      style={[styles.row, { borderLeftColor: colour }]}>
      <Tap onPress={open} style={styles.words}>
        <Text variant="caption" colour={colour} style={styles.when}>
          {waitingAs ? `${t(`records.gameDay.${role}`)} · ${when}` : when}
        </Text>
        <Matchup {...matchup} />
        <View style={styles.facts}>
          <Text variant="caption" style={styles.fact}>
            {day} {tipoff}
          </Text>
          <Text variant="caption" style={styles.fact}>
            {arena}
          </Text>
        </View>
      </Tap>
      <TightButtons>
        <Action outing={outing} />
      </TightButtons>
    </View>
  );
}

function Action({ outing }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { waitingAs, arena } = useOutingText(outing);
  const { record, plan } = useOutingActions(outing);
  const arenaId = outing.form.arenaId ?? '';
  const hasArenaPage = useContent(state => state.catalog.arenas.has(arenaId));
  const isPlan = outing.kind === 'plan';

  if (waitingAs && isPlan) {
    const label = t('records.gameDay.arena');
    return (
      hasArenaPage && (
        <HeaderAction
          icon={MapPin}
          label={label}
          aria-label={`${label}: ${arena}`}
          onPress={() => navigation.navigate('ArenaDetail', { id: arenaId })}
        />
      )
    );
  }
  const recordKey = isPlan ? 'went' : 'recordShort';
  return (
    <Button
      compact
      kind="quiet"
      label={t(`records.gameDay.${waitingAs ? 'plan' : recordKey}`)}
      onPress={waitingAs ? plan : record}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingRight: space.sm,
    borderRadius: radius.button,
    borderWidth: 1,
    borderLeftWidth: 5,
    borderColor: palette.divider,
  },
  words: { flex: 1, paddingLeft: 10, paddingVertical: 6 },
  when: { fontFamily: font.bold },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  fact: { flexShrink: 1, minWidth: 0 },
});
