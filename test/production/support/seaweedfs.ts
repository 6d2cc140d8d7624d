import { S3 } from '@aws-sdk/client-s3';
import { randomBytes } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { onTestFinished, vi } from 'vitest';
import { createTemporaryDirectory, findFreePort, startProcess } from './processes';

const BUCKET = 'photos';

/** Starts `weed` from PATH on loopback, with one bucket that requires credentials. */
export async function startSeaweedFs() {
  const directory = await createTemporaryDirectory();
  const credentials = { accessKeyId: 'ponleu', secretAccessKey: randomBytes(16).toString('hex') };
  const identity = {
    name: 'ponleu',
    credentials: [{ accessKey: credentials.accessKeyId, secretKey: credentials.secretAccessKey }],
    actions: ['Admin'],
  };
  await writeFile(join(directory, 's3.json'), JSON.stringify({ identities: [identity] }));

  const flags: Record<string, string | number | boolean> = {
    dir: directory,
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    'master.telemetry': false,
    'master.peers': 'none',
    'master.volumeSizeLimitMB': 16,
    'volume.max': 32,
    'volume.minFreeSpace': '10MiB',
    'filer.localSocket': join(directory, 'filer.sock'),
    s3: true,
    's3.config': 's3.json',
    's3.localSocket': join(directory, 's3.sock'),
    's3.port.iceberg': 0,
  };
  for (const service of ['master', 'volume', 'filer', 's3']) {
    flags[`${service}.port`] = await findFreePort();
    flags[`${service}.port.grpc`] = await findFreePort();
  }
  const args = Object.entries(flags).map(([name, value]) => `-${name}=${value}`);
  await startProcess('weed', ['server', ...args], { cwd: directory }).waitForOutput(
    'Start Seaweed S3 API Server',
  );

  const endpoint = `http://127.0.0.1:${flags['s3.port']}`;
  const client = new S3({
    endpoint,
    credentials,
    region: 'us-east-1',
    defaultsMode: 'standard',
    forcePathStyle: true,
  });
  onTestFinished(() => client.destroy());
  await vi.waitFor(() => client.createBucket({ Bucket: BUCKET }), {
    timeout: 60_000,
    interval: 250,
  });
  return {
    settings: {
      PHOTO_STORE: 's3',
      S3_ENDPOINT: endpoint,
      S3_BUCKET: BUCKET,
      S3_ACCESS_KEY_ID: credentials.accessKeyId,
      S3_SECRET_ACCESS_KEY: credentials.secretAccessKey,
    },
    async readObjects() {
      const { Contents = [] } = await client.listObjectsV2({ Bucket: BUCKET });
      const objects = await Promise.all(
        Contents.map(({ Key }) => client.getObject({ Bucket: BUCKET, Key })),
      );
      return Promise.all(
        objects.map(async ({ Body }) => Buffer.from(await Body!.transformToByteArray())),
      );
    },
  };
}
