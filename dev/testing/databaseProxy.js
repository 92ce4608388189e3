import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { Client } from 'pg';

/** Forwards a loopback port to the database at `databaseUrl`, so that a test can simulate an outage. */
export async function startDatabaseProxy(databaseUrl) {
  const { host, port } = new Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set();
  let isReachable = true;

  const server = createServer((socket) => {
    if (!isReachable) return socket.destroy();
    sockets.add(socket);
    return pipeline(socket, connect(target), socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${server.address().port}`;
  url.searchParams.delete('host');
  return {
    url: url.href,
    setReachable(value) {
      isReachable = value;
      if (!isReachable) sockets.forEach((socket) => socket.destroy());
    },
    close: () => server.close(),
  };
}
