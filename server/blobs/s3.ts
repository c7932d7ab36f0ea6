import {
  DeleteObjectCommand,
  GetObjectCommand,
  ListObjectsV2Command,
  PutObjectCommand,
  S3Client,
} from '@aws-sdk/client-s3';

import { codeOf } from '../errors';
import type { S3Settings } from '../settings';
import type { BlobStore } from './store';

/** With its retries. The app gives up after 15 s and should hear the cause first. */
const DEADLINE_MS = 10_000;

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
    async get(Key) {
      try {
        const command = new GetObjectCommand({ Bucket, Key });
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
        await client.send(new PutObjectCommand(input), deadline());
        return true;
      } catch (error) {
        if (codeOf(error) === 'PreconditionFailed') return false;
        throw error;
      }
    },

    async remove(Key) {
      await client.send(new DeleteObjectCommand({ Bucket, Key }), deadline());
    },

    async list(folder) {
      const command = new ListObjectsV2Command({
        Bucket,
        Prefix: `${folder}/`,
      });
      const { Contents = [] } = await client.send(command, deadline());
      return Contents.flatMap(({ Key }) => Key ?? []).sort();
    },
  };
}
