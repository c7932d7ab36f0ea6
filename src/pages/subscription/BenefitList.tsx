import Archive from 'lucide-react-native/icons/archive';
import ChartLine from 'lucide-react-native/icons/chart-line';
import GalleryHorizontal from 'lucide-react-native/icons/gallery-horizontal';
import Images from 'lucide-react-native/icons/images';
import Move from 'lucide-react-native/icons/move';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { palette } from '@/style/palette';
import { space } from '@/style/tokens';
import type { Icon } from '@/type/icon';
import { BENEFITS, type Benefit } from '@/type/subscription';

const ICONS: Record<Benefit, Icon> = {
  photos: Images,
  layout: Move,
  stats: ChartLine,
  review: GalleryHorizontal,
  backup: Archive,
};

export function BenefitList({ highlighted }: { highlighted?: Benefit }) {
  const { t } = useTranslation();
  return (
    <View role="list" style={styles.list}>
      {BENEFITS.map(benefit => {
        const Glyph = ICONS[benefit];
        const tapped = benefit === highlighted;
        return (
          <View
            key={benefit}
            role="listitem"
            testID={tapped ? 'tapped-benefit' : undefined}
            style={[styles.row, tapped && styles.highlighted]}>
            <Glyph size={24} color={palette.link} strokeWidth={1.8} />
            <View style={styles.words}>
              <Text variant="strong">
                {t(`subscription.benefits.${benefit}.title`)}
              </Text>
              <Text variant="secondary">
                {t(`subscription.benefits.${benefit}.detail`)}
              </Text>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { padding: 6 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: 10,
    paddingVertical: 6,
  },
  highlighted: { backgroundColor: palette.note },
  words: { flex: 1 },
});
