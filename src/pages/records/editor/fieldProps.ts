import type { FormErrors } from '@/rules/validateRecord';

import type { FormHandle } from './useRecordForm';

export type FieldProps = FormHandle & { errors: FormErrors };
