import { useTranslation } from 'react-i18next';

import { Segmented } from '@/components/ui/Segmented';
import { useNames } from '@/hooks/useNames';
import type { Side } from '@/type/logbook';
import { parseDay } from '@/utils/dates';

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
