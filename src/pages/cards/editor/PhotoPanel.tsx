import Check from 'lucide-react-native/icons/check';
import Grid from 'lucide-react-native/icons/layout-panel-left';
import Lock from 'lucide-react-native/icons/lock';
import Cycle from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StoredPhoto } from '@/components/records/StoredPhoto';
import { Chip } from '@/components/ui/Chip';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { useIsSubscriber } from '@/hooks/useGate';
import type { BoxSize } from '@/rules/cards/box';
import {
  collageCells,
  framedPhotos,
  fromMiddle,
  withFraming,
  withPhotos,
} from '@/rules/cards/crop';
import { photoNudged, type Nudge } from '@/rules/cards/nudge';
import { palette } from '@/style/palette';
import { radius, space } from '@/style/tokens';
import type { Photo } from '@/type/logbook';

import { NudgeButtons } from './ArrangePanel';
import { Panel, type PanelProps } from './Panel';

type Props = PanelProps & {
  /** The photo part's size. */
  frame: BoxSize;
  /** Which of the card's photos the buttons frame. */
  cell: number;
  onSelectCell: (cell: number) => void;
  onWantPhotos: () => void;
};

/** Chooses the card's photo, or those of its collage, and frames each a step at a time. */
export function PhotoPanel({
  facts,
  design,
  edit,
  unlock,
  frame,
  cell,
  onSelectCell,
  onWantPhotos,
  onDone,
}: Props) {
  const { t } = useTranslation();
  const isSubscriber = useIsSubscriber();
  const shown = framedPhotos(facts.photos, design);
  const isCollage = shown.length > 1;

  async function choose(photo: Photo) {
    const others = shown.filter(one => one.photo !== photo);
    if (others.length < shown.length) {
      return isCollage && edit(now => withPhotos(now, others));
    }
    if (!isCollage || (await unlock())) {
      const kept = isCollage ? shown : [];
      edit(now => withPhotos(now, [...kept, fromMiddle(photo)]));
    }
  }

  async function toggleCollage() {
    if (isCollage) {
      edit(now => ({ ...now, photoCount: 1 }));
    } else if (await unlock()) {
      return facts.photos.length > 1
        ? edit(now => ({ ...now, photoCount: facts.photos.length }))
        : onWantPhotos();
    }
  }

  const nudge = (step: Nudge) =>
    edit(now => {
      const photos = framedPhotos(facts.photos, now);
      const opening = collageCells(photos.length, frame)[cell] ?? frame;
      return withFraming(
        now,
        photos.map((one, at) =>
          at === cell ? photoNudged(one, opening, step) : one,
        ),
      );
    });

  return (
    <Panel
      onDone={onDone}
      beside={
        <>
          <Chip
            role="switch"
            aria-checked={isCollage}
            selected={isCollage}
            label={t('cards.collage')}
            icon={isCollage ? Check : isSubscriber ? Grid : Lock}
            onPress={toggleCollage}
          />
          {isCollage && (
            <Chip
              label={t('cards.photoNumber', { number: cell + 1 })}
              aria-label={t('cards.nextPhoto', { number: cell + 1 })}
              icon={Cycle}
              onPress={() => onSelectCell((cell + 1) % shown.length)}
            />
          )}
        </>
      }>
      {facts.photos.length > 1 && (
        <View style={styles.photos}>
          {facts.photos.map((photo, at) => {
            const place = shown.findIndex(one => one.photo === photo);
            return (
              <Tap
                key={photo.id}
                role={isCollage ? 'checkbox' : 'radio'}
                aria-checked={place >= 0}
                aria-label={t('cards.photoNumber', { number: at + 1 })}
                onPress={() => choose(photo)}
                style={[styles.choice, place >= 0 && styles.chosen]}>
                <View style={styles.thumbnail}>
                  <StoredPhoto path={photo.thumbnailUri} />
                </View>
                {isCollage && place >= 0 && (
                  <Text
                    aria-hidden
                    centred
                    variant="caption"
                    allowFontScaling={false}
                    style={styles.place}>
                    {place + 1}
                  </Text>
                )}
              </Tap>
            );
          })}
        </View>
      )}
      <NudgeButtons onNudge={nudge} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  photos: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: space.xs,
    paddingBottom: space.xs,
  },
  choice: {
    padding: 1,
    borderRadius: radius.button,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  chosen: { borderColor: palette.link },
  thumbnail: { flex: 1, overflow: 'hidden', borderRadius: radius.input },
  place: {
    position: 'absolute',
    width: 17,
    borderRadius: radius.input,
    color: palette.white,
    backgroundColor: palette.link,
  },
});
