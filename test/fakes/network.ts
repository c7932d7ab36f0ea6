import { nextSnapshot, replySince } from '../../server/content/snapshot';
import { phonePart } from './state';

type Reply = { status: number; data?: unknown };

const state = phonePart('network', () => ({
  online: true,
  snapshot: null,
  nextReplies: [] as (Reply | 'never')[],
  requests: [],
}));

function serve({ params }): Reply {
  return {
    status: 200,
    data: JSON.stringify(replySince(state.snapshot, params?.since ?? null)),
  };
}

/** Stands in for axios's transport. The content deltas are the server's own. */
export async function transport(config) {
  const { AxiosError, CanceledError } = require('axios');
  state.requests.push(config);
  if (!state.online) {
    throw new AxiosError('Network Error', 'ERR_NETWORK', config);
  }
  const reply = state.nextReplies.shift() ?? serve(config);
  if (reply === 'never') {
    await new Promise(resolve => (config.signal.onabort = resolve));
    throw new CanceledError();
  }
  const response = { ...reply, headers: {}, config };
  if (!config.validateStatus(response.status)) {
    throw new AxiosError('Refused', 'ERR_BAD_RESPONSE', config, {}, response);
  }
  return response;
}

export const network = {
  setOnline(online: boolean) {
    state.online = online;
  },
  publish(content) {
    state.snapshot = nextSnapshot(state.snapshot, content, Date.now());
  },
  /** Answers the next request in the server's place. */
  willReply: (reply: Reply | 'never') => state.nextReplies.push(reply),
  get hasContent() {
    return state.snapshot !== null;
  },
  get requests() {
    return state.requests;
  },
};
