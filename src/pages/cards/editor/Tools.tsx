import LayersUp from 'lucide-react-native/icons/bring-to-front';
import Crop from 'lucide-react-native/icons/crop';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Move from 'lucide-react-native/icons/move';
import LayersDown from 'lucide-react-native/icons/send-to-back';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { palette } from '@/style/palette';

const ICONS = {
  layouts: LayoutTemplate,
  crop: Crop,
  forward: LayersUp,
  backward: LayersDown,
  nudge: Move,
};

export type Tool = keyof typeof ICONS;

type Props = { disabled: Tool[]; onPress: (tool: Tool) => void };

export function Tools({ disabled, onPress }: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      {(Object.keys(ICONS) as Tool[]).map(tool => {
        const Glyph = ICONS[tool];
        return (
          <Tap
            key={tool}
            aria-label={t(`cards.tools.${tool}`)}
            disabled={disabled.includes(tool)}
            onPress={() => onPress(tool)}
            style={styles.tool}>
            <Glyph size={22} color={palette.ink} strokeWidth={1.8} />
            <Text
              variant="caption"
              colour={palette.ink}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
              style={styles.label}>
              {t(`cards.tools.${tool}`)}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  tool: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  label: { fontSize: 11 },
});
