import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';

import { useAccent } from '@/hooks/useAccent';
import { palette } from '@/style/palette';
import { font, radius, shadow, space, TAB_BAR_OVERLAP } from '@/style/tokens';

import { Tap } from './Tap';
import { Text } from './Text';

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps) {
  const accent = useAccent();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, at) => {
        const options = descriptors[route.key]?.options;
        const focused = at === state.index;
        const color = focused ? accent : palette.muted;
        return (
          <Tap
            key={route.key}
            role="tab"
            aria-selected={focused}
            onPress={() => {
              // Lists listen for this to scroll to their top.
              navigation.emit({
                type: 'tabPress',
                target: route.key,
                canPreventDefault: true,
              });
              navigation.navigate(route.name, route.params);
            }}
            style={styles.tab}>
            {options?.tabBarIcon?.({ focused, color, size: 24 })}
            <Text
              variant="caption"
              colour={color}
              numberOfLines={1}
              allowFontScaling={false}
              style={focused && styles.focused}>
              {options?.title}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    marginTop: -TAB_BAR_OVERLAP,
    paddingHorizontal: space.xs,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: palette.white,
    boxShadow: shadow.bar,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: space.sm },
  focused: { fontFamily: font.bold },
});
