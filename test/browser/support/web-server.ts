import proxy from '@fastify/http-proxy';
import serveStatic from '@fastify/static';
import Fastify from 'fastify';
import { fileURLToPath } from 'node:url';

export const WEB_BUILD_DIRECTORY = fileURLToPath(
  new URL('../../../dev/mobile/dist', import.meta.url),
);
export const API_PREFIX = '/api';

/**
 * Serves the app and one test's API from one origin. The app is the web build, or the running Expo
 * server at APP_URL.
 */
export async function startWebServer(apiUrl: string) {
  const app = Fastify({ forceCloseConnections: true });
  await app.register(proxy, { upstream: apiUrl, prefix: API_PREFIX });
  if (process.env.APP_URL) {
    await app.register(proxy, { upstream: process.env.APP_URL });
  } else {
    await app.register(serveStatic, { root: WEB_BUILD_DIRECTORY });
    app.setNotFoundHandler((_request, reply) => reply.sendFile('index.html'));
  }
  return { url: await app.listen({ host: '127.0.0.1', port: 0 }), close: () => app.close() };
}
