import { chunk } from 'es-toolkit/array/chunk';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { placementOf } from '@/rules/cards/box';
import { isLastShown, toggled } from '@/rules/cards/design';
import { THEMES } from '@/rules/cards/themes';
import { showToast } from '@/stores/toast';
import { palette } from '@/style/palette';
import { radius } from '@/style/tokens';
import { CARD_PARTS, type CardPart, type Layout } from '@/type/card';

import type { PanelProps } from './Panel';

type Props = PanelProps & {
  /** The parts that are drawn. */
  layout: Layout;
  onWriteCaption: () => void;
};

export function PartSwitches({
  facts,
  design,
  edit,
  layout,
  onWriteCaption,
}: Props) {
  const { t } = useTranslation();

  function toggle(part: CardPart) {
    if (THEMES[design.theme].without?.includes(part)) {
      showToast('info', t('cards.notInTheme'));
    } else if (
      part === 'stamp' &&
      !(facts.stamp && placementOf(layout, 'score'))
    ) {
      showToast(
        'info',
        t(facts.stamp ? 'cards.stampNeedsScore' : 'cards.stampNeedsResult'),
      );
    } else if (part === 'caption' && !design.caption) {
      onWriteCaption();
    } else if (isLastShown(design, part)) {
      showToast('info', t('cards.lastPart'));
    } else {
      edit(now => toggled(now, part));
    }
  }

  return (
    <View role="group" aria-label={t('cards.shownParts')}>
      {chunk(CARD_PARTS, 4).map(row => (
        <View key={row[0]} style={styles.row}>
          {row.map(part => {
            const visible = placementOf(layout, part) !== undefined;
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
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  target: {
    flexGrow: 1,
    minWidth: '23%',
    justifyContent: 'center',
    paddingHorizontal: 2,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    paddingHorizontal: 5,
    height: 34,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: palette.border,
  },
  on: { backgroundColor: palette.mint, borderColor: palette.link },
});
