import Hash from 'lucide-react-native/icons/hash';
import Image from 'lucide-react-native/icons/image';
import Lock from 'lucide-react-native/icons/lock';
import Move from 'lucide-react-native/icons/move';
import Palette from 'lucide-react-native/icons/palette';
import Proportions from 'lucide-react-native/icons/proportions';
import Type from 'lucide-react-native/icons/type';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Tap, type TapProps } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { useIsSubscriber } from '@/hooks/useGate';
import { palette } from '@/style/palette';
import { radius } from '@/style/tokens';
import type { Icon } from '@/type/icon';

const ICONS = {
  themes: Palette,
  sizes: Proportions,
  photo: Image,
  words: Type,
  arrange: Move,
  post: Hash,
};

export type Tool = keyof typeof ICONS;

type Props = { open: Tool | null; onPress: (tool: Tool) => unknown };

export function Tools({ open, onPress }: Props) {
  const { t } = useTranslation();
  const isSubscriber = useIsSubscriber();
  return (
    <View style={styles.row}>
      {(Object.keys(ICONS) as Tool[]).map(tool => (
        <ToolButton
          key={tool}
          testID={`card-${tool}`}
          aria-expanded={tool === open}
          icon={ICONS[tool]}
          label={t(`cards.tools.${tool}`)}
          {...(tool === 'arrange' &&
            !isSubscriber && { icon: Lock, 'aria-label': t('cards.locked') })}
          onPress={() => onPress(tool)}
          style={tool === open && styles.open}
        />
      ))}
    </View>
  );
}

export function ToolButton({
  icon: Glyph,
  label,
  style,
  ...rest
}: TapProps & { icon: Icon; label: string }) {
  return (
    <Tap aria-label={label} style={[styles.tool, style]} {...rest}>
      <Glyph size={22} color={palette.ink} strokeWidth={1.8} />
      <Text
        variant="caption"
        colour={palette.ink}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
        style={styles.label}>
        {label}
      </Text>
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  tool: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 48,
    borderRadius: radius.button,
  },
  open: { backgroundColor: palette.mint },
  label: { fontSize: 11 },
});
