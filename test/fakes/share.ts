import { posix } from 'node:path';

import { disk, folders, toPath } from './disk';
import { isIos, phonePart } from './state';

// react-native-share

type Shared = { url: string; type?: string; name?: string; bytes?: Buffer };

const state = phonePart('share', () => ({
  answers: [] as ('cancel' | 'fail')[],
  sent: [] as Shared[],
}));

function attachment(url: string) {
  if (!url.startsWith('file://')) {
    return {};
  }
  const path = toPath(url);
  if (!isIos && !path.startsWith(`${folders.caches}/`)) {
    throw new Error(
      "Attempt to invoke 'Uri.getScheme()' on a null object reference",
    );
  }
  return { name: posix.basename(path), bytes: disk.get(path) };
}

async function open({ url, type, failOnCancel = true }) {
  const file = attachment(url);
  const answer = state.answers.shift();
  if (answer === 'fail') {
    throw new Error('not_available');
  }
  if (answer === 'cancel') {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
    return {
      success: false,
      dismissedAction: true,
      message: isIos ? '' : 'CANCELED',
    };
  }
  state.sent.push({ url, type, ...file });
  return { success: true, message: 'jp.naver.line' };
}

export const library = { __esModule: true, default: { open } };

/** Unless told, the fan picks an app. */
export const shareSheet = {
  willCancel: () => state.answers.push('cancel'),
  willFail: () => state.answers.push('fail'),
  get sent() {
    return state.sent;
  },
};
