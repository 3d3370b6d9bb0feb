import { once } from 'node:events';
import { connect, createServer } from 'node:net';

const POSTGRES_DEFAULT_PORT = 5432;

/** Starts a loopback proxy to `targetUrl`. While paused, it keeps sockets open and forwards nothing. */
export async function startTcpProxy(targetUrl) {
  const { hostname, port } = new URL(targetUrl);
  const sockets = [];
  let isPaused = false;

  function forwardData(source, destination) {
    sockets.push(source);
    source.on('data', chunk => destination.write(chunk));
    source.on('end', () => destination.end());
    source.on('error', () => destination.destroy());
    if (isPaused) {
      source.pause();
    }
  }

  const server = createServer(clientSocket => {
    const targetSocket = connect(Number(port) || POSTGRES_DEFAULT_PORT, hostname);
    forwardData(clientSocket, targetSocket);
    forwardData(targetSocket, clientSocket);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = new URL(targetUrl);
  url.host = `127.0.0.1:${server.address().port}`;

  return {
    url,
    pauseTraffic() {
      isPaused = true;
      sockets.forEach(socket => socket.pause());
    },
    resumeTraffic() {
      isPaused = false;
      sockets.forEach(socket => socket.resume());
    },
    close() {
      server.close();
      sockets.forEach(socket => socket.destroy());
    },
  };
}
