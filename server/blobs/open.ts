import type { Settings } from '../settings';
import { diskStore } from './disk';
import { type BlobStore, withStoreErrors } from './store';

export const describeStore = ({ s3, dataDir }: Settings): string =>
  `Store: ${s3 ? `bucket ${s3.bucket} at ${s3.endpoint}` : dataDir}`;

export function openStore({ s3, dataDir }: Settings): BlobStore {
  if (!s3) return withStoreErrors(diskStore(dataDir));
  // Loading the S3 SDK is slow, and most installations never use it.
  const { s3Store } = require('./s3') as typeof import('./s3');
  return withStoreErrors(s3Store(s3));
}
