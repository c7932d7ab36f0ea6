import { existsSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

import { InputError } from './errors';

const PROJECT_ROOT = path.join(__dirname, '..');

export const LOCAL_CONTENT = 'local-content';

export type S3Settings = {
  endpoint: string;
  bucket: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
};

export type Settings = {
  port: number;
  host: string;
  /** Without a trailing slash. Null to use the bound address. */
  publicUrl: string | null;
  dataDir: string;
  contentDirs: string[];
  webDir: string;
  /** For each address. */
  uploadsPerMinute: number;
  uploadsPerDay: number;
  /** Where viewers report a card: an email address or a page. */
  contact: string | null;
  /** Where the league's results are followed, if anywhere. */
  resultsUrl: string | null;
  /** Between checks for results on a game day. */
  resultsPollSeconds: number;
  /** How many proxies stand in front of the server. */
  proxyHops: number;
  s3: S3Settings | null;
};

const wholeNumber = (min: number, max: number) => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(error).int(error).min(min, error).max(max, error);
};

const ADDRESS_RULE =
  'must be an http or https address with no password, query or fragment';
const address = z
  .url({ protocol: /^https?$/, error: ADDRESS_RULE })
  .regex(/^[^?#@]*$/, ADDRESS_RULE)
  .transform(url => new URL(url).href.replace(/\/+$/, ''));

const CONTACT_RULE = 'must be an email address, or an http or https address';

/** Enough for the crowd behind one arena's Wi-Fi address. */
const UPLOADS_PER_MINUTE = 600;
const BUSY_MINUTES_PER_DAY = 5;

const environmentSchema = z.object({
  PORT: wholeNumber(0, 65_535).default(8787),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: address.optional(),
  DATA_DIR: z.string().default('.data'),
  CONTENT_DIRS: z.string().optional(),
  UPLOADS_PER_MINUTE: wholeNumber(1, 1_000_000).default(UPLOADS_PER_MINUTE),
  UPLOADS_PER_DAY: wholeNumber(1, 1_000_000_000).optional(),
  OPERATOR_CONTACT: z
    .union(
      [
        z.email(CONTACT_RULE),
        z.url({ protocol: /^https?$/, error: CONTACT_RULE }),
      ],
      CONTACT_RULE,
    )
    .optional(),
  RESULTS_URL: address.optional(),
  RESULTS_POLL_SECONDS: wholeNumber(1, 3_600).default(120),
  TRUST_PROXY: z
    .union(
      [wholeNumber(0, 10), z.stringbool().transform(Number)],
      'must be on, off or the number of proxies in front of the server',
    )
    .default(0),
});

const s3Value = z.string('must be set together with the other S3_ settings');
const s3Schema = z
  .object({
    S3_ENDPOINT: s3Value.pipe(address),
    S3_BUCKET: s3Value,
    S3_REGION: z.string().default('us-east-1'),
    S3_ACCESS_KEY_ID: s3Value,
    S3_SECRET_ACCESS_KEY: s3Value,
  })
  .transform((values): S3Settings => ({
    endpoint: values.S3_ENDPOINT,
    bucket: values.S3_BUCKET,
    region: values.S3_REGION,
    accessKeyId: values.S3_ACCESS_KEY_ID,
    secretAccessKey: values.S3_SECRET_ACCESS_KEY,
  }));

type Environment = Record<string, string | undefined>;

export function readSettings(environment: Environment): Settings {
  const given: Environment = Object.fromEntries(
    Object.entries(environment)
      .map(([name, value]) => [name, value?.trim()])
      .filter(([, value]) => value),
  );
  const values = parse(environmentSchema, given);
  if (values.TRUST_PROXY > 0 && !values.PUBLIC_URL) {
    throw new InputError(
      "PUBLIC_URL must be set with TRUST_PROXY, to the proxy's public address: every card link starts with it",
    );
  }
  const usesS3 = Object.keys(s3Schema.in.shape).some(name => name in given);
  const contentDirs =
    values.CONTENT_DIRS?.split(',').flatMap(folder => folder.trim() || []) ??
    defaultContentDirs();
  return {
    port: values.PORT,
    host: values.HOST,
    publicUrl: values.PUBLIC_URL ?? null,
    dataDir: path.resolve(values.DATA_DIR),
    contentDirs: contentDirs.map(folder => path.resolve(folder)),
    webDir: path.join(PROJECT_ROOT, 'dist/web'),
    uploadsPerMinute: values.UPLOADS_PER_MINUTE,
    uploadsPerDay:
      values.UPLOADS_PER_DAY ??
      BUSY_MINUTES_PER_DAY *
        Math.max(values.UPLOADS_PER_MINUTE, UPLOADS_PER_MINUTE),
    contact: values.OPERATOR_CONTACT ?? null,
    resultsUrl: values.RESULTS_URL ?? null,
    resultsPollSeconds: values.RESULTS_POLL_SECONDS,
    proxyHops: values.TRUST_PROXY,
    s3: usesS3 ? parse(s3Schema, given) : null,
  };
}

function parse<T>(schema: z.ZodType<T>, given: Environment): T {
  const result = schema.safeParse(given);
  if (result.success) return result.data;
  const lines = result.error.issues.map(
    issue => `${issue.path.join('')} ${issue.message}`,
  );
  throw new InputError([...new Set(lines)].join('\n'));
}

function defaultContentDirs(): string[] {
  const optional = [
    path.join(PROJECT_ROOT, '../shared/league-results'),
    LOCAL_CONTENT,
  ];
  return [path.join(PROJECT_ROOT, 'content'), ...optional.filter(existsSync)];
}
