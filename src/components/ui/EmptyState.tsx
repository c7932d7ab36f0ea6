import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { palette } from '@/style/palette';
import { radius, space, TAB_BAR_OVERLAP } from '@/style/tokens';
import type { Icon } from '@/type/icon';

import { Text } from './Text';

type Props = {
  icon: Icon;
  title: string;
  message?: string;
  /** What to do next. */
  children?: ReactNode;
};

export function EmptyState({ icon: Glyph, title, message, children }: Props) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.area}>
      <View style={styles.disc}>
        <Glyph size={36} color={palette.link} strokeWidth={1.6} />
      </View>
      <Text centred variant="heading">
        {title}
      </Text>
      {message ? (
        <Text centred variant="secondary">
          {message}
        </Text>
      ) : null}
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  area: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xl,
    paddingBottom: space.xl + TAB_BAR_OVERLAP,
  },
  disc: {
    padding: space.lg,
    borderRadius: radius.pill,
    backgroundColor: palette.mint,
  },
  actions: {
    width: '100%',
    maxWidth: 300,
    gap: space.sm,
    marginTop: space.sm,
  },
});
