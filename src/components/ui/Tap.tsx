import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { TOUCH_TARGET } from '@/style/tokens';

import { useTapGuard, type PressHandler } from './useTapGuard';

export type TapProps = Omit<PressableProps, 'style' | 'onPress'> & {
  /** Return the promise of slow work, and further taps are ignored until it settles. */
  onPress?: PressHandler;
  style?: StyleProp<ViewStyle>;
};

/** Anything that can be tapped: big enough for a thumb, dimmed while pressed, and safe from a double tap. */
export function Tap({ style, onPress, ...rest }: TapProps) {
  const press = useTapGuard(onPress, `${rest.testID} ${rest['aria-label']}`);
  return (
    <Pressable
      role="button"
      onPress={press}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
