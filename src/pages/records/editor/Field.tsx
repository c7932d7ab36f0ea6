import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_SCORE } from '@contract/content';

import { AfterFirstFrame, usePageDrawn } from '@/components/firstFrame';
import { inputStyles } from '@/components/Input';
import { Tap } from '@/components/Tap';
import { Text } from '@/components/Text';
import { useTranslation } from '@/i18n/useTranslation';
import {
  MAX_COMPANION_LENGTH,
  MAX_MEMO_LENGTH,
  type FormError,
} from '@/rules/validateRecord';
import { palette } from '@/style/palette';
import { radius, space } from '@/style/tokens';

const LIMITS = {
  maxScore: MAX_SCORE,
  maxCompanion: MAX_COMPANION_LENGTH,
  maxMemo: MAX_MEMO_LENGTH,
};

type FieldProps = {
  label: string;
  /** Where a value that the fan did not enter came from. */
  source?: 'schedule' | 'photo' | false;
  error?: FormError;
  children: ReactNode;
  ref?: Ref<View>;
};

export function Field({ label, source, error, children, ref }: FieldProps) {
  const { t } = useTranslation();
  const drawn = usePageDrawn();
  const name = (
    <Text variant="label" colour={palette.muted}>
      {label}
    </Text>
  );
  return (
    <View ref={ref} collapsable={false} style={styles.field}>
      {source && drawn ? (
        <View style={styles.heading}>
          {name}
          <Text variant="caption" colour={palette.link} style={styles.source}>
            {t(`editor.source.${source}`)}
          </Text>
        </View>
      ) : (
        name
      )}
      {children}
      <FieldError error={error} />
    </View>
  );
}

export function FieldError({ error }: { error?: FormError }) {
  const { t } = useTranslation();
  return error ? (
    <Text role="alert" variant="secondary" colour={palette.danger}>
      {t(`editor.errors.${error}`, LIMITS)}
    </Text>
  ) : null;
}

const CHEVRON = 18;

type ChoiceProps = {
  testID: string;
  label: string;
  value: string | null;
  placeholder: string;
  invalid: boolean;
  leading?: ReactNode;
  onPress: () => void;
};

/** Looks like an input and opens a picker. */
export function Choice({
  label,
  value,
  placeholder,
  invalid,
  leading,
  ...tap
}: ChoiceProps) {
  return (
    <Tap
      aria-label={`${label}: ${value ?? placeholder}`}
      style={[inputStyles.box, styles.choice, invalid && inputStyles.invalid]}
      {...tap}>
      {leading}
      <Text colour={value ? palette.ink : palette.muted} style={styles.value}>
        {value ?? placeholder}
      </Text>
      <AfterFirstFrame>
        <View style={styles.chevron}>
          <ChevronDown size={CHEVRON} color={palette.muted} />
        </View>
      </AfterFirstFrame>
    </Tap>
  );
}

export function ChipRow({ children }: { children: ReactNode }) {
  return <View style={styles.chips}>{children}</View>;
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
  },
  source: {
    paddingHorizontal: 6,
    borderRadius: radius.input,
    backgroundColor: palette.mint,
  },
  choice: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingRight: space.sm + CHEVRON + space.md,
  },
  chevron: { position: 'absolute', right: space.md },
  value: { flex: 1 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
