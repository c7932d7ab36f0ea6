import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Cycle from 'lucide-react-native/icons/repeat';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StoredPhoto } from '@/components/records/StoredPhoto';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Tap } from '@/components/ui/Tap';
import { pictureOf, WHOLE_MIDDLE } from '@/rules/cards/crop';
import { nextShown } from '@/rules/cards/layouts';
import { cropNudged, nudged, NUDGES, type Nudge } from '@/rules/cards/nudge';
import { palette } from '@/style/palette';
import { radius } from '@/style/tokens';
import type { CardPart, Layout } from '@/type/card';
import type { Photo } from '@/type/logbook';

import { Panel } from './Panel';
import type { Edit } from './useDesignHistory';

type Shared = { edit: Edit; onDone: () => void };

const ICONS = {
  left: ArrowLeft,
  up: ArrowUp,
  down: ArrowDown,
  right: ArrowRight,
  smaller: ZoomOut,
  larger: ZoomIn,
};

/** Moves and resizes the selected part a step at a time. It also reaches every part without a gesture. */
export function NudgePanel({
  layout,
  part,
  onSelect,
  edit,
  onDone,
}: Shared & {
  layout: Layout;
  part: CardPart;
  onSelect: (part: CardPart) => void;
}) {
  const { t } = useTranslation();
  const name = t(`cards.parts.${part}`);
  return (
    <Panel
      onDone={onDone}
      beside={
        <Chip
          selected
          label={name}
          aria-label={t('cards.nextPart', { part: name })}
          icon={Cycle}
          onPress={() => onSelect(nextShown(layout, part))}
        />
      }>
      <NudgeButtons
        onNudge={nudge => edit(design => nudged(design, part, nudge))}
      />
    </Panel>
  );
}

/** Chooses the card's photo, and frames it a step at a time. */
export function CropPanel({
  photos,
  shown,
  edit,
  onDone,
}: Shared & { photos: Photo[]; shown: Photo }) {
  const { t } = useTranslation();
  const choose = ({ id }: Photo) =>
    edit(design =>
      id === shown.id
        ? design
        : { ...design, crop: { ...WHOLE_MIDDLE, photoId: id } },
    );
  return (
    <Panel
      onDone={onDone}
      beside={photos.map((photo, at) => (
        <Tap
          key={photo.id}
          role="radio"
          aria-checked={photo === shown}
          aria-label={t('cards.photoNumber', { number: at + 1 })}
          onPress={() => choose(photo)}
          style={[styles.choice, photo === shown && styles.chosen]}>
          <View style={styles.thumbnail}>
            <StoredPhoto path={photo.thumbnailUri} />
          </View>
        </Tap>
      ))}>
      <NudgeButtons
        onNudge={nudge =>
          edit(design => cropNudged(design, pictureOf(shown), nudge))
        }
      />
    </Panel>
  );
}

function NudgeButtons({ onNudge }: { onNudge: (nudge: Nudge) => void }) {
  const { t } = useTranslation();
  return NUDGES.map(nudge => (
    <IconButton
      key={nudge}
      icon={ICONS[nudge]}
      label={t(`cards.nudges.${nudge}`)}
      onPress={() => onNudge(nudge)}
      style={styles.nudge}
    />
  ));
}

const styles = StyleSheet.create({
  nudge: { borderRadius: radius.pill, backgroundColor: palette.mist },
  choice: {
    padding: 1,
    borderRadius: radius.button,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  chosen: { borderColor: palette.link },
  thumbnail: { flex: 1, overflow: 'hidden', borderRadius: radius.input },
});
