import Crown from 'lucide-react-native/icons/crown';
import Landmark from 'lucide-react-native/icons/landmark';
import Lock from 'lucide-react-native/icons/lock';
import MapIcon from 'lucide-react-native/icons/map';
import Ticket from 'lucide-react-native/icons/ticket';
import Trophy from 'lucide-react-native/icons/trophy';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { Goal } from '@/rules/map/badges';
import { palette } from '@/style/palette';
import { radius, shadow } from '@/style/tokens';

import { RegionShape } from './RegionShape';

type Props = { goal: Goal; locked?: boolean };

const COUNTED = {
  gameCount: Ticket,
  arenaCount: Landmark,
  prefectureCount: MapIcon,
};

/** A round sticker, or the dashed place that is kept for one. */
export function Medal({ goal, locked }: Props) {
  const face = goal.kind === 'region' ? palette.softGreen : palette.gold;
  return (
    <View style={[styles.medal, locked ? styles.place : styles.sticker]}>
      <View style={[styles.face, !locked && { backgroundColor: face }]}>
        <Emblem goal={goal} colour={locked ? palette.border : palette.ink} />
      </View>
      {locked && (
        <View style={styles.lock}>
          <Lock size={12} color={palette.muted} />
        </View>
      )}
    </View>
  );
}

function Emblem({ goal, colour }: { goal: Goal; colour: string }) {
  switch (goal.kind) {
    case 'firstGame':
      return <Ticket size={34} color={colour} strokeWidth={1.5} />;
    case 'everyArena':
      return <Crown size={34} color={colour} strokeWidth={1.5} />;
    case 'region':
      return <RegionShape region={goal.region} size={46} colour={colour} />;
    case 'topDivision':
      return <Trophy size={34} color={colour} strokeWidth={1.5} />;
    default: {
      const Glyph = COUNTED[goal.kind];
      return (
        <>
          <Glyph size={18} color={colour} strokeWidth={1.8} />
          <Text
            aria-hidden
            centred
            variant="count"
            colour={colour}
            allowFontScaling={false}
            style={styles.number}>
            {goal.needed}
          </Text>
        </>
      );
    }
  }
}

const styles = StyleSheet.create({
  medal: { width: 72, height: 72, padding: 4, borderRadius: radius.pill },
  sticker: {
    backgroundColor: palette.white,
    boxShadow: shadow.paper,
    transform: [{ rotate: '-6deg' }],
  },
  place: { borderWidth: 1, borderStyle: 'dashed', borderColor: palette.border },
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  // A phone cuts off an italic's overhang where a text is only as wide as its letters.
  number: { alignSelf: 'stretch', fontSize: 26, lineHeight: 30 },
  lock: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    padding: 5,
    borderRadius: radius.pill,
    backgroundColor: palette.mist,
  },
});
