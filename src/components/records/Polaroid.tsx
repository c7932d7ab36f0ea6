import { StyleSheet, View } from 'react-native';

import { Court } from '@/components/cards/Court';
import { palette } from '@/style/palette';
import { shadow } from '@/style/tokens';
import type { Photo } from '@/type/logbook';

import { StoredPhoto } from './StoredPhoto';

type Props = { photo: Photo | undefined; colour: string; tilt: number };

/** A record's thumbnail: its cover photo, or a court in the team's colour. */
export function Polaroid({ photo, colour, tilt }: Props) {
  return (
    <View style={[styles.paper, { transform: [{ rotate: `${tilt}deg` }] }]}>
      <View style={styles.picture}>
        {photo ? (
          <StoredPhoto path={photo.thumbnailUri} />
        ) : (
          <Court thumbnail colour={colour} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    padding: 4,
    paddingBottom: 12,
    backgroundColor: palette.paper,
    boxShadow: shadow.paper,
  },
  picture: { width: 64, height: 64, backgroundColor: palette.mist },
});
