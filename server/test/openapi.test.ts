import published from '../../docs/openapi.json';
import { openApiDocument } from '../openapi';

test('docs/openapi.json is current (npm run openapi writes it)', () => {
  expect(published).toEqual(JSON.parse(JSON.stringify(openApiDocument)));
});
