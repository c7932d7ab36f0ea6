import { MUST_EXIST_HEADER, SHARE_ID_HEADER } from '../../contract/cards';
import { slugOf } from '../../server/cards/cardRepository';
import { nextSnapshot, replySince } from '../../server/content/snapshot';
import { phonePart } from './state';

type Reply = { status: number; data?: unknown; headers?: object };

const state = phonePart('network', () => ({
  online: true,
  snapshot: null,
  everyReply: null as Reply | null,
  nextReplies: [] as (Reply | 'never')[],
  requests: [],
  lostReplies: [] as ('error' | 'silence')[],
  cards: new Map<string, FormData | 'removed'>(),
}));

const urlOf = (shareId: string) => `https://cards.test/c/${slugOf(shareId)}`;

function serve({ method, url, params, headers, data }): Reply {
  if (method === 'delete') {
    const address = urlOf(url.replace('/cards/', ''));
    if (headers[MUST_EXIST_HEADER] && !state.cards.has(address)) {
      return { status: 404 };
    }
    state.cards.set(address, 'removed');
    return { status: 204 };
  }
  if (method === 'head') {
    const card = state.cards.get(`https://cards.test${url}`);
    return { status: card === 'removed' ? 410 : card ? 200 : 404 };
  }
  if (method === 'post') {
    const shareId = headers[SHARE_ID_HEADER];
    if (state.cards.get(urlOf(shareId)) === 'removed') {
      return { status: 410 };
    }
    state.cards.set(urlOf(shareId), data);
    return {
      status: 201,
      data: JSON.stringify({ shareId, url: urlOf(shareId) }),
    };
  }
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
  const reply = state.nextReplies.shift() ?? state.everyReply ?? serve(config);
  const loss = state.lostReplies.shift();
  if (loss === 'error') {
    throw new AxiosError('Network Error', 'ERR_NETWORK', config);
  }
  if (reply === 'never' || loss === 'silence') {
    await new Promise(resolve => (config.signal.onabort = resolve));
    throw new CanceledError();
  }
  const response = { headers: {}, ...reply, config };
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
  /** Answers every request in the server's place, until it is given null. */
  alwaysReply(reply: Reply | null) {
    state.everyReply = reply;
  },
  /** Answers the next request in the server's place. */
  willReply: (reply: Reply | 'never') => state.nextReplies.push(reply),
  /** The server acts on the next request, and its reply does not arrive. */
  willLoseReply: (how: 'error' | 'silence') => state.lostReplies.push(how),
  /** As the operator's `card:remove` does. */
  removeCard: (url: string) => state.cards.set(url, 'removed'),
  /** Restarts the server on an empty store. The result brings the usual one back. */
  swapStore() {
    const usual = state.cards;
    state.cards = new Map();
    return () => (state.cards = usual);
  },
  /** The upload behind each address that shows a card. */
  get publicCards() {
    return new Map(
      [...state.cards].filter(([, card]) => card !== 'removed'),
    ) as Map<string, FormData>;
  },
  get hasContent() {
    return state.snapshot !== null;
  },
  get requests() {
    return state.requests;
  },
};
