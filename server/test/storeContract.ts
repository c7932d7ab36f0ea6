import { randomBytes } from 'node:crypto';

import type { BlobStore } from '../blobs/store';

/** What the server relies on from every kind of store. */
export function storeContract(name: string, open: () => BlobStore) {
  describe(`the ${name} store`, () => {
    test('returns the bytes that were stored, and null for a missing key', async () => {
      const store = open();
      const bytes = randomBytes(600_000);
      expect(await store.get('a/b/large')).toBeNull();
      expect(await store.create('a/b/large', bytes)).toBe(true);
      expect((await store.get('a/b/large'))?.equals(bytes)).toBe(true);
    });

    test('reads the start of a blob', async () => {
      const store = open();
      expect(await store.get('a/start', 4)).toBeNull();
      await store.create('a/start', Buffer.from('headbody'));
      expect(String(await store.get('a/start', 1))).toBe('h');
      expect(String(await store.get('a/start', 4))).toBe('head');
      expect(String(await store.get('a/start', 99))).toBe('headbody');
    });

    test('tells a folder that has only subfolders from an empty one', async () => {
      const store = open();
      expect(await store.list('deep', 1)).toEqual([]);
      await store.create('deep/a/1', Buffer.from('x'));
      await store.create('deep/b/2', Buffer.from('x'));
      expect(await store.list('deep', 1)).toHaveLength(1);
    });

    test('tells an empty blob from a missing one, and does not replace it', async () => {
      const store = open();
      await store.create('a/empty', Buffer.alloc(0));
      expect(await store.create('a/empty', Buffer.from('x'))).toBe(false);
      expect(await store.get('a/empty')).toHaveLength(0);
    });

    test('lets exactly one of several writers create a key', async () => {
      const store = open();
      const texts = Array.from({ length: 3 }, (_, n) => `writer ${n}`);
      const won = await Promise.all(
        texts.map(text => store.create('race/key', Buffer.from(text))),
      );
      expect(won.filter(Boolean)).toHaveLength(1);
      expect(String(await store.get('race/key'))).toBe(
        texts[won.indexOf(true)],
      );
    });

    test('removes repeatably', async () => {
      const store = open();
      await store.create('gone/key', Buffer.from('x'));
      await store.remove('gone/key');
      await store.remove('gone/key');
      await store.remove('never/there');
      expect(await store.get('gone/key')).toBeNull();
    });

    test('lists one folder in order', async () => {
      const store = open();
      expect(await store.list('list')).toEqual([]);
      for (const key of ['list/2', 'list/1', 'listed/3']) {
        await store.create(key, Buffer.from(key));
      }
      expect(await store.list('list')).toEqual(['list/1', 'list/2']);
    });
  });
}
