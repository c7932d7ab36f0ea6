import { contentOf } from '../../test/content';
import { en } from './arenas';

test('the country of every arena abroad has a name', async () => {
  const abroad = (await contentOf()).arenas.filter(({ region }) => !region);
  expect(abroad).not.toEqual([]);
  expect(abroad.filter(({ country }) => !en.countries[country])).toEqual([]);
});
