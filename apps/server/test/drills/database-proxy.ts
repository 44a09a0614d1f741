import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

/** PostgreSQL's CommandComplete message for a commit. */
const COMMITTED = Buffer.from('C\0\0\0\x0bCOMMIT\0');

/** The network between the servers and PostgreSQL, on loopback. */
export async function startProxy(databaseUrl: string) {
  const links = new Set<[Socket, Socket]>();
  const sockets = new Set<Socket>();
  const proxy = {
    url: '',
    /** Where new connections go, as a moved address or a changed name would send them. */
    target: databaseUrl,
    /** Asked at each commit. When it says yes, the connection is cut in place of the answer. */
    dropsCommit: (): boolean => false,
    /** Every open connection stops carrying bytes and is never closed, as when a machine loses power. */
    goSilent: (): void => links.clear(),
    stop(): void {
      server.close();
      for (const socket of sockets) socket.destroy();
    },
  };

  const server = createServer({ noDelay: true, allowHalfOpen: true }, (client) => {
    const database = connect({ port: Number(new URL(proxy.target).port), host: '127.0.0.1', noDelay: true });
    const link: [Socket, Socket] = [client, database];
    function cut(): void {
      if (links.delete(link)) for (const socket of link) socket.destroySoon();
    }
    links.add(link);
    for (const socket of link) sockets.add(socket.on('error', cut).on('end', cut));
    client.on('data', (bytes) => links.has(link) && database.write(bytes));
    database.on('data', (bytes: Buffer) => {
      if (bytes.includes(COMMITTED) && proxy.dropsCommit()) cut();
      if (links.has(link)) client.write(bytes);
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  proxy.url = `postgres://app@127.0.0.1:${(server.address() as AddressInfo).port}/postgres`;
  return proxy;
}
