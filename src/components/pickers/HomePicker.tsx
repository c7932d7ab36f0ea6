import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { List } from '@/components/List';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { OpenSettingsButton } from '@/components/OpenSettingsButton';
import { Text } from '@/components/Text';
import { currentPosition } from '@/device/position';
import { stored } from '@/hooks/toast';
import { useLanguage } from '@/hooks/useLanguage';
import { useTranslation } from '@/i18n/useTranslation';
import { inLanguage } from '@/rules/directory';
import { findHomePlaces, homeAt } from '@/rules/homePlaces';
import { useContent } from '@/stores/content';
import { changeSettings, useSettings } from '@/stores/settings';
import { space } from '@/style/tokens';
import type { Home } from '@/type/settings';

import { PickerHeading, PickerSheet } from './PickerSheet';

export function HomePicker({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const arenas = useContent(state => state.catalog.arenas);
  const [query, setQuery] = useState('');

  async function choose(home: Home | null) {
    if (await stored(changeSettings({ home }))) {
      onClose();
    }
  }

  return (
    <PickerSheet
      title={t('settings.home.title')}
      searchLabel={t('settings.home.search')}
      query={query}
      onQueryChange={setQuery}
      onClose={onClose}>
      <List
        data={findHomePlaces(arenas, query)}
        ListHeaderComponent={query ? null : <OtherWays onChoose={choose} />}
        ListEmptyComponent={
          <PickerHeading>{t('settings.home.noMatch')}</PickerHeading>
        }
        renderItem={({ item }) => (
          <ListRow
            testID={`home-option-${item.name}`}
            label={inLanguage(language, item.name, item.nameEn)}
            detail={query && t(`settings.home.kinds.${item.kind}`)}
            trailing={null}
            onPress={() => choose(homeAt(item))}
          />
        )}
      />
    </PickerSheet>
  );
}

function OtherWays({ onChoose }: { onChoose: (home: Home | null) => void }) {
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
      () => ({ status: 'unavailable' }) as const,
    );
    setState(fix.status === 'found' ? 'idle' : fix.status);
    if (fix.status === 'found' && !abandoned.current) {
      onChoose({ label: '', lat: fix.lat, lon: fix.lon });
    }
  }

  return (
    <View style={styles.ways}>
      <Text variant="secondary">{t('settings.home.purpose')}</Text>
      <Button
        kind="outline"
        icon={LocateFixed}
        label={t('settings.home.locate')}
        busy={state === 'locating'}
        onPress={locate}
      />
      {(state === 'denied' || state === 'unavailable') && (
        <Notice isError message={t(`settings.home.${state}`)}>
          {state === 'denied' && <OpenSettingsButton />}
        </Notice>
      )}
      {hasHome && (
        <Button
          kind="text"
          label={t('settings.home.clear')}
          onPress={() => onChoose(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ways: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.sm },
});
