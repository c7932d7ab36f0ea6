import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Shrink from 'lucide-react-native/icons/shrink';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import {
  MAX_SCALE,
  wholeJapan,
  ZOOM_STEP,
  zoomed,
  zoomedIn,
} from '@/rules/map/mapCamera';
import { palette } from '@/style/palette';
import { radius, shadow, space } from '@/style/tokens';
import type { Point } from '@/utils/geometry';

import type { MapCamera } from './useMapCamera';

type Props = { view: MapCamera; towards: Point[] };

export function ZoomButtons({
  view: { camera, size, glideTo },
  towards,
}: Props) {
  const { t } = useTranslation();
  const showsAll = camera.scale <= wholeJapan(size).scale;
  return (
    <View style={styles.buttons}>
      {!showsAll && (
        <IconButton
          icon={Shrink}
          label={t('map.wholeJapan')}
          onPress={() => glideTo(() => wholeJapan(size))}
        />
      )}
      <IconButton
        icon={Plus}
        label={t('map.zoomIn')}
        disabled={camera.scale >= MAX_SCALE}
        onPress={() => glideTo(from => zoomedIn(from, size, towards))}
      />
      <IconButton
        icon={Minus}
        label={t('map.zoomOut')}
        disabled={showsAll}
        onPress={() => glideTo(from => zoomed(from, size, 1 / ZOOM_STEP))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {
    position: 'absolute',
    right: space.md,
    bottom: space.md,
    borderRadius: radius.button,
    backgroundColor: palette.white,
    boxShadow: shadow.paper,
  },
});
