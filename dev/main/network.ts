import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { SetupError } from '../setup-error';

/** The port in the environment variable `name`, once it is known to be free on `host`. */
export async function readFreePort(
  name: string,
  defaultPort: number,
  host: string,
): Promise<number> {
  const port = Number(process.env[name] || defaultPort);
  if (!Number.isInteger(port) || port < 1 || port > 65_535)
    throw new SetupError(`${name} must be a port number, not "${process.env[name]}".`);
  const server = createServer().listen(port, host);
  await once(server, 'listening').catch((cause: unknown) => {
    throw new SetupError(
      `Port ${port} is in use. Stop the program that has it, or set ${name} to another port.`,
      { cause },
    );
  });
  await once(server.close(), 'close');
  return port;
}

export function findLanAddress(): string {
  const external = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal);
  if (!external) throw new SetupError('--lan needs a network interface with an IPv4 address.');
  return external.address;
}
