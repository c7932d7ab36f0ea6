import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { VisitedStar } from '@/components/badges/VisitedStar';
import { Court } from '@/components/cards/Court';
import { StoredPhoto } from '@/components/records/StoredPhoto';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { useNames } from '@/hooks/useNames';
import { MARKER_SIZE, type Marker } from '@/rules/map/mapLayout';
import { visitedArenas } from '@/rules/map/visits';
import { useLogbook } from '@/stores/logbook';
import { palette } from '@/style/palette';
import { radius, shadow } from '@/style/tokens';

type Props = { marker: Marker; onPress: () => void };

/** A starred photo circle for a visited arena, or for several with their count. */
export function VisitedMarker({ marker, onPress }: Props) {
  const { t } = useTranslation();
  const name = useNames().arena(marker.id);
  const others = marker.visitedIds.length - 1;
  return (
    <Tap
      testID={others > 0 ? 'visited-cluster' : `marker-${marker.id}`}
      aria-label={
        others > 0
          ? t('map.visitedCluster', { name, others })
          : t('map.visitedMarker', { name })
      }
      onPress={onPress}
      style={styles.marker}>
      <Face arenaIds={marker.visitedIds} />
    </Tap>
  );
}

const Face = memo(function Picture({ arenaIds }: { arenaIds: string[] }) {
  const names = useNames();
  const visits = useLogbook(({ records }) => visitedArenas(records)).filter(
    ({ id }) => arenaIds.includes(id),
  );
  const visit = visits.find(({ photo }) => photo) ?? visits[0];
  const court = visit && (
    <Court thumbnail colour={names.team(visit.latest.homeTeamId).colour} />
  );
  return (
    <>
      <View style={styles.picture}>
        {visit?.photo ? (
          <StoredPhoto path={visit.photo.thumbnailUri} fallback={court} />
        ) : (
          court
        )}
      </View>
      <View style={styles.star}>
        <VisitedStar size={18} />
      </View>
      {arenaIds.length > 1 && (
        <View style={styles.count}>
          <Text
            centred
            variant="figure"
            allowFontScaling={false}
            style={styles.digits}>
            {arenaIds.length}
          </Text>
        </View>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    padding: 2.5,
    borderRadius: radius.pill,
    backgroundColor: palette.white,
    boxShadow: shadow.paper,
  },
  picture: { flex: 1, overflow: 'hidden', borderRadius: radius.pill },
  star: { position: 'absolute', top: -2, right: -2 },
  count: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    minWidth: 21,
    paddingHorizontal: 4,
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: palette.white,
    backgroundColor: palette.ink,
  },
  digits: { fontSize: 14, lineHeight: 18, color: palette.white },
});
