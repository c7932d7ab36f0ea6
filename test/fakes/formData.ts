import { Blob } from 'node:buffer';

import { disk, toPath } from './disk';
import { isIos } from './state';

/** Node's FormData, which also takes React Native's `{ uri, name, type }` part, from the fake disk. */
export class PhoneFormData extends FormData {
  append(field: string, value, ...fileName: string[]) {
    if (!value?.uri) {
      return super.append(field, value, ...fileName);
    }
    const { uri, name, type } = value;
    const bytes = uri.startsWith('file://') && disk.get(toPath(uri));
    if (!bytes) {
      throw new Error(`Could not retrieve file for uri ${uri}`);
    }
    if (!type && !isIos) {
      throw new Error('Binary FormData part needs a content-type header.');
    }
    return super.append(field, new Blob([bytes], { type }), name);
  }
}
