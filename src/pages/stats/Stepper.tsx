import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { TIGHT_TEXT_SCALE } from '@/style/tokens';

type Props = {
  text: string;
  at: number;
  count: number;
  labels: [back: string, forward: string];
  onStep: (to: number) => void;
};

/** Two arrows that step through a list, with the current place between them. */
export function Stepper({ text, at, count, labels, onStep }: Props) {
  return (
    <View style={styles.stepper}>
      <IconButton
        icon={ChevronLeft}
        label={labels[0]}
        disabled={at === 0}
        onPress={() => onStep(at - 1)}
      />
      <Text
        aria-live="polite"
        variant="figure"
        maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
        {text}
      </Text>
      <IconButton
        icon={ChevronRight}
        label={labels[1]}
        disabled={at === count - 1}
        onPress={() => onStep(at + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
