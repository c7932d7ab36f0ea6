import { StyleSheet, View } from 'react-native';

import { radius } from '@/style/tokens';

export function TeamDot({ colour }: { colour: string }) {
  return <View style={[styles.dot, { backgroundColor: colour }]} />;
}

const styles = StyleSheet.create({
  dot: { width: 10, height: 10, borderRadius: radius.pill },
});
