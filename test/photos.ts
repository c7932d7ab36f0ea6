import { crc32 } from 'node:zlib';

import { encode } from 'jpeg-js';
import { PNG } from 'pngjs';

type PhotoOptions = {
  /** As stored, before `orientation` turns it. */
  width?: number;
  height?: number;
  /** The top half; the bottom half is the colour of a court. */
  colour?: [red: number, green: number, blue: number];
  /** As EXIF writes it (`2024:11:03 19:05:12`), or as `2024-11-03T19:05:12`. */
  takenAt?: string;
  digitizedAt?: string;
  modifiedAt?: string;
  /** Such as `+09:00`. */
  offset?: string;
  location?: { lat: number; lon: number };
  /** EXIF orientation; 6 needs a quarter turn clockwise. */
  orientation?: number;
};

/** A real JPEG, with EXIF only if some is asked for. */
export function jpegPhoto(options: PhotoOptions = {}): Buffer {
  const jpeg = encode(pixels(options), 80).data;
  const exif = exifBlock(options);
  return exif
    ? withJpegSegment(
        jpeg,
        0xe1,
        Buffer.concat([Buffer.from('Exif\0\0'), exif]),
      )
    : jpeg;
}

/** A real PNG. Its EXIF comes after the pixels, where it is hardest to find. */
export function pngPhoto(options: PhotoOptions = {}): Buffer {
  const png = PNG.sync.write(pixels(options));
  const exif = exifBlock(options);
  if (!exif) {
    return png;
  }
  const body = Buffer.concat([Buffer.from('eXIf'), exif]);
  const chunk = Buffer.concat([u32(exif.length), body, u32(crc32(body))]);
  const endChunk = png.length - 12;
  return Buffer.concat([
    png.subarray(0, endChunk),
    chunk,
    png.subarray(endChunk),
  ]);
}

export function withJpegSegment(jpeg: Buffer, marker: number, body: Buffer) {
  const afterJfif = 4 + jpeg.readUInt16BE(4);
  return Buffer.concat([
    jpeg.subarray(0, afterJfif),
    Buffer.from([0xff, marker]),
    u16(body.length + 2),
    body,
    jpeg.subarray(afterJfif),
  ]);
}

function pixels({
  width = 64,
  height = 48,
  colour = [30, 40, 90],
}: PhotoOptions) {
  const data = Buffer.alloc(
    width * height * 4,
    Buffer.from([226, 172, 105, 255]),
  );
  data.fill(
    Buffer.from([...colour, 255]),
    0,
    width * Math.floor(height / 2) * 4,
  );
  return { width, height, data };
}

function bigEndian(value: number, length: number) {
  const bytes = Buffer.alloc(length);
  bytes.writeUIntBE(value, 0, length);
  return bytes;
}

const u16 = (value: number) => bigEndian(value, 2);
const u32 = (value: number) => bigEndian(value, 4);

type Entry = { tag: number; type: number; count: number; value: Buffer };

function text(tag: number, value?: string): Entry[] {
  return value === undefined
    ? []
    : [
        {
          tag,
          type: 2,
          count: value.length + 1,
          value: Buffer.from(`${value}\0`),
        },
      ];
}

function time(tag: number, value?: string): Entry[] {
  return text(tag, value?.replace(/^(\d+)-(\d+)-(\d+)T/, '$1:$2:$3 '));
}

function degrees(tag: number, value: number): Entry {
  const fractions = [Math.round(Math.abs(value) * 1e6), 1e6, 0, 1, 0, 1];
  return { tag, type: 5, count: 3, value: Buffer.concat(fractions.map(u32)) };
}

/** One TIFF directory that starts at byte `start`, followed by its longer values. */
function directory(entries: Entry[], start: number): Buffer {
  let next = start + 2 + entries.length * 12 + 4;
  const longValues: Buffer[] = [];
  const rows = entries.map(({ tag, type, count, value }) => {
    let field = Buffer.concat([value], 4);
    if (value.length > 4) {
      field = u32(next);
      next += value.length;
      longValues.push(value);
    }
    return Buffer.concat([u16(tag), u16(type), u32(count), field]);
  });
  return Buffer.concat([u16(entries.length), ...rows, u32(0), ...longValues]);
}

function exifBlock(options: PhotoOptions): Buffer | null {
  const { takenAt, digitizedAt, modifiedAt, offset, location, orientation } =
    options;
  if (!(takenAt ?? digitizedAt ?? modifiedAt ?? location ?? orientation)) {
    return null;
  }
  const HEADER_BYTES = 8;
  const main = (captureAt: number, gpsAt: number) =>
    directory(
      [
        { tag: 0x0112, type: 3, count: 1, value: u16(orientation ?? 1) },
        ...time(0x0132, modifiedAt),
        { tag: 0x8769, type: 4, count: 1, value: u32(captureAt) },
        { tag: 0x8825, type: 4, count: 1, value: u32(gpsAt) },
      ],
      HEADER_BYTES,
    );
  const captureStart = HEADER_BYTES + main(0, 0).length;
  const capture = directory(
    [
      ...time(0x9003, takenAt),
      ...time(0x9004, digitizedAt),
      ...text(0x9011, offset),
    ],
    captureStart,
  );
  const gpsStart = captureStart + capture.length;
  const gps = directory(
    location
      ? [
          ...text(1, location.lat < 0 ? 'S' : 'N'),
          degrees(2, location.lat),
          ...text(3, location.lon < 0 ? 'W' : 'E'),
          degrees(4, location.lon),
        ]
      : [],
    gpsStart,
  );
  return Buffer.concat([
    Buffer.from('MM\0*'),
    u32(HEADER_BYTES),
    main(captureStart, gpsStart),
    capture,
    gps,
  ]);
}
