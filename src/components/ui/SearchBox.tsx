import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';

import { palette } from '@/style/palette';
import { radius, space, TIGHT_TEXT_SCALE, TOUCH_TARGET } from '@/style/tokens';

import { IconButton } from './IconButton';
import { Input } from './Input';

type Props = {
  label: string;
  /** The box owns its text; this only tells it what it last reported. */
  query: string;
  onChange: (query: string) => void;
  autoFocus?: boolean;
};

export function SearchBox({ label, query, onChange, autoFocus }: Props) {
  const { t } = useTranslation();
  const input = useRef<TextInput>(null);
  const firstQuery = useRef(query).current;
  return (
    <View>
      <Input
        ref={input}
        testID="search"
        label={label}
        placeholder={label}
        defaultValue={firstQuery}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCapitalize="none"
        enterKeyHint="search"
        maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
        style={[styles.input, query !== '' && styles.besideClear]}
      />
      <View style={styles.glass}>
        <Search size={18} color={palette.muted} />
      </View>
      {query !== '' && (
        <IconButton
          icon={X}
          label={t('common.clearSearch')}
          style={styles.clear}
          onPress={() => {
            input.current?.clear();
            onChange('');
          }}
        />
      )}
    </View>
  );
}

const beside = { position: 'absolute', top: 0, bottom: 0 } as const;

const styles = StyleSheet.create({
  input: {
    minHeight: TOUCH_TARGET,
    paddingLeft: 38,

    borderRadius: radius.button,
    borderColor: palette.mist,
    backgroundColor: palette.mist,
  },
  besideClear: { paddingRight: TOUCH_TARGET },
  glass: {
    ...beside,
    left: space.md,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  clear: { ...beside, right: 0 },
});
