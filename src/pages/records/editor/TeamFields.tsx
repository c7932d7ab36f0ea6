import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TeamPicker } from '@/components/pickers/TeamPicker';
import { TeamDot } from '@/components/schedule/TeamDot';
import { Input } from '@/components/ui/Input';
import { Select } from '@/components/ui/Select';
import { Text } from '@/components/ui/Text';
import { useNames } from '@/hooks/useNames';
import { withScore, withTeam } from '@/rules/records/recordForm';
import { calledOff } from '@/rules/schedule/games';
import { useContent } from '@/stores/content';
import { useSettings } from '@/stores/settings';
import { palette } from '@/style/palette';
import { font, space } from '@/style/tokens';
import type { Side } from '@/type/logbook';
import { parseDay, todayInJapan } from '@/utils/dates';

import { Field, FieldError } from './Field';
import type { FieldProps } from './fieldProps';

export function TeamFields({ ref, ...props }: FieldProps) {
  return (
    <>
      <TeamAndScore ref={ref} side="home" {...props} />
      <TeamAndScore side="away" {...props} />
      <ScoreHint {...props} />
    </>
  );
}

function TeamAndScore({
  side,
  form,
  change,
  errors,
  ref,
}: FieldProps & { side: Side }) {
  const { t } = useTranslation();
  const names = useNames();
  const favouriteId = useSettings(settings => settings.favouriteTeamId);
  const [picking, setPicking] = useState(false);
  const teamField = `${side}TeamId` as const;
  const scoreField = `${side}Score` as const;
  const teamId = form[teamField];
  const day = parseDay(form.gameDate);
  const team = teamId ? names.team(teamId, day) : null;
  const label = t(`editor.${side}Team`);

  return (
    <Field
      ref={ref}
      label={label}
      source={form.scheduleGameId !== null && 'schedule'}
      error={errors[teamField]}>
      <View style={styles.row}>
        <Select
          testID={`field-${side}`}
          label={label}
          value={team?.full ?? null}
          placeholder={t('editor.chooseTeam')}
          invalid={!!errors[teamField]}
          leading={team && <TeamDot colour={team.colour} />}
          onPress={() => setPicking(true)}
        />
        <Input
          testID={`field-${side}-score`}
          label={t(`editor.${side}Score`)}
          placeholder={t('editor.score')}
          keyboardType="number-pad"
          value={form[scoreField]}
          invalid={!!errors[scoreField]}
          onChangeText={text =>
            change(current => withScore(current, scoreField, text))
          }
          style={styles.score}
        />
      </View>
      <FieldError error={errors[scoreField]} />
      {picking && (
        <TeamPicker
          acceptsTyped
          title={label}
          selectedId={teamId}
          day={day}
          onPick={id => {
            change(current => withTeam(current, teamField, id, favouriteId));
            setPicking(false);
          }}
          onClose={() => setPicking(false)}
        />
      )}
    </Field>
  );
}

/** Says where a linked game's score came from, or why it has none. */
function ScoreHint({ form }: FieldProps) {
  const { t } = useTranslation();
  const game = useContent(state =>
    state.catalog.games.get(form.scheduleGameId ?? ''),
  );
  if (!game || form.scoreTyped) {
    return null;
  }
  if (form.homeScore !== '') {
    return (
      <Text variant="secondary" colour={palette.link}>
        {t('editor.scoreHint.official')}
      </Text>
    );
  }
  const pending = game.date < todayInJapan() ? 'noResult' : 'later';
  return (
    <Text variant="secondary">
      {t(`editor.scoreHint.${calledOff(game) ?? pending}`)}
    </Text>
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
