import { type Assembly, startServer } from './start-server.ts';

/** Serves until SIGTERM or SIGINT, then finishes the requests in flight. */
export async function runServer(assembly: Assembly, banner?: (url: string) => string): Promise<void> {
  const stopAsked = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  const server = await startServer(assembly);
  console.log(`${banner?.(server.url) ?? ''}\nReady at ${server.url}`);
  await stopAsked;
  await server.stop();
}
