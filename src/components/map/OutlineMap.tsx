import type { ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type GestureResponderEvent,
  type ViewProps,
} from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { pressPoint } from '@/device/map/pointer';
import { insetOf, onOutlines, onScreen } from '@/rules/map/mapCamera';
import { LABEL_TYPE, type Box, type Label } from '@/rules/map/mapLabels';
import { MARKER_SIZE, type Pin } from '@/rules/map/mapLayout';
import { palette } from '@/style/palette';
import type { Point } from '@/utils/geometry';

import { Land } from './Land';
import type { MapCamera } from './useMapCamera';
import { ZoomButtons } from './ZoomButtons';

type Props = {
  view: MapCamera;
  description: string;
  dots: Pin[];
  labels: Label[];
  /** The + button keeps one of these in view. */
  zoomTowards: Point[];
  onPress: (point: Point) => void;
  /** `OnMap` elements. */
  children: ReactNode;
};

/** The built-in map: the prefectures' outlines, which need no network. */
export function OutlineMap(props: Props) {
  const { view, description, dots, labels, zoomTowards, onPress } = props;
  const { camera, size } = view;

  function press(event: GestureResponderEvent) {
    const point = pressPoint(event);
    // TalkBack and the Enter key press at no point.
    if (Number.isFinite(point.x) && !view.justDragged()) {
      onPress(onOutlines(point, camera, size));
    }
  }

  return (
    <>
      <GestureDetector gesture={view.gesture}>
        <View
          ref={view.surface}
          collapsable={false}
          style={StyleSheet.absoluteFill}>
          <Land camera={camera} size={size} dots={dots} />
          {/* Dots lie too close for a button each. */}
          <Tap
            testID="map-surface"
            role="img"
            aria-label={description}
            tabIndex={-1}
            onPress={press}
            style={StyleSheet.absoluteFill}
          />
          {labels.map(({ text, side, box, ...point }) => (
            <OnMap
              key={`${text} ${point.x}`}
              aria-hidden
              view={view}
              point={point}
              box={box}
              style={boxSides[side]}>
              <Text
                variant="caption"
                colour={palette.ink}
                allowFontScaling={false}
                style={[LABEL_TYPE, textSides[side]]}>
                {text}
              </Text>
            </OnMap>
          ))}
          {props.children}
        </View>
      </GestureDetector>
      <ZoomButtons view={view} towards={zoomTowards} />
    </>
  );
}

type OnMapProps = ViewProps & {
  view: MapCamera;
  point: Point;
  box: Box;
  /** Otherwise a tap passes through to the map. */
  tappable?: boolean;
};

/** A view that keeps its size and follows a place, while that is in sight. */
export function OnMap({
  view,
  point,
  box,
  tappable,
  style,
  ...rest
}: OnMapProps) {
  const at = onScreen(point, view.camera, view.size);
  return (
    insetOf(at, view.size) > -MARKER_SIZE / 2 && (
      <View
        style={[
          tappable ? styles.tappable : styles.drawn,
          box,
          { transform: [{ translateX: at.x }, { translateY: at.y }] },
          style,
        ]}
        {...rest}
      />
    )
  );
}

const boxSides = StyleSheet.create({
  below: { justifyContent: 'flex-start' },
  above: { justifyContent: 'flex-end' },
  right: { justifyContent: 'center' },
  left: { justifyContent: 'center' },
});

const textSides = StyleSheet.create({
  below: { textAlign: 'center' },
  above: { textAlign: 'center' },
  right: { textAlign: 'left' },
  left: { textAlign: 'right' },
});

const styles = StyleSheet.create({
  drawn: { position: 'absolute', pointerEvents: 'none' },
  tappable: { position: 'absolute', pointerEvents: 'box-none' },
});
