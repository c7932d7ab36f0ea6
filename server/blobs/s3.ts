import {
  DeleteObjectCommand,
  GetObjectCommand,
  paginateListObjectsV2,
  PutObjectCommand,
  S3Client,
} from '@aws-sdk/client-s3';
import { retry } from 'es-toolkit';

import { codeOf } from '../errors';
import type { S3Settings } from '../settings';
import type { BlobStore } from './store';

/** With its retries. The app gives up after 15 s and should hear the cause first. */
const DEADLINE_MS = 10_000;

/** S3's answer when a write or delete of the same key overlaps a conditional write. The SDK does not retry it. */
const ON_CONFLICT = {
  retries: 5,
  delay: (attempt: number) => 50 * 2 ** attempt * (1 + Math.random()),
  shouldRetry: (error: unknown) =>
    codeOf(error) === 'ConditionalRequestConflict',
};

/** Everything is given, so that the SDK never looks for credentials in a profile or instance metadata. */
export const s3Client = ({
  endpoint,
  region,
  accessKeyId,
  secretAccessKey,
}: S3Settings) =>
  new S3Client({
    endpoint,
    region,
    credentials: { accessKeyId, secretAccessKey },
    defaultsMode: 'standard',
    forcePathStyle: true,
    // Many compatible stores reject the checksum trailers that are sent by default.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
  });

export function s3Store(settings: S3Settings): BlobStore {
  const client = s3Client(settings);
  const Bucket = settings.bucket;
  const deadline = () => ({ abortSignal: AbortSignal.timeout(DEADLINE_MS) });

  return {
    async get(Key, maxBytes) {
      try {
        const Range = maxBytes ? `bytes=0-${maxBytes - 1}` : undefined;
        const command = new GetObjectCommand({ Bucket, Key, Range });
        const { Body } = await client.send(command, deadline());
        return Buffer.from((await Body?.transformToByteArray()) ?? []);
      } catch (error) {
        if (codeOf(error) === 'NoSuchKey') return null;
        throw error;
      }
    },

    async create(Key, Body) {
      try {
        const input = { Bucket, Key, Body, IfNoneMatch: '*' };
        const options = deadline();
        await retry(
          () => client.send(new PutObjectCommand(input), options),
          ON_CONFLICT,
        );
        return true;
      } catch (error) {
        if (codeOf(error) === 'PreconditionFailed') return false;
        throw error;
      }
    },

    async remove(Key) {
      await client.send(new DeleteObjectCommand({ Bucket, Key }), deadline());
    },

    async list(folder, limit) {
      const keys: string[] = [];
      const pages = paginateListObjectsV2(
        { client, pageSize: limit },
        { Bucket, Prefix: `${folder}/` },
        deadline(),
      );
      for await (const { Contents = [] } of pages) {
        keys.push(...Contents.flatMap(({ Key }) => Key ?? []));
        if (limit && keys.length >= limit) break;
      }
      return keys.sort().slice(0, limit);
    },
  };
}
