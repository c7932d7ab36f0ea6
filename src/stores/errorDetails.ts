import { Platform } from 'react-native';

import { copyText } from '@/device/sharing/share';
import { APP_VERSION } from '@/device/system/config';
import { readLog } from '@/utils/logger';

/** Puts what a problem report needs on the clipboard: the versions and the log. */
export function copyErrorDetails(): Promise<void> {
  const system =
    Platform.OS === 'web' ? 'browser' : `${Platform.OS} ${Platform.Version}`;
  return copyText(
    [`Arena Logbook ${APP_VERSION}, ${system}`, ...readLog()].join('\n'),
  );
}
