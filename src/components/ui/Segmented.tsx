import { StyleSheet, View } from 'react-native';

import { palette } from '@/style/palette';
import { radius, space, TIGHT_TEXT_SCALE } from '@/style/tokens';

import { Tap } from './Tap';
import { Text } from './Text';

type Props<Value> = {
  label: string;
  /** A short label is shown, and the full one spoken. */
  options: { value: Value; label: string; shortLabel?: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** As wide as its labels, for a header. */
  compact?: boolean;
};

export function Segmented<Value>({
  label,
  options,
  value,
  onChange,
  compact,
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
            aria-label={option.label}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              compact ? styles.compact : styles.wide,
              chosen && styles.chosen,
            ]}>
            <Text
              centred
              variant="label"
              numberOfLines={2}
              maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
              colour={chosen ? palette.ink : palette.muted}>
              {option.shortLabel ?? option.label}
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
    justifyContent: 'center',
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  wide: { flex: 1, paddingHorizontal: space.xs },
  compact: { paddingHorizontal: 10 },
  chosen: { backgroundColor: palette.white, borderColor: palette.border },
});
