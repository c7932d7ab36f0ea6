import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette } from '@/style/palette';
import { space } from '@/style/tokens';

import { Text } from './Text';

type Props = { title: string; children: ReactNode };

export function SettingsSection({ title, children }: Props) {
  return (
    <View>
      <Text
        role="heading"
        variant="label"
        colour={palette.muted}
        style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: space.lg, paddingTop: space.lg },
});
