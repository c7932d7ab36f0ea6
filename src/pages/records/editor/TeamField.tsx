import { use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInputProps } from 'react-native';

import { TeamPicker } from '@/components/pickers/TeamPicker';
import { TeamDot } from '@/components/schedule/TeamDot';
import { Input } from '@/components/ui/Input';
import { Select } from '@/components/ui/Select';
import { useNames } from '@/hooks/useNames';
import { withScore, withTeam } from '@/rules/records/recordForm';
import { useSettings } from '@/stores/settings';
import { font, space } from '@/style/tokens';
import type { Side } from '@/type/logbook';
import { parseDay } from '@/utils/dates';

import { Field, FieldError, type GameFieldProps } from './Field';
import { FieldAnchor } from './useReveal';

type Props = GameFieldProps & { side: Side };

/** One side's team and score. */
export function TeamField(props: Props) {
  const { side, form, errors } = props;
  const { t } = useTranslation();
  const anchor = use(FieldAnchor);
  const { team, label, open, picker } = useTeamChoice(props);
  return (
    <Field
      name={`${side}TeamId`}
      label={label}
      source={form.scheduleGameId !== null && 'schedule'}
      error={errors[`${side}TeamId`]}>
      <View ref={anchor(`${side}Score`)} collapsable={false} style={styles.row}>
        <Select
          testID={`field-${side}`}
          label={label}
          value={team?.full ?? null}
          placeholder={t('editor.chooseTeam')}
          invalid={!!errors[`${side}TeamId`]}
          leading={team && <TeamDot colour={team.colour} />}
          onPress={open}
        />
        <ScoreInput {...props} style={styles.score} />
      </View>
      <FieldError error={errors[`${side}Score`]} />
      {picker}
    </Field>
  );
}

/** A side's team, and the picker that `open` shows. */
export function useTeamChoice({ side, form, change }: Props) {
  const { t } = useTranslation();
  const names = useNames();
  const favouriteId = useSettings(settings => settings.favouriteTeamId);
  const [picking, setPicking] = useState(false);
  const field = `${side}TeamId` as const;
  const teamId = form[field];
  const day = parseDay(form.gameDate);
  const label = t(`editor.${side}Team`);
  return {
    label,
    team: teamId ? names.team(teamId, day) : null,
    open: () => setPicking(true),
    picker: picking && (
      <TeamPicker
        acceptsTyped
        title={label}
        selectedId={teamId}
        day={day}
        onPick={id => {
          change(current => withTeam(current, field, id, favouriteId));
          setPicking(false);
        }}
        onClose={() => setPicking(false)}
      />
    ),
  };
}

export function ScoreInput({
  side,
  form,
  change,
  errors,
  ...input
}: Props & TextInputProps) {
  const { t } = useTranslation();
  const field = `${side}Score` as const;
  return (
    <Input
      testID={`field-${side}-score`}
      label={t(`editor.${field}`)}
      placeholder={t('editor.score')}
      keyboardType="number-pad"
      value={form[field]}
      invalid={!!errors[field]}
      onChangeText={text => change(current => withScore(current, field, text))}
      {...input}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  score: {
    flexShrink: 0,
    width: 76,
    paddingHorizontal: space.xs,
    fontFamily: font.bold,
    textAlign: 'center',
  },
});
