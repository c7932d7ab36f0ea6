import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SearchBox } from '@/components/ui/SearchBox';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { space } from '@/style/tokens';

type Props = {
  title: string;
  searchLabel: string;
  query: string;
  onQueryChange: (query: string) => void;
  onClose: () => void;
  children: ReactNode;
};

export function PickerSheet({
  searchLabel,
  query,
  onQueryChange,
  children,
  ...sheet
}: Props) {
  return (
    <Sheet {...sheet}>
      <View style={styles.search}>
        <SearchBox label={searchLabel} query={query} onChange={onQueryChange} />
      </View>
      {children}
    </Sheet>
  );
}

export function PickerHeading({ children }: { children: string }) {
  return (
    <Text role="heading" variant="secondary" style={styles.heading}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  heading: {
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.xs,
  },
});
