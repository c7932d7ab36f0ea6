import { z } from 'zod';

import {
  cardFieldsSchema,
  cardReplySchema,
  errorReplySchema,
  MUST_EXIST_HEADER,
  PAGE_PREFIX,
  SHARE_ID_HEADER,
  shareIdSchema,
} from '../contract/cards';
import { contentReplySchema } from '../contract/content';
import { healthReplySchema } from '../contract/health';
import { description, name, version } from '../package.json';
import { MAX_MEGAPIXELS, PREVIEW } from './cards/images';
import { MAX_IMAGE_MB } from './cards/upload';

/** `input` leaves objects open, as a later server may add fields. */
function schemaOf(schema: z.ZodType) {
  const { $schema, ...json } = z.toJSONSchema(schema, {
    io: 'input',
    override({ jsonSchema }) {
      // The name of a format says the same as its long pattern.
      if (jsonSchema.format) delete jsonSchema.pattern;
    },
  });
  return json;
}

const SCHEMAS = {
  Content: schemaOf(contentReplySchema),
  CardUpload: schemaOf(cardFieldsSchema.extend({ image: z.file() })),
  CardLink: schemaOf(cardReplySchema),
  Health: schemaOf(healthReplySchema),
  Error: schemaOf(errorReplySchema),
};

const refTo = (schema: keyof typeof SCHEMAS) => ({
  schema: { $ref: `#/components/schemas/${schema}` },
});

const json = (schema: keyof typeof SCHEMAS, meaning: string) => ({
  description: meaning,
  content: { 'application/json': refTo(schema) },
});

const parameter = (
  place: 'path' | 'query' | 'header',
  key: string,
  schema: z.ZodType,
  meaning: string,
) => ({
  name: key,
  in: place,
  required: place === 'path',
  description: meaning,
  schema: schemaOf(schema),
});

const WRITE_FAILURES = {
  429: json('Error', 'Too many requests. See Retry-After.'),
  503: json('Error', 'The store is unreachable.'),
  507: json('Error', 'The store is full.'),
};

const cardView = (operationId: string, summary: string, type: string) => ({
  get: {
    operationId,
    summary,
    parameters: [
      parameter('path', 'slug', z.string(), 'From the url of the upload.'),
    ],
    responses: {
      200: { description: summary, content: { [type]: {} } },
      404: { description: 'There never was such a card.' },
      410: { description: 'A page that says "card removed".' },
      503: { description: 'The store is unreachable.' },
    },
  },
});

export const openApiDocument = {
  openapi: '3.1.0',
  info: { title: name, description, version },
  paths: {
    '/content': {
      get: {
        operationId: 'getContent',
        summary: 'Teams, arenas and games, or what changed since a cursor',
        parameters: [
          parameter(
            'query',
            'since',
            contentReplySchema.shape.cursor,
            'The cursor of an earlier reply. Without it, or for a time that is not a known cursor, the reply is complete.',
          ),
        ],
        responses: {
          200: json('Content', 'Replace the cache if complete, else amend it.'),
          304: { description: 'The ETag in If-None-Match is current.' },
          400: json('Error', 'since is malformed.'),
          503: json('Error', 'No snapshot can be read.'),
        },
      },
    },
    '/cards': {
      post: {
        operationId: 'createCard',
        summary: 'Store a card and get its public link',
        parameters: [
          parameter(
            'header',
            SHARE_ID_HEADER,
            shareIdSchema,
            'A random secret of the sender. A repeat keeps the first card.',
          ),
        ],
        requestBody: {
          required: true,
          content: { 'multipart/form-data': refTo('CardUpload') },
        },
        responses: {
          201: json('CardLink', 'The card is durably stored.'),
          400: json('Error', 'A part is missing, invalid or damaged.'),
          410: json('Error', 'This shareId was revoked.'),
          413: json(
            'Error',
            `The image is over ${MAX_IMAGE_MB} MB or ${MAX_MEGAPIXELS} megapixels.`,
          ),
          415: json('Error', 'Not multipart, or not a JPEG or PNG image.'),
          ...WRITE_FAILURES,
        },
      },
    },
    '/cards/{shareId}': {
      delete: {
        operationId: 'revokeCard',
        summary: 'Revoke a card for good',
        parameters: [
          parameter('path', 'shareId', shareIdSchema, "The card's secret."),
          parameter(
            'header',
            MUST_EXIST_HEADER,
            z.literal('true'),
            'Send it for a card whose upload was confirmed, so that only the store that held the card answers 204.',
          ),
        ],
        responses: {
          204: { description: 'The card is gone, or was never stored.' },
          400: json('Error', 'The shareId is malformed.'),
          404: json(
            'Error',
            `With ${MUST_EXIST_HEADER}: this store has never held the card.`,
          ),
          ...WRITE_FAILURES,
          503: json(
            'Error',
            'The store is unreachable, or has never held any card.',
          ),
        },
      },
    },
    [`${PAGE_PREFIX}{slug}`]: cardView(
      'getCardPage',
      "The card's public page",
      'text/html',
    ),
    [`${PAGE_PREFIX}{slug}/card.jpg`]: cardView(
      'getCardImage',
      'The card',
      'image/jpeg',
    ),
    [`${PAGE_PREFIX}{slug}/preview.jpg`]: cardView(
      'getCardPreview',
      `The ${PREVIEW.width}×${PREVIEW.height} link preview`,
      'image/jpeg',
    ),
    '/health': {
      get: {
        operationId: 'getHealth',
        summary: 'Whether the store works, and which content is served',
        responses: {
          200: json('Health', 'The server is up, though perhaps degraded.'),
        },
      },
    },
  },
  components: { schemas: SCHEMAS },
};
