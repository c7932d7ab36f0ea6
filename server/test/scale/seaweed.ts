import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import net from 'node:net';

import { CreateBucketCommand } from '@aws-sdk/client-s3';

import { s3Client, s3Store } from '../../blobs/s3';
import { folderOf, until } from '../helpers';
import { launch } from '../processes';

async function freePorts(count: number) {
  const holders = Array.from({ length: count }, () =>
    net.createServer().listen(0, '127.0.0.1'),
  );
  await Promise.all(holders.map(holder => once(holder, 'listening')));
  const ports = holders.map(holder => holder.address().port);
  await Promise.all(holders.map(holder => once(holder.close(), 'close')));
  return ports;
}

/** A real SeaweedFS with one bucket, on loopback only and with telemetry off. */
export async function startSeaweed() {
  const portNames = ['s3', 'master', 'volume', 'filer'].flatMap(part => [
    `${part}.port`,
    `${part}.port.grpc`,
  ]);
  const ports = await freePorts(portNames.length);
  const settings = {
    endpoint: `http://127.0.0.1:${ports[0]}`,
    region: 'us-east-1',
    bucket: 'logbook',
    accessKeyId: 'test',
    secretAccessKey: randomUUID(),
  };
  const identity = {
    name: 'test',
    credentials: [
      { accessKey: settings.accessKeyId, secretKey: settings.secretAccessKey },
    ],
    actions: ['Admin', 'Read', 'Write', 'List'],
  };
  const folder = folderOf({
    's3.json': JSON.stringify({ identities: [identity] }),
  });
  const flags = {
    ...Object.fromEntries(portNames.map((name, at) => [name, ports[at]])),
    dir: folder,
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    'master.telemetry': false,
    'master.volumeSizeLimitMB': 64,
    'volume.max': 32,
    'volume.minFreeSpace': '50MiB',
    'filer.localSocket': `${folder}/filer.sock`,
    s3: true,
    's3.config': `${folder}/s3.json`,
    's3.localSocket': `${folder}/s3.sock`,
    's3.port.iceberg': 0,
  };
  const args = Object.entries(flags).map(
    ([name, value]) => `-${name}=${value}`,
  );
  const weed = launch(process.env.WEED, ['server', ...args], {}, folder);

  const succeeds = step => () => {
    if (weed.child.exitCode !== null) throw new Error(weed.output());
    return step().then(
      () => true,
      () => false,
    );
  };
  const bucket = new CreateBucketCommand({ Bucket: settings.bucket });
  await until(
    succeeds(() => s3Client(settings).send(bucket)),
    80_000,
  );
  // A new cluster takes one write at once, then none for 15 s while it adds volumes.
  const write = () =>
    s3Store(settings).create(randomUUID(), Buffer.alloc(1_000));
  await until(
    succeeds(() => write().then(write)),
    80_000,
  );
  return { settings, weed };
}
