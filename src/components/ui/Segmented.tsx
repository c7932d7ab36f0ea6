import { StyleSheet, View } from 'react-native';

import { palette } from '@/style/palette';
import { radius, space, TIGHT_TEXT_SCALE } from '@/style/tokens';

import { Tap } from './Tap';
import { Text } from './Text';

type Props<Value> = {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function Segmented<Value>({
  label,
  options,
  value,
  onChange,
}: Props<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <Tap
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && styles.chosen]}>
            <Text
              centred
              variant="label"
              numberOfLines={2}
              maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
              colour={chosen ? palette.ink : palette.muted}>
              {option.label}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    borderRadius: radius.button,
    backgroundColor: palette.mist,
  },
  segment: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  chosen: { backgroundColor: palette.white, borderColor: palette.border },
});
