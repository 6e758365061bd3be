import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import pg from 'pg';
import { onTestFinished } from 'vitest';

/** A loopback TCP proxy with which a test takes PostgreSQL away from one server only. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port } = new pg.Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets: Socket[] = [];
  let isAvailable = true;

  const proxy = createServer((socket) => {
    if (!isAvailable) return socket.destroy();
    sockets.push(socket);
    pipeline(socket, connect(target), socket, () => socket.destroy());
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void proxy.close());

  const url = new URL(databaseUrl);
  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', String((proxy.address() as AddressInfo).port));
  return {
    url: url.href,
    startOutage() {
      isAvailable = false;
      for (const socket of sockets.splice(0)) socket.destroy();
    },
    endOutage() {
      isAvailable = true;
    },
  };
}
