import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import Check from 'lucide-react-native/icons/check';
import ImageIcon from 'lucide-react-native/icons/image';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { libraryPreview } from '@/device/photos/photoLibrary';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useGameText } from '@/hooks/useGameText';
import { useGate, useIsSubscriber } from '@/hooks/useGate';
import { useNames } from '@/hooks/useNames';
import type { Find } from '@/rules/discovery/discovery';
import { offerFor } from '@/rules/discovery/discoveryOffer';
import { photoLimit } from '@/rules/subscription/entitlement';
import { PhotoError } from '@/storage/photoFiles';
import { attachFind, draftFind, useFindsBeingKept } from '@/stores/discovery';
import { useLogbook } from '@/stores/logbook';
import { reportFailure } from '@/stores/reportFailure';
import { showToast } from '@/stores/toast';
import { palette } from '@/style/palette';
import { radius, space, TIGHT_TEXT_SCALE } from '@/style/tokens';

export function FindRow({ find }: { find: Find }) {
  const { t } = useTranslation();
  const dates = useDateFormat();
  const words = useGameText();
  const arena = useNames().arena(find.arena.id, find.day);
  const { data: uri } = useQuery({
    queryKey: ['library-preview', find.photo.uri],
    queryFn: () => libraryPreview(find.photo.uri),
    staleTime: Infinity,
    retry: false,
    networkMode: 'always',
  });
  return (
    <View testID={`find-${find.id}`} style={styles.row}>
      <View style={styles.photo}>
        <ImageIcon size={24} color={palette.muted} />
        {uri && (
          <Image
            source={{ uri }}
            recyclingKey={uri}
            cachePolicy="memory"
            accessibilityLabel=""
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      <View style={styles.words}>
        <Text variant="hand" maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
          {dates.short(find.day)}
        </Text>
        <Text variant="strong">
          {find.game ? words.ofGame(find.game) : arena}
        </Text>
        <Text variant="caption">
          {find.game ? arena : t('discovery.unknownGame')}
        </Text>
        {find.game?.arenaId === null && (
          <Text variant="caption">{t('discovery.arenaFromPhoto')}</Text>
        )}
        <View style={styles.last}>
          <Text variant="caption">
            {t('discovery.photos', { count: find.photoCount })}
          </Text>
          <FindAction find={find} />
        </View>
      </View>
    </View>
  );
}

function FindAction({ find }: { find: Find }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const gate = useGate();
  const offer = useLogbook(useShallow(logbook => offerFor(find, logbook)));
  const busy = useFindsBeingKept(({ ids }) => ids.includes(find.id));
  const subscribed = useIsSubscriber();
  const held = useLogbook(({ records }) =>
    offer.kind === 'attach' ? records.get(offer.id)?.photos.length : 0,
  );
  const locked = (held ?? 0) >= photoLimit(subscribed);

  const report = (keeping: Promise<void>, done: string) =>
    keeping.then(
      () => showToast('success', done),
      error =>
        reportFailure(
          'discovery.keep',
          error,
          error instanceof PhotoError && error.reason === 'unreadable'
            ? t('discovery.unreadable')
            : t('errors.saveFailed'),
        ),
    );

  async function attach(id: string) {
    if (!locked || (await gate('photos', { record: id }))) {
      await report(attachFind(find, id), t('discovery.attached'));
    }
  }

  function act() {
    switch (offer.kind) {
      case 'new':
        return report(draftFind(find), t('discovery.drafted'));
      case 'attach':
        return attach(offer.id);
      case 'draft':
        return navigation.navigate('EditRecord', { id: offer.id });
      case 'recorded':
        return navigation.navigate('RecordDetail', { id: offer.id });
    }
  }

  const isDone = offer.kind === 'draft' || offer.kind === 'recorded';
  return (
    <Button
      compact
      kind={isDone ? 'text' : 'quiet'}
      icon={isDone ? Check : undefined}
      label={t(`discovery.offer.${offer.kind}`)}
      {...(locked && {
        icon: Lock,
        accessibilityHint: t('editor.photo.lapsed'),
      })}
      busy={busy}
      onPress={act}
      style={styles.action}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: space.md,
    marginHorizontal: space.lg,
    paddingVertical: space.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: palette.divider,
  },
  photo: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 88,
    height: 110,
    overflow: 'hidden',
    borderRadius: radius.tile,
    backgroundColor: palette.mist,
  },
  words: { flex: 1 },
  last: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    marginTop: space.xs,
  },
  action: { flexShrink: 1, paddingHorizontal: space.md },
});
