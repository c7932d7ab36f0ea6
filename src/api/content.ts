import { contentReplySchema, type ContentReply } from '@contract/content';

import { request } from './client';

export const fetchContent = (since?: string): Promise<ContentReply> =>
  request({ url: '/content', params: { since } }, contentReplySchema);
