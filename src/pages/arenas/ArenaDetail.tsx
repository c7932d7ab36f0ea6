import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import ExternalLink from 'lucide-react-native/icons/external-link';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import type { Arena } from '@contract/content';

import { useArenaPlace } from '@/components/arenas/useArenaPlace';
import { VisitedStar } from '@/components/badges/VisitedStar';
import { RecordRow } from '@/components/records/RecordRow';
import { Disclaimer } from '@/components/schedule/Disclaimer';
import { TeamDot } from '@/components/schedule/TeamDot';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ShowMore } from '@/components/ui/ShowMore';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { openInMaps } from '@/device/system/otherApps';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useNames } from '@/hooks/useNames';
import { isLocalId } from '@/rules/content/directory';
import { recordsByArena } from '@/rules/records/records';
import { useContent } from '@/stores/content';
import { useLogbook } from '@/stores/logbook';
import { reportFailure } from '@/stores/reportFailure';
import { space } from '@/style/tokens';
import type { RootRoutes } from '@/type/navigation';

import { ArenaFacts } from './ArenaFacts';
import { UpcomingGames } from './UpcomingGames';

const useVisits = (id: string) =>
  useLogbook(({ records }) => recordsByArena(records).get(id));

export function ArenaDetail({
  route,
}: NativeStackScreenProps<RootRoutes, 'ArenaDetail'>) {
  const { t } = useTranslation();
  const { id } = route.params;
  const arena = useContent(content => content.catalog.arenas.get(id));
  return (
    <Screen
      key={id}
      scroll
      testID="arena-detail"
      title={t('arenas.detailTitle')}>
      {arena ? <ListedArena arena={arena} /> : <UnlistedArena id={id} />}
    </Screen>
  );
}

function ListedArena({ arena }: { arena: Arena }) {
  const { t } = useTranslation();
  const names = useNames();
  const dates = useDateFormat();
  const place = useArenaPlace(arena);
  const { id, lat, lon, website, formerNames = [] } = arena;
  const name = names.arena(id);
  const openMap = () =>
    openInMaps({ name, lat, lon }).catch(error =>
      reportFailure('arena.map', error, t('arenas.mapsFailed')),
    );
  const openWebsite = website
    ? () =>
        Linking.openURL(website).catch(error =>
          reportFailure('arena.website', error, t('arenas.websiteFailed')),
        )
    : undefined;
  return (
    <>
      <View style={styles.names}>
        <Name id={id} />
        <Text variant="secondary">{place}</Text>
        {[...formerNames].reverse().map(({ until }) => (
          <Text key={until} variant="caption">
            {t('arenas.formerName', {
              name: names.arena(id, until),
              day: dates.long(until),
            })}
          </Text>
        ))}
        {arena.homeOf.map(teamId => (
          <View key={teamId} style={styles.line}>
            <TeamDot colour={names.team(teamId).colour} />
            <Text variant="label" style={styles.words}>
              {t('arenas.homeOf', { team: names.team(teamId).full })}
            </Text>
          </View>
        ))}
      </View>
      <View style={styles.buttons}>
        <Button
          compact
          role="link"
          kind="quiet"
          icon={MapPin}
          label={t('arenas.openInMaps')}
          onPress={openMap}
          style={styles.button}
        />
        {openWebsite && (
          <Button
            compact
            role="link"
            kind="quiet"
            icon={ExternalLink}
            label={t('arenas.website')}
            onPress={openWebsite}
            style={styles.button}
          />
        )}
      </View>
      <Visits id={id} />
      <UpcomingGames arenaId={id} />
      <Text role="heading" variant="heading">
        {t('arenas.guide')}
      </Text>
      <ArenaFacts arena={arena} onOpenWebsite={openWebsite} />
      <Disclaimer />
    </>
  );
}

function UnlistedArena({ id }: { id: string }) {
  const { t } = useTranslation();
  const status = useContent(content => content.status);
  const visits = useVisits(id);
  if (status === 'loading') {
    return <Skeleton />;
  }
  const why = status === 'ready' ? 'arenas.unlisted' : 'content.connectOnce';
  return (
    <>
      {visits && <Name id={id} />}
      <Notice message={t(isLocalId(id) ? 'arenas.typed' : why)} />
      <Visits id={id} />
    </>
  );
}

function Name({ id }: { id: string }) {
  return (
    <Text role="heading" variant="title" style={styles.name}>
      {useNames().arena(id)}
    </Text>
  );
}

function Visits({ id }: { id: string }) {
  const { t } = useTranslation();
  const visits = useVisits(id);
  return (
    visits && (
      <View testID="arena-visits">
        <View style={styles.heading}>
          <Text role="heading" variant="heading">
            {t('arenas.yourVisits')}
          </Text>
          <View style={styles.line}>
            <VisitedStar size={18} />
            <Text variant="label">
              {t('arenas.visited', { count: visits.length })}
            </Text>
          </View>
        </View>
        <View style={styles.rows}>
          <ShowMore items={visits} atFirst={3}>
            {record => <RecordRow key={record.id} record={record} />}
          </ShowMore>
        </View>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  names: { gap: space.xs },
  name: { fontSize: 24, lineHeight: 32 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  words: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  rows: { marginTop: space.sm, marginHorizontal: -space.lg },
});
