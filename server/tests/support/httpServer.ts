import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { TestContext } from 'node:test';

/** Serves handleRequest on a free loopback port until the test ends. */
export async function startHttpServer(context: TestContext, handleRequest: RequestListener) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');

  function stop() {
    server.closeAllConnections();
    return new Promise((resolve) => server.close(resolve));
  }
  context.after(stop);
  return { url: `http://127.0.0.1:${server.address().port}`, stop };
}
