import { connect, createServer } from 'node:net';
import { listenOnLoopback } from '../../dev/launcher/network';

const API_REQUEST_PATTERN = /^[A-Z]+ \/api\//;

/**
 * Relays one device's connections to the preview. While offline it resets API requests and
 * WebSockets but still serves the app's files, which a phone has installed.
 */
export async function startDeviceLink(previewPort: number) {
  const sockets = new Set<ReturnType<typeof connect>>();
  let isOnline = true;

  const server = createServer({ noDelay: true }, socket => {
    const upstream = connect({
      port: previewPort,
      host: '127.0.0.1',
      noDelay: true,
    });
    const closeBoth = () => {
      socket.destroy();
      upstream.destroy();
      sockets.delete(socket);
    };
    sockets.add(socket);
    socket.on('error', closeBoth).on('close', closeBoth);
    upstream.on('error', closeBoth).pipe(socket);
    socket.on('data', chunk => {
      if (
        !isOnline &&
        API_REQUEST_PATTERN.test(chunk.toString('latin1', 0, 20))
      ) {
        closeBoth();
      } else {
        upstream.write(chunk);
      }
    });
  });
  const resetConnections = () => sockets.forEach(socket => socket.destroy());

  return {
    url: `http://127.0.0.1:${await listenOnLoopback(server)}`,
    setOnline(value: boolean) {
      isOnline = value;
      if (!isOnline) {
        resetConnections();
      }
    },
    stop() {
      server.close();
      resetConnections();
    },
  };
}
