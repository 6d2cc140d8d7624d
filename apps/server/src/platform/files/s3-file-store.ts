import type { S3 } from '@aws-sdk/client-s3';
import type { FileStore } from '../services';

const REQUEST_TIMEOUT_MS = 15_000;

export interface S3Options {
  endpoint: string;
  region: string;
  bucket: string;
  accessKeyId: string;
  secretAccessKey: string;
}

function createRequestOptions(): { abortSignal: AbortSignal } {
  return { abortSignal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) };
}

/** Loads the SDK on demand: it takes 20 MB, which a process with a directory store can spare. */
async function createClient(options: S3Options): Promise<S3> {
  const { S3 } = await import('@aws-sdk/client-s3');
  const { endpoint, region, accessKeyId, secretAccessKey } = options;
  // With all of these given, the SDK asks neither AWS nor an instance metadata service for them.
  return new S3({
    endpoint,
    region,
    credentials: { accessKeyId, secretAccessKey },
    defaultsMode: 'standard',
    forcePathStyle: true,
    // Not every S3-compatible store accepts the checksum headers that the SDK adds by default.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
  });
}

export function createS3FileStore(options: S3Options): FileStore {
  const { bucket } = options;
  const pendingClient = createClient(options);
  return {
    async writeFile(path, content) {
      const client = await pendingClient;
      await client.putObject({ Bucket: bucket, Key: path, Body: content }, createRequestOptions());
    },
    async readFile(path) {
      const client = await pendingClient;
      try {
        const reply = await client.getObject({ Bucket: bucket, Key: path }, createRequestOptions());
        return reply.Body ? Buffer.from(await reply.Body.transformToByteArray()) : null;
      } catch (error) {
        if (error instanceof Error && error.name === 'NoSuchKey') return null;
        throw error;
      }
    },
    async deleteFile(path) {
      const client = await pendingClient;
      await client.deleteObject({ Bucket: bucket, Key: path }, createRequestOptions());
    },
  };
}
