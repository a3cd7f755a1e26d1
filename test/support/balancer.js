import { once } from 'node:events';
import { createServer, request as forward } from 'node:http';
import { pipeline } from 'node:stream';

/** Hands each request to the next of some loopback ports. If that server is down, the caller's connection is cut. */
export async function startBalancer(ownPort, ports) {
  const requests = [];
  const server = createServer((request, response) => {
    const { method, url: path, headers } = request;
    const port = ports[requests.length % ports.length];
    requests.push({ port, path });
    const outgoing = forward({ host: '127.0.0.1', port, method, path, headers, agent: false }, (reply) => {
      pipeline(reply, response.writeHead(reply.statusCode, reply.headers), () => {});
    });
    outgoing.on('error', () => response.destroy());
    request.on('error', () => outgoing.destroy()).pipe(outgoing);
  });
  // It passes on the portal's Keep-Alive header, so it must not close an idle connection sooner.
  server.keepAliveTimeout = 0;
  await once(server.listen(ownPort, '127.0.0.1'), 'listening');
  return {
    requests,
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}
