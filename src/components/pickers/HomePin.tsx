import { minBy } from 'es-toolkit/array/minBy';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { MapFrame } from '@/components/map/MapFrame';
import { OnMap, OutlineMap } from '@/components/map/OutlineMap';
import { useMapCamera } from '@/components/map/useMapCamera';
import { Button, TightButtons } from '@/components/ui/Button';
import { Input } from '@/components/ui/Input';
import { Text } from '@/components/ui/Text';
import { useHomeName } from '@/hooks/useHomeName';
import { useLanguage } from '@/hooks/useLanguage';
import {
  arenaName,
  inLanguage,
  MAX_LOCAL_NAME_LENGTH,
} from '@/rules/content/directory';
import { areaAround, areasOf } from '@/rules/map/homePlaces';
import { pointOnMap, positionAt, scaleAt, zoomAt } from '@/rules/map/japanMap';
import {
  onScreen,
  ZOOM_STEP,
  zoomed,
  type Camera,
} from '@/rules/map/mapCamera';
import { placeLabels } from '@/rules/map/mapLabels';
import { DOT_SIZE, layoutZoom } from '@/rules/map/mapLayout';
import { useContent } from '@/stores/content';
import { useSettings } from '@/stores/settings';
import { palette } from '@/style/palette';
import { space, TIGHT_TEXT_SCALE } from '@/style/tokens';
import type { Home } from '@/type/settings';
import { haversineKm, type Position } from '@/utils/geo';
import type { Point, Size } from '@/utils/geometry';

/** About 130 km across a phone. */
const PREFECTURE_ZOOM = 7.5;
/** About 35 km across, where a few cities are still in view to go by. */
const CITY_SCALE = scaleAt(9.5);

const PIN_BOX = { left: -20, top: -37, width: 40, height: 40 };

const tight = { maxFontSizeMultiplier: TIGHT_TEXT_SCALE };

type Props = {
  /** What the fan searched for. With none, the present home is edited. */
  query: string;
  onSave: (home: Home) => Promise<void>;
};

export function HomePin({ query, onSave }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const arenas = useContent(content => content.catalog.arenas);
  const home = useSettings(settings => (query ? null : settings.home));
  const homeName = useHomeName();
  const [firstName] = useState(query || (homeName ?? ''));
  const [name, setName] = useState(firstName);
  const [pin, setPin] = useState<Position | null>(home);

  const area = areaAround(arenas, query);
  const centre = area ?? home;
  const scale =
    area?.kind === 'prefecture' ? scaleAt(PREFECTURE_ZOOM) : CITY_SCALE;
  const start = centre ? { ...pointOnMap(centre), scale } : undefined;
  const nearest =
    pin && minBy([...arenas.values()], at => haversineKm(pin, at));
  const label = name.trim() || t('map.home.pin.unnamed');
  const isTooLong = label.length > MAX_LOCAL_NAME_LENGTH;

  return (
    <>
      <MapFrame testID="home-map">
        {size => (
          <>
            <PinMap size={size} start={start} pin={pin} onPin={setPin} />
            <View style={styles.hint}>
              <Text
                {...tight}
                aria-live="polite"
                variant="caption"
                colour={palette.ink}>
                {nearest
                  ? t('map.home.pin.near', {
                      arena: arenaName(nearest, language),
                      km: haversineKm(pin, nearest).toFixed(1),
                    })
                  : t('map.home.pin.prompt')}
              </Text>
            </View>
          </>
        )}
      </MapFrame>
      <View style={styles.form}>
        <Text {...tight} variant="label" colour={palette.muted}>
          {t('map.home.pin.name')}
        </Text>
        <View style={styles.line}>
          <Input
            {...tight}
            testID="home-pin-name"
            label={t('map.home.pin.name')}
            placeholder={t('map.home.pin.unnamed')}
            defaultValue={firstName}
            invalid={isTooLong}
            enterKeyHint="done"
            onChangeText={setName}
            style={styles.name}
          />
          <TightButtons>
            <Button
              label={t('common.save')}
              disabled={!pin || isTooLong}
              onPress={() => pin && onSave({ ...pin, label })}
              style={styles.save}
            />
          </TightButtons>
        </View>
        {isTooLong && (
          <Text
            {...tight}
            role="alert"
            variant="secondary"
            colour={palette.danger}>
            {t('pickers.nameTooLong', { limit: MAX_LOCAL_NAME_LENGTH })}
          </Text>
        )}
      </View>
    </>
  );
}

type MapProps = {
  size: Size;
  start: Camera | undefined;
  pin: Position | null;
  onPin: (pin: Position) => void;
};

function PinMap({ size, start, pin, onPin }: MapProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const areas = areasOf(useContent(content => content.catalog.arenas));
  const view = useMapCamera(size, start);
  const zoom = layoutZoom(zoomAt(view.camera.scale));
  const { cities, labels } = useMemo(() => {
    // Close up, a prefecture's name would be taken for a city's.
    const named = areas.filter(
      ({ kind }) => kind === 'city' || zoom < PREFECTURE_ZOOM + 1,
    );
    const landmarks = named.map(({ kind, name, short, lat, lon }) => ({
      ...pointOnMap({ lat, lon }),
      id: name,
      size: kind === 'city' ? DOT_SIZE : 0,
      names: [inLanguage(language, short.name, short.nameEn)],
    }));
    return {
      cities: landmarks.filter(landmark => landmark.size > 0),
      labels: placeLabels(landmarks, zoom),
    };
  }, [areas, language, zoom]);

  // From far out a finger covers a prefecture, so each tap also moves closer.
  function place(point: Point) {
    Keyboard.dismiss();
    onPin(positionAt(point));
    const factor = Math.min(ZOOM_STEP, CITY_SCALE / view.camera.scale);
    if (factor > 1) {
      const finger = onScreen(point, view.camera, size);
      view.glideTo(() => zoomed(view.camera, size, factor, finger));
    }
  }

  return (
    <OutlineMap
      view={view}
      description={t('map.home.pin.picture')}
      dots={cities}
      labels={labels}
      zoomTowards={pin ? [pointOnMap(pin)] : cities}
      onPress={place}>
      {pin && (
        <OnMap
          testID="home-pin"
          view={view}
          point={pointOnMap(pin)}
          box={PIN_BOX}>
          <MapPin
            size={PIN_BOX.width}
            color={palette.white}
            fill={palette.danger}
            strokeWidth={1.5}
          />
        </OnMap>
      )}
    </OutlineMap>
  );
}

const styles = StyleSheet.create({
  hint: {
    alignSelf: 'center',
    margin: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    backgroundColor: palette.note,
    pointerEvents: 'none',
  },
  form: {
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  line: { flexDirection: 'row', gap: space.sm },
  name: { flex: 1 },
  save: { minWidth: 88 },
});
