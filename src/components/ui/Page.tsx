import type { ComponentProps, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { palette } from '@/style/palette';
import { space, TAB_BAR_OVERLAP } from '@/style/tokens';

import { TightButtons } from './Button';
import { Header } from './Header';

export type PageProps = ComponentProps<typeof Header> & {
  /** Puts the children in a padded scroll view. Leave it off for a list. */
  scroll?: boolean;
  /** Stays in view, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
  testID?: string;
};

/** The frame of a screen or sheet: header, body and footer, clear of the system bars and the keyboard. */
export function Page({
  scroll,
  footer,
  children,
  testID,
  ...header
}: PageProps) {
  const insets = useSafeAreaInsets();
  // Under a tab, the bar itself clears the home indicator.
  const paddingBottom = header.onBack ? insets.bottom : 0;
  return (
    // Android 15 no longer resizes the window for the keyboard, so both platforms pad.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-paddingBottom}
      style={styles.page}>
      <View
        testID={testID}
        style={[styles.fill, { paddingTop: insets.top, paddingBottom }]}>
        <Header {...header} />
        {scroll ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.scrolled}>
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? (
          <View style={styles.footer}>
            <TightButtons>{footer}</TightButtons>
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.white },
  fill: { flex: 1 },
  scrolled: {
    flexGrow: 1,
    gap: space.lg,
    padding: space.lg,
    paddingBottom: space.lg + TAB_BAR_OVERLAP,
  },
  footer: {
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: palette.divider,
  },
});
