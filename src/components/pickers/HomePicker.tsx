import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { OpenSettingsButton } from '@/components/ui/OpenSettingsButton';
import { SearchBox } from '@/components/ui/SearchBox';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { currentPosition } from '@/device/map/position';
import { useLanguage } from '@/hooks/useLanguage';
import { inLanguage } from '@/rules/content/directory';
import { findHomePlaces, homeAt } from '@/rules/map/homePlaces';
import { useContent } from '@/stores/content';
import { trySave } from '@/stores/reportFailure';
import { changeSettings, useSettings } from '@/stores/settings';
import { space } from '@/style/tokens';
import type { Home } from '@/type/settings';
import { logged } from '@/utils/logger';

import { HomePin } from './HomePin';

export function HomePicker({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const arenas = useContent(state => state.catalog.arenas);
  const [query, setQuery] = useState('');
  const [pinning, setPinning] = useState(false);
  const places = findHomePlaces(arenas, query);

  async function choose(home: Home | null) {
    if (await trySave(changeSettings({ home }), 'home.save')) {
      onClose();
    }
  }

  const pinButton = (
    <Button
      testID="home-pin-open"
      kind={places.length === 0 ? 'primary' : 'outline'}
      icon={MapPin}
      label={t('map.home.pin.open')}
      onPress={() => setPinning(true)}
    />
  );

  // One sheet holds both steps: iOS cannot present a modal while another is closing.
  return (
    <Sheet
      title={t('map.home.title')}
      onClose={pinning ? () => setPinning(false) : onClose}>
      {pinning ? (
        <HomePin query={query} onSave={choose} />
      ) : (
        <>
          <View style={styles.search}>
            <SearchBox
              label={t('map.home.search')}
              query={query}
              onChange={setQuery}
            />
          </View>
          <List
            data={places}
            ListHeaderComponent={
              <View style={styles.ways}>
                {places.length === 0 && (
                  <Text variant="secondary">{t('map.home.noMatch')}</Text>
                )}
                {query ? (
                  pinButton
                ) : (
                  <OtherWays onChoose={choose}>{pinButton}</OtherWays>
                )}
              </View>
            }
            renderItem={({ item }) => (
              <ListRow
                testID={`home-option-${item.name}`}
                label={inLanguage(language, item.name, item.nameEn)}
                detail={query && t(`map.home.kinds.${item.kind}`)}
                trailing={null}
                onPress={() => choose(homeAt(item))}
              />
            )}
          />
        </>
      )}
    </Sheet>
  );
}

type WaysProps = {
  onChoose: (home: Home | null) => Promise<void>;
  children: ReactNode;
};

function OtherWays({ onChoose, children }: WaysProps) {
  const { t } = useTranslation();
  const hasHome = useSettings(settings => settings.home !== null);
  const [state, setState] = useState<
    'idle' | 'locating' | 'denied' | 'unavailable'
  >('idle');
  // A fix can take 15 seconds, and must not overrule a place picked meanwhile.
  const abandoned = useRef(false);
  useEffect(
    () => () => {
      abandoned.current = true;
    },
    [],
  );

  async function locate() {
    setState('locating');
    const fix = await currentPosition().catch(
      logged('home.position', { status: 'unavailable' } as const),
    );
    setState(fix.status === 'found' ? 'idle' : fix.status);
    if (fix.status === 'found' && !abandoned.current) {
      await onChoose({ label: '', lat: fix.lat, lon: fix.lon });
    }
  }

  return (
    <>
      <Text variant="secondary">{t('map.home.purpose')}</Text>
      {children}
      <Button
        kind="outline"
        icon={LocateFixed}
        label={t('map.home.locate')}
        busy={state === 'locating'}
        onPress={locate}
      />
      {(state === 'denied' || state === 'unavailable') && (
        <Notice isError message={t(`map.home.${state}`)}>
          {state === 'denied' && <OpenSettingsButton />}
        </Notice>
      )}
      {hasHome && (
        <Button
          kind="text"
          label={t('map.home.clear')}
          onPress={() => onChoose(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  ways: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.sm },
});
