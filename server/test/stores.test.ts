import fs from 'node:fs';
import path from 'node:path';

import { diskStore } from '../blobs/disk';
import { memoryStore } from '../blobs/memory';
import { folderOf, until } from './helpers';
import { storeContract } from './storeContract';

storeContract('memory', () => memoryStore());
storeContract('disk', () => diskStore(path.join(folderOf(), 'new/data')));

test('the disk store sweeps what a killed process left, but not a write in progress', async () => {
  const root = folderOf({ 'tmp/old': 'half a card', 'tmp/new': 'arriving' });
  fs.utimesSync(path.join(root, 'tmp/old'), 0, 0);
  await diskStore(root).create('a/b', Buffer.from('whole'));
  await until(() => !fs.existsSync(path.join(root, 'tmp/old')));
  expect(fs.readdirSync(path.join(root, 'tmp'))).toEqual(['new']);
});
