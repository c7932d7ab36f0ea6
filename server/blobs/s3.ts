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
const DEADLINE_MS = 5_000;

export function s3Store(settings: S3Settings): BlobStore {
  const { endpoint, region, bucket: Bucket } = settings;
  const { accessKeyId, secretAccessKey } = settings;
  // Each is given so that the SDK never consults a profile or instance metadata.
  const client = new S3Client({
    endpoint,
    region,
    credentials: { accessKeyId, secretAccessKey },
    defaultsMode: 'standard',
    forcePathStyle: true,
    // Many compatible stores reject the checksum trailers that are sent by default.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
  });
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
