// Writes .br and .gz beside the browser app's files, for the server to send as they are.
import { existsSync } from 'node:fs';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import zlib from 'node:zlib';

const FOLDER = 'dist/web';
const COMPRESSIBLE = /\.(js|css|wasm|ttf|svg)$/;
const QUICK = { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 6 } };

async function compress(file) {
  const bytes = await readFile(file);
  await writeFile(`${file}.gz`, await promisify(zlib.gzip)(bytes));
  await writeFile(
    `${file}.br`,
    await promisify(zlib.brotliCompress)(bytes, QUICK),
  );
}

const names = existsSync(FOLDER)
  ? await readdir(FOLDER, { recursive: true })
  : [];
await Promise.all(
  names
    .filter(name => COMPRESSIBLE.test(name))
    .map(name => compress(`${FOLDER}/${name}`)),
);
