import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { palette } from '@/style/palette';
import { space, TIGHT_TEXT_SCALE } from '@/style/tokens';

import { TightButtons } from './Button';
import { IconButton } from './IconButton';
import { Text } from './Text';

type Props = {
  title: string;
  /** Without it the header is a tab's: a large title and no rule. */
  onBack?: () => void;
  actions?: ReactNode;
};

export function Header({ title, onBack, actions }: Props) {
  const { t } = useTranslation();
  return (
    <View style={[styles.header, onBack ? styles.pushed : styles.tab]}>
      {onBack && (
        <IconButton
          icon={ChevronLeft}
          label={t('common.back')}
          onPress={onBack}
        />
      )}
      <Text
        role="heading"
        variant={onBack ? 'heading' : 'title'}
        numberOfLines={2}
        maxFontSizeMultiplier={onBack ? TIGHT_TEXT_SCALE : 1}
        style={styles.title}>
        {title}
      </Text>
      <TightButtons>{actions}</TightButtons>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    paddingRight: space.sm,
  },
  tab: { paddingLeft: space.lg, paddingTop: space.sm },
  pushed: {
    paddingLeft: space.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: palette.divider,
  },
  title: { flex: 1 },
});
