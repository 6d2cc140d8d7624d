import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { onTestFinished } from 'vitest';
import { findFreePort } from './processes';

const DEFAULT_POSTGRES_PORT = 5432;

/** A TCP proxy to `databaseUrl`, which can stop forwarding without closing its connections. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets: Socket[] = [];
  let isPaused = false;

  function forwardData(source: Socket, target: Socket) {
    sockets.push(source);
    source.on('error', () => target.destroy());
    source.on('data', (chunk) => {
      if (!isPaused) target.write(chunk);
    });
  }

  const server = createServer((client) => {
    const upstream = connect(Number(port) || DEFAULT_POSTGRES_PORT, hostname);
    forwardData(client, upstream);
    forwardData(upstream, client);
  });
  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${await findFreePort()}`;
  await once(server.listen(Number(proxyUrl.port), proxyUrl.hostname), 'listening');
  onTestFinished(() => {
    for (const socket of sockets) socket.destroy();
    server.close();
  });
  return {
    url: proxyUrl.href,
    pauseForwarding() {
      isPaused = true;
    },
  };
}
