import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

interface RecordedRequest {
  query: URLSearchParams;
  body: string;
}

/** A loopback server that records each request, awaits `onRequest` and answers 202. */
export async function startHttpRecorder(
  onRequest?: (request: RecordedRequest) => Promise<unknown>,
) {
  const requests: RecordedRequest[] = [];
  const server = createServer(async (message, response) => {
    const request = {
      query: new URLSearchParams(message.url?.split('?')[1]),
      body: await text(message),
    };
    requests.push(request);
    await onRequest?.(request);
    response.writeHead(202).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.close();
    server.closeAllConnections();
  });
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, requests };
}
