import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import {
  hideToast,
  useToast,
  type CurrentToast,
  type ToastAction,
} from '@/stores/toast';
import { palette } from '@/style/palette';
import { radius, shadow, space } from '@/style/tokens';

import { Button } from './Button';
import { useIsOnTop } from './modals';
import { Text } from './Text';

/** Toasts sit under the header, so that they never cover its buttons. */
const HEADER_HEIGHT = 56;
/** One with an action sits within the thumb's reach, above the tab bar and the + button. */
const ACTION_LIFT = 132;

/** The toast moves to whichever window is on top, so that its Undo stays in reach. */
export function ToastHost({ sheetId }: { sheetId?: string }) {
  const toast = useToast(state => state.toast);
  return useIsOnTop(sheetId) && toast && <TopToast {...toast} />;
}

function TopToast({ kind, message, action, hideAt }: CurrentToast) {
  useEffect(() => {
    Toast.show({
      type: kind,
      position: action ? 'bottom' : 'top',
      text1: message,
      props: { action },
      visibilityTime: hideAt - Date.now(),
      onHide: hideToast,
    });
  }, [kind, message, action, hideAt]);
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Toast
      config={LOOKS}
      topOffset={top + HEADER_HEIGHT}
      bottomOffset={bottom + ACTION_LIFT}
    />
  );
}

type Params = ToastConfigParams<{ action?: ToastAction }>;

const look =
  (borderLeftColor: string) =>
  ({ text1, isVisible, hide, props: { action } }: Params) =>
    isVisible && (
      <View
        testID="toast"
        style={[
          styles.toast,
          { borderLeftColor },
          !action && styles.untouchable,
        ]}>
        <Text role="alert" variant="label" style={styles.message}>
          {text1}
        </Text>
        {action && (
          <Button
            compact
            kind="text"
            label={action.label}
            onPress={() => {
              hide();
              return action.onPress();
            }}
          />
        )}
      </View>
    );

const LOOKS = {
  success: look(palette.green),
  error: look(palette.danger),
  info: look(palette.saturday),
};

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '92%',
    minHeight: 52,
    paddingHorizontal: space.md,
    borderLeftWidth: 5,
    borderRadius: radius.tile,
    backgroundColor: palette.white,
    boxShadow: shadow.panel,
  },
  // It slides in over Back, just when a quick fan taps it.
  untouchable: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: space.sm },
});
