import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { clearTimeout, setTimeout } from 'node:timers';

/** An upload on a slow connection may take this long, if it is never idle for the idle timeout. */
const REQUEST_TIMEOUT_MS = 3_600_000;
const IDLE_TIMEOUT_MS = 120_000;
/** Longer than the 60 s for which load balancers commonly reuse a connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

type HttpServer = {
  port: number;
  /** Refuses new connections, and closes the open ones after their response or `timeoutMs`. */
  stop(timeoutMs: number): Promise<void>;
};

export async function startHttpServer(
  listener: RequestListener,
  address: { port: number; host?: string },
): Promise<HttpServer> {
  const server = createServer(
    { requestTimeout: REQUEST_TIMEOUT_MS, keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    listener,
  );
  server.setTimeout(IDLE_TIMEOUT_MS);
  // `close` ends only the connections that are idle at that moment.
  server.on('request', (_request, response) => {
    response.once('finish', () => {
      if (!server.listening) server.closeIdleConnections();
    });
  });
  await once(server.listen(address), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    async stop(timeoutMs) {
      const timer = setTimeout(() => server.closeAllConnections(), timeoutMs);
      await once(server.close(), 'close');
      clearTimeout(timer);
    },
  };
}
