import { useEffect, useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import Modal from 'react-native-modal';

import { useDialog, type Question } from '@/stores/dialog';
import { palette } from '@/style/palette';
import { radius, space } from '@/style/tokens';

import { Button } from './Button';
import { Text } from './Text';

const FADE_MS = 120;

/** Shows the question put by `ask`. */
export function ConfirmDialog() {
  const host = useId();
  useEffect(() => {
    useDialog.setState(({ hosts }) => ({ hosts: [...hosts, host] }));
    return () =>
      useDialog.setState(({ hosts }) => ({
        hosts: hosts.filter(other => other !== host),
      }));
  }, [host]);
  const open = useDialog(state =>
    state.hosts.at(-1) === host ? state.open : null,
  );
  return open && <Dialog key={open.question.title} {...open} />;
}

type DialogProps = { question: Question; answer: (id: string | null) => void };

function Dialog({ question, answer }: DialogProps) {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState<{ id: string | null }>();
  const choose = (id: string | null) => setChosen(first => first ?? { id });
  // On iOS the native dismissal ends after the library's own animation does.
  const whenGone = Platform.OS === 'ios' ? 'onDismiss' : 'onModalHide';
  return (
    <Modal
      isVisible={!chosen}
      aria-label={question.title}
      animationIn="fadeIn"
      animationOut="fadeOut"
      animationInTiming={FADE_MS}
      animationOutTiming={FADE_MS}
      backdropTransitionInTiming={FADE_MS}
      backdropTransitionOutTiming={FADE_MS}
      backdropOpacity={0.5}
      statusBarTranslucent
      onBackdropPress={() => choose(null)}
      onBackButtonPress={() => choose(null)}
      {...{ [whenGone]: () => answer(chosen?.id ?? null) }}>
      <View testID="dialog" style={styles.panel}>
        <ScrollView contentContainerStyle={styles.body}>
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
