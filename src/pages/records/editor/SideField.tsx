import { Segmented } from '@/components/Segmented';
import { useNames } from '@/hooks/useNames';
import { useTranslation } from '@/i18n/useTranslation';
import { parseDay } from '@/rules/dates';
import type { Side } from '@/type/logbook';

import { Field } from './Field';
import type { FieldProps } from './fieldProps';

/** The team that the fan cheered for, once both are known. */
export function SideField({ form, change }: FieldProps) {
  const { t } = useTranslation();
  const names = useNames();
  const { homeTeamId, awayTeamId } = form;
  if (!homeTeamId || !awayTeamId) {
    return null;
  }
  const shortName = (id: string) =>
    names.team(id, parseDay(form.gameDate)).short;
  return (
    <Field label={t('editor.side')}>
      <Segmented<Side | null>
        label={t('editor.side')}
        value={form.favouriteSide}
        options={[
          { value: 'home', label: shortName(homeTeamId) },
          { value: 'away', label: shortName(awayTeamId) },
          { value: null, label: t('editor.neither') },
        ]}
        onChange={favouriteSide =>
          change(current => ({ ...current, favouriteSide }))
        }
      />
    </Field>
  );
}
