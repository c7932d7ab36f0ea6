import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { placementOf } from '@/rules/cards/box';
import { isLastShown, toggled } from '@/rules/cards/layouts';
import { showToast } from '@/stores/toast';
import { palette } from '@/style/palette';
import { radius, space } from '@/style/tokens';
import { CARD_PARTS, type CardPart, type Layout } from '@/type/card';

import type { Edit } from './useDesignHistory';

export function PartSwitches({ layout, edit }: { layout: Layout; edit: Edit }) {
  const { t } = useTranslation();
  function toggle(part: CardPart) {
    if (isLastShown(layout, part)) {
      showToast('info', t('cards.lastPart'));
    }
    edit(design => ({ ...design, layout: toggled(design.layout, part) }));
  }
  return (
    <View role="group" aria-label={t('cards.shownParts')} style={styles.row}>
      {CARD_PARTS.map(part => {
        const { visible } = placementOf(layout, part);
        return (
          <Tap
            key={part}
            role="switch"
            aria-checked={visible}
            aria-label={t(`cards.parts.${part}`)}
            onPress={() => toggle(part)}
            style={styles.target}>
            <View style={[styles.pill, visible && styles.on]}>
              {visible && (
                <Check size={12} strokeWidth={3} color={palette.link} />
              )}
              <Text
                variant="caption"
                numberOfLines={1}
                maxFontSizeMultiplier={1.1}
                colour={visible ? palette.ink : palette.muted}>
                {t(`cards.parts.${part}`)}
              </Text>
            </View>
          </Tap>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.xs },
  target: { flex: 1, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    height: 34,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: palette.border,
  },
  on: { backgroundColor: palette.mint, borderColor: palette.link },
});
