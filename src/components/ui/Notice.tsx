import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette } from '@/style/palette';
import { radius, space } from '@/style/tokens';

import { Text } from './Text';

type Props = { message: string; isError?: boolean; children?: ReactNode };

/** A sentence that stays on screen, with the buttons that answer it. */
export function Notice({ message, isError, children }: Props) {
  return (
    <View style={[styles.notice, isError && styles.error]}>
      <Text
        role={isError ? 'alert' : undefined}
        variant="secondary"
        colour={isError ? palette.danger : palette.ink}>
        {message}
      </Text>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.paper,
  },
  error: { borderColor: palette.danger },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
