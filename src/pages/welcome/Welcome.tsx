import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Court } from '@/components/cards/Court';
import { FavouriteTeamPicker } from '@/components/pickers/FavouriteTeamPicker';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useAccent } from '@/hooks/useAccent';
import { useContentRefresh } from '@/hooks/useContentRefresh';
import { useNames } from '@/hooks/useNames';
import { useContent } from '@/stores/content';
import { trySave } from '@/stores/reportFailure';
import { changeSettings, useSettings } from '@/stores/settings';
import { palette } from '@/style/palette';
import { shadow, space } from '@/style/tokens';

/** Open on an install that has not been asked for its club, until it is closed or the fan chooses none. */
export function useWelcome() {
  const asked = useSettings(settings => settings.favouriteAsked);
  const hasClub = useSettings(settings => settings.favouriteTeamId !== null);
  const [isNew, setNew] = useState(!asked && !hasClub);
  return { isOpen: isNew && (hasClub || !asked), close: () => setNew(false) };
}

type Props = { onClose: () => void; onRestore: () => void };

/** Asks for the fan's club, and then leads to its past games. */
export function Welcome({ onClose, onRestore }: Props) {
  const { t } = useTranslation();
  const clubId = useSettings(settings => settings.favouriteTeamId);
  const skip = () =>
    trySave(changeSettings({ favouriteAsked: true }), 'welcome.skip');
  return (
    <View testID="welcome" style={styles.paper}>
      <View style={styles.court}>
        <Court colour={useAccent()} />
      </View>
      {clubId ? <BackFill clubId={clubId} /> : <ClubQuestion />}
      <View style={styles.ways}>
        <Button
          compact
          kind="text"
          label={t('records.welcome.restore')}
          onPress={onRestore}
        />
        <Button
          compact
          kind="text"
          label={t(
            clubId ? 'records.welcome.backFill.later' : 'records.welcome.skip',
          )}
          onPress={clubId ? onClose : skip}
        />
      </View>
    </View>
  );
}

function ClubQuestion() {
  const { t } = useTranslation();
  const hasClubs = useContent(state => state.status === 'ready');
  const { refresh, failure } = useContentRefresh();
  const [picking, setPicking] = useState(false);
  const isOffline = !hasClubs && failure !== null;
  return (
    <>
      <Words
        title={t('records.welcome.title')}
        message={t(`records.welcome.${isOffline ? 'offline' : 'message'}`)}
      />
      {isOffline ? (
        <Button label={t('common.retry')} onPress={refresh} />
      ) : (
        <Button
          label={t('records.welcome.choose')}
          busy={!hasClubs}
          onPress={() => setPicking(true)}
        />
      )}
      {picking && <FavouriteTeamPicker onClose={() => setPicking(false)} />}
    </>
  );
}

function BackFill({ clubId }: { clubId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const team = useNames().team(clubId).short;
  const params = { team: clubId, view: 'finished', select: '1' };
  return (
    <>
      <Words
        title={t('records.welcome.backFill.title', { team })}
        message={t('records.welcome.backFill.message')}
      />
      <Button
        label={t('records.welcome.backFill.start')}
        onPress={() =>
          navigation.navigate('Tabs', { screen: 'Schedule', params })
        }
      />
    </>
  );
}

function Words({ title, message }: { title: string; message: string }) {
  return (
    <View style={styles.words}>
      <Text centred role="heading" variant="heading">
        {title}
      </Text>
      <Text centred variant="secondary">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    padding: space.md,
    paddingBottom: 0,
    backgroundColor: palette.paper,
    boxShadow: shadow.paper,
  },
  court: { aspectRatio: 3 },
  words: { gap: space.xs, paddingVertical: space.md },
  ways: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});
