import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ImageActions } from '@/components/cards/sharing/CardActions';
import { useImageSharing } from '@/components/cards/sharing/useImageSharing';
import { SummaryCard } from '@/components/stats/SummaryCard';
import { Screen } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { cardSize, scaleToFit } from '@/rules/cards/box';
import type { SummaryScene } from '@/rules/stats/summaryLayout';
import { shadow, space } from '@/style/tokens';
import type { SummarySize } from '@/type/stats';
import type { Size } from '@/utils/geometry';

const SIZES = [
  { value: 'story', shortLabel: '9:16' },
  { value: 'feed', shortLabel: '4:5' },
] as const;

type Props = {
  testID: string;
  title: string;
  /** The card that is saved or shared. */
  scene: SummaryScene;
  onSize: (size: SummarySize) => void;
  children: ReactNode;
};

const imageOf = (scene: SummaryScene) => ({
  size: scene.size,
  draw: (width: number) => <SummaryCard scene={scene} width={width} />,
});

/** A screen with a choice of size above a summary card, and Save and Share below. */
export function SummaryScreen({ scene, onSize, ...screen }: Props) {
  const { t } = useTranslation();
  const sharing = useImageSharing(() => imageOf(scene));
  return (
    <Screen
      {...screen}
      actions={
        <Segmented
          compact
          label={t('cards.tools.sizes')}
          options={SIZES.map(size => ({
            ...size,
            label: t(`cards.sizes.${size.value}`),
          }))}
          value={scene.size}
          onChange={onSize}
        />
      }
      footer={<ImageActions sharing={sharing} />}
    />
  );
}

type FittedProps = { scene: SummaryScene; area: Size; testID: string };

/** A card in the middle of an area, as large as fits. */
export function FittedCard({ area, ...card }: FittedProps) {
  const room = { w: area.width - 2 * space.lg, h: area.height - 2 * space.sm };
  const width = Math.floor(scaleToFit(cardSize(card.scene.size, 1), room));
  return width <= 0 ? null : (
    <View style={[StyleSheet.absoluteFill, styles.area]}>
      <View style={styles.card}>
        <SummaryCard {...card} width={width} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { alignItems: 'center', justifyContent: 'center' },
  card: { boxShadow: shadow.paper },
});
