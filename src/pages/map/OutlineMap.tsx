import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Text } from '@/components/ui/Text';
import { useNames } from '@/hooks/useNames';
import { onScreen, ZOOM_STEP } from '@/rules/map/mapCamera';
import { NAME_WIDTH, pinAt, pinsOf } from '@/rules/map/mapPins';
import { palette } from '@/style/palette';
import { TOUCH_TARGET } from '@/style/tokens';
import type { Point, Size } from '@/utils/geometry';

import { Land } from './Land';
import { useMapArenas } from './useMapArenas';
import { useMapCamera } from './useMapCamera';
import { VisitedMarker } from './VisitedMarker';
import { ZoomButtons } from './ZoomButtons';

/** The built-in map: the prefectures' outlines, which need no network. */
export function OutlineMap() {
  const [size, setSize] = useState<Size>();
  return (
    <View
      testID="outline-map"
      style={styles.sea}
      onLayout={({ nativeEvent: { layout } }) => {
        // A browser gives a hidden tab no size.
        if (layout.width > 0 && layout.height > 0) {
          setSize({ width: layout.width, height: layout.height });
        }
      }}>
      {size && <SizedMap size={size} />}
    </View>
  );
}

function SizedMap({ size }: { size: Size }) {
  const { t } = useTranslation();
  const names = useNames();
  const { arenas, visits, openArena } = useMapArenas();
  const { camera, surface, gesture, glideTo, justDragged } = useMapCamera(size);
  const pins = pinsOf(arenas);
  const dots = useMemo(
    () => pins.filter(pin => !visits.has(pin.id)),
    [pins, visits],
  );
  const pressMarker = useCallback(
    (id: string) => justDragged() || openArena(id),
    [justDragged, openArena],
  );

  // Dots lie too close for a button each: a tap goes to the nearest, or zooms into a crowd.
  const tap = Gesture.Tap()
    .withTestId('map-tap')
    .runOnJS(true)
    .maxDistance(10)
    .onStart(finger => {
      const hit = pinAt(dots, finger, camera, size);
      if (hit?.crowded) {
        const { x, y } = hit.pin;
        glideTo(({ scale }) => ({ x, y, scale: scale * ZOOM_STEP }));
      } else if (hit) {
        openArena(hit.pin.id);
      }
    });

  const inView = pins
    .map(pin => ({ pin, at: onScreen(pin, camera, size) }))
    .filter(({ at }) => isNear(at, size));

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View ref={surface} collapsable={false} style={styles.surface}>
          <GestureDetector gesture={tap}>
            <View
              accessible
              role="img"
              aria-label={t('map.picture')}
              collapsable={false}
              style={StyleSheet.absoluteFill}>
              <Land camera={camera} size={size} dots={dots} />
            </View>
          </GestureDetector>
          {inView.map(
            ({ pin, at }) =>
              camera.scale >= pin.namedFrom && (
                <View
                  key={pin.id}
                  aria-hidden
                  style={[
                    styles.name,
                    visits.has(pin.id) && styles.underMarker,
                    placed(at),
                  ]}>
                  <Text
                    centred
                    variant="caption"
                    colour={palette.ink}
                    numberOfLines={2}
                    allowFontScaling={false}
                    style={styles.nameText}>
                    {names.arena(pin.id)}
                  </Text>
                </View>
              ),
          )}
          {inView.map(({ pin, at }) => {
            const visit = visits.get(pin.id);
            return (
              visit && (
                <View
                  key={pin.id}
                  style={[
                    styles.marker,
                    visit.photo && styles.onTop,
                    placed(at),
                  ]}>
                  <VisitedMarker visit={visit} onPress={pressMarker} />
                </View>
              )
            );
          })}
        </View>
      </GestureDetector>
      <ZoomButtons camera={camera} size={size} onMove={glideTo} />
    </>
  );
}

const isNear = ({ x, y }: Point, { width, height }: Size) =>
  Math.min(x, y, width - x, height - y) > -TOUCH_TARGET / 2;

const placed = ({ x, y }: Point) => ({
  transform: [{ translateX: x }, { translateY: y }],
});

const styles = StyleSheet.create({
  sea: { flex: 1, backgroundColor: palette.sea },
  surface: { flex: 1, overflow: 'hidden' },
  marker: {
    position: 'absolute',
    left: -TOUCH_TARGET / 2,
    top: -TOUCH_TARGET / 2,
    pointerEvents: 'box-none',
  },
  onTop: { zIndex: 1 },
  name: {
    position: 'absolute',
    left: -NAME_WIDTH / 2,
    top: 8,
    width: NAME_WIDTH,
    pointerEvents: 'none',
  },
  underMarker: { top: 20 },
  nameText: { fontSize: 11, lineHeight: 14 },
});
