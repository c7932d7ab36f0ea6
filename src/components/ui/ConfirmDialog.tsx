import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import Modal from 'react-native-modal';

import { useDialog, type OpenQuestion } from '@/stores/dialog';
import { palette } from '@/style/palette';
import { radius, space } from '@/style/tokens';

import { Button } from './Button';
import { useIsOnTop, usePresentation } from './modals';
import { Text } from './Text';
import { useTapGuard } from './useTapGuard';

const FADE_MS = 120;
const RETRY_MS = 600;

/** Shows the question put by `ask`, in the window that is on top. */
export function ConfirmDialog({ sheetId }: { sheetId?: string }) {
  const open = useDialog(state => state.open);
  return (
    useIsOnTop(sheetId) &&
    open && (
      <Dialog key={open.key} question={open.question} answer={open.answer} />
    )
  );
}

function Dialog({ question, answer }: Omit<OpenQuestion, 'key'>) {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState<{ id: string | null }>();
  const choose = (id: string | null) => setChosen(first => first ?? { id });
  const pressBackdrop = useTapGuard(() => choose(null));
  const { attempt, onShow } = usePresentation(RETRY_MS);
  // On iOS the native dismissal ends after the library's own animation does.
  const whenGone = Platform.OS === 'ios' ? 'onDismiss' : 'onModalHide';
  return (
    <Modal
      key={attempt}
      isVisible={!chosen}
      onShow={onShow}
      aria-label={question.title}
      animationIn="fadeIn"
      animationOut="fadeOut"
      animationInTiming={FADE_MS}
      animationOutTiming={FADE_MS}
      backdropTransitionInTiming={FADE_MS}
      backdropTransitionOutTiming={FADE_MS}
      backdropOpacity={0.5}
      statusBarTranslucent
      onBackdropPress={pressBackdrop}
      onBackButtonPress={() => choose(null)}
      {...{ [whenGone]: () => answer(chosen?.id ?? null) }}>
      <View testID="dialog" style={styles.panel}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.body}>
          <Text role="heading" variant="heading">
            {question.title}
          </Text>
          {question.message ? <Text>{question.message}</Text> : null}
          {question.detail}
          <View style={styles.choices}>
            {question.choices.map(({ id, label, kind }) => (
              <Button
                key={id}
                label={label}
                kind={kind}
                onPress={() => choose(id)}
              />
            ))}
            <Button
              kind="outline"
              label={question.dismissLabel ?? t('common.cancel')}
              onPress={() => choose(null)}
            />
          </View>
        </ScrollView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 400,
    maxHeight: '94%',
    borderRadius: radius.sheet,
    backgroundColor: palette.white,
  },
  body: { gap: space.md, padding: 20 },
  choices: { gap: space.sm, marginTop: space.xs },
});
