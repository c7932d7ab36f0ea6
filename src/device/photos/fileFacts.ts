import { readTempFile } from '@/device/files/tempFiles';
import {
  hasOriginalTime,
  readPhotoFacts,
  type PhotoFacts,
} from '@/rules/records/photoFacts';

/** A JPEG has its metadata at the start. A HEIC or PNG usually does, but may have it anywhere. */
const HEAD_BYTES = 256 * 1024;
const MAX_SEARCHED_BYTES = 32 * 1024 * 1024;

/** When and where the photo in a temporary file was taken. */
export async function readFileFacts(uri: string): Promise<PhotoFacts> {
  const head = await readTempFile(uri, 0, HEAD_BYTES);
  const isJpeg = head[0] === 0xff && head[1] === 0xd8;
  const isEnough = isJpeg || head.length < HEAD_BYTES || hasOriginalTime(head);
  return readPhotoFacts(
    isEnough ? head : await readTempFile(uri, 0, MAX_SEARCHED_BYTES),
  );
}
