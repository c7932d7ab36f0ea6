import type { Ref } from 'react';
import type { View } from 'react-native';

import type { FormErrors } from '@/rules/records/validateRecord';

import type { FormHandle } from './useRecordForm';

export type FieldProps = FormHandle & {
  errors: FormErrors;
  /** What the form scrolls to when one of these fields is wrong. */
  ref?: Ref<View>;
};
