import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import pg from 'pg';

/** A loopback TCP proxy that simulates an outage of PostgreSQL. The caller must call `close`. */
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
    close: () => void proxy.close(),
  };
}
