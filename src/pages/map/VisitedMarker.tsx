import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { VisitedStar } from '@/components/badges/VisitedStar';
import { StoredPhoto } from '@/components/records/StoredPhoto';
import { Tap } from '@/components/ui/Tap';
import { useNames } from '@/hooks/useNames';
import type { VisitedArena } from '@/rules/map/visits';
import { palette } from '@/style/palette';
import { radius, shadow, TOUCH_TARGET } from '@/style/tokens';

type Props = { visit: VisitedArena; onPress: (arenaId: string) => void };

/** The fan's photo in a circle, or the home team's colour, with a star. */
export const VisitedMarker = memo(function Marker({ visit, onPress }: Props) {
  const { t } = useTranslation();
  const names = useNames();
  const { id, photo, latest } = visit;
  const backgroundColor = names.team(latest.homeTeamId).colour;
  return (
    <Tap
      testID={`marker-${id}`}
      aria-label={t('map.visitedMarker', { name: names.arena(id) })}
      onPress={() => onPress(id)}
      style={styles.marker}>
      <View style={styles.rim}>
        <View style={[styles.picture, { backgroundColor }]}>
          {photo && <StoredPhoto path={photo.thumbnailUri} />}
        </View>
      </View>
      <View style={styles.star}>
        <VisitedStar size={18} />
      </View>
    </Tap>
  );
});

const styles = StyleSheet.create({
  marker: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    padding: 4,
    borderRadius: radius.pill,
  },
  rim: {
    flex: 1,
    padding: 2,
    borderRadius: radius.pill,
    backgroundColor: palette.white,
    boxShadow: shadow.paper,
  },
  picture: { flex: 1, overflow: 'hidden', borderRadius: radius.pill },
  star: { position: 'absolute', top: 0, right: 0 },
});
