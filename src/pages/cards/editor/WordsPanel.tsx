import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Input } from '@/components/ui/Input';
import { Text } from '@/components/ui/Text';
import { captionOf, toggled, withCaption } from '@/rules/cards/design';
import { shownMilestone, trueMilestones } from '@/rules/cards/facts';
import { switchedOn } from '@/rules/cards/layouts';
import { palette } from '@/style/palette';
import { space } from '@/style/tokens';
import { captionSchema, MAX_CAPTION_LENGTH, type Milestone } from '@/type/card';

import { Panel, type PanelProps } from './Panel';

/** Chooses the milestone and takes the caption. */
export function WordsPanel({ facts, design, edit, onDone }: PanelProps) {
  const { t } = useTranslation();
  // The box keeps its own text, so it is made anew when an undo changes the caption.
  const [box, setBox] = useState({
    key: 0,
    first: design.caption,
    typed: design.caption,
  });
  if (captionOf(box.typed) !== design.caption) {
    setBox({ key: box.key + 1, first: design.caption, typed: design.caption });
  }
  const isTooLong = !captionSchema.safeParse(box.typed.trim()).success;
  const hasMilestone = switchedOn(design.layout).includes('milestone');
  const current = hasMilestone && shownMilestone(facts, design.milestone);

  const choose = (milestone: Milestone) =>
    edit(now => ({
      ...(hasMilestone ? now : toggled(now, 'milestone')),
      milestone,
    }));

  function write(typed: string) {
    setBox({ ...box, typed });
    edit(now => withCaption(now, typed), 'caption');
  }

  return (
    <Panel
      onDone={onDone}
      beside={
        <Input
          key={box.key}
          testID="card-caption"
          label={t('cards.parts.caption')}
          placeholder={t('cards.captionHint')}
          defaultValue={box.first}
          invalid={isTooLong}
          returnKeyType="done"
          onChangeText={write}
          style={styles.input}
        />
      }>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={t('cards.parts.milestone')}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.milestones}>
        {trueMilestones(facts).map(kind => (
          <Chip
            key={kind}
            role="radio"
            aria-checked={kind === current}
            selected={kind === current}
            label={facts.milestones[kind]}
            onPress={() => choose(kind)}
          />
        ))}
      </ScrollView>
      {isTooLong && (
        <Text
          role="alert"
          variant="caption"
          colour={palette.danger}
          style={styles.error}>
          {t('cards.captionTooLong', { limit: MAX_CAPTION_LENGTH })}
        </Text>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -space.sm },
  milestones: { gap: space.sm, paddingHorizontal: space.md },
  input: { flex: 1, minHeight: 44 },
  error: { paddingHorizontal: space.xs },
});
