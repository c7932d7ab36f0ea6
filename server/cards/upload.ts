import type { FastifyRequest } from 'fastify';

import {
  type CardFields,
  cardFieldsSchema,
  MAX_TEAM_NAME_LENGTH,
} from '../../contract/cards';
import { codeOf, Refusal } from '../errors';
import type { UploadBuffer } from './uploadMemory';

export const MAX_IMAGE_MB = 8;

const LIMITS = {
  fileSize: MAX_IMAGE_MB * 2 ** 20,
  files: 1,
  fields: 10,
  fieldSize: 2_000,
  parts: 11,
  headerPairs: 20,
};
const MAX_BODY_BYTES = LIMITS.fileSize + 64 * 2 ** 10;

const TEAM_NAME_RULE = `text of 1 to ${MAX_TEAM_NAME_LENGTH} characters`;

const tooLarge = () =>
  new Refusal(413, `image is larger than ${MAX_IMAGE_MB} MB`);

export function checkUploadHeaders(request: FastifyRequest): void {
  if (!request.isMultipart()) {
    throw new Refusal(415, 'the body must be multipart/form-data');
  }
  if (Number(request.headers['content-length']) > MAX_BODY_BYTES) {
    throw tooLarge();
  }
}

export async function readUpload(
  request: FastifyRequest,
  buffer: UploadBuffer,
): Promise<{ fields: CardFields; image: Buffer }> {
  const reading = Promise.race([buffer.dropped, readParts(request, buffer)]);
  const { texts, hasImage } = await reading.catch(error => {
    // The rest is discarded, or a sender that is still writing would never read the refusal.
    request.raw.unpipe().resume();
    return explain(error);
  });
  if (!hasImage) throw new Refusal(400, 'the file part "image" is missing');
  const fields = cardFieldsSchema.safeParse(Object.fromEntries(texts));
  if (fields.success) return { fields: fields.data, image: buffer.finish() };
  const rules = fields.error.issues.map(({ path: [name] }) =>
    name === 'date'
      ? 'date must be a real day, as YYYY-MM-DD'
      : `${String(name)} must be ${TEAM_NAME_RULE}`,
  );
  throw new Refusal(400, rules.join('; '));
}

async function readParts(request: FastifyRequest, buffer: UploadBuffer) {
  const texts = new Map<string, unknown>();
  let hasImage = false;
  for await (const part of request.parts({ limits: LIMITS })) {
    if (part.type === 'field') {
      texts.set(part.fieldname, part.valueTruncated ? null : part.value);
    } else if (part.fieldname === 'image') {
      // Left to itself, the parser reads an oversized file to its end.
      part.file.once('limit', () => part.file.destroy(tooLarge()));
      for await (const chunk of part.file) buffer.append(chunk);
      hasImage = true;
    } else {
      throw new Refusal(400, 'the only file part is "image"');
    }
  }
  return { texts, hasImage };
}

function explain(error: unknown): never {
  if (error instanceof Refusal) throw error;
  const code = codeOf(error);
  if (code === 'FST_REQ_FILE_TOO_LARGE') throw tooLarge();
  throw new Refusal(
    400,
    code.endsWith('_LIMIT')
      ? 'too many parts: send image, homeTeam, awayTeam and date, once each'
      : 'the multipart body is malformed or incomplete',
  );
}
