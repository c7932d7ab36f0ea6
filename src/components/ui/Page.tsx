import { useState, type ComponentProps, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { palette } from '@/style/palette';
import { space, TAB_BAR_OVERLAP } from '@/style/tokens';

import { TightButtons } from './Button';
import { Header } from './Header';

export type PageProps = ComponentProps<typeof Header> & {
  /** Puts the children in a padded scroll view that follows the caret. Leave it off for a list. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** Stays in view, above the footer. */
  notice?: ReactNode;
  /** Stays in view, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
  testID?: string;
};

/** The frame of a screen or sheet: header, body and footer, clear of the system bars and the keyboard. */
export function Page({
  scroll = false,
  scrollRef,
  notice,
  footer,
  children,
  testID,
  ...header
}: PageProps) {
  const insets = useSafeAreaInsets();
  const [footHeight, setFootHeight] = useState(0);
  // Under a tab, the bar itself clears the home indicator.
  const paddingBottom = header.onBack ? insets.bottom : 0;
  return (
    // For the keyboard, a list shrinks. A form keeps its size and scrolls, and its footer rides up.
    <KeyboardAvoidingView
      enabled={!scroll}
      behavior="padding"
      keyboardVerticalOffset={-paddingBottom}
      style={[styles.fill, styles.paper]}>
      <View
        testID={testID}
        style={[styles.fill, { paddingTop: insets.top, paddingBottom }]}>
        <Header {...header} />
        {scroll ? (
          <KeyboardAwareScrollView
            ref={scrollRef as Ref<KeyboardAwareScrollViewRef>}
            bottomOffset={footHeight + space.xl}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.scrolled}>
            {children}
          </KeyboardAwareScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        <KeyboardStickyView
          enabled={scroll}
          offset={{ opened: paddingBottom }}
          onLayout={event => setFootHeight(event.nativeEvent.layout.height)}
          style={styles.paper}>
          {notice ? <View style={styles.notice}>{notice}</View> : null}
          {footer ? (
            <View style={styles.footer}>
              <TightButtons>{footer}</TightButtons>
            </View>
          ) : null}
        </KeyboardStickyView>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  paper: { backgroundColor: palette.white },
  scrolled: {
    flexGrow: 1,
    gap: space.lg,
    padding: space.lg,
    paddingBottom: space.lg + TAB_BAR_OVERLAP,
  },
  notice: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  footer: {
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: palette.divider,
  },
});
