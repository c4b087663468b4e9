import {once} from 'node:events';
import type {AddressInfo, Socket} from 'node:net';
import {connect, createServer} from 'node:net';

/** A TCP relay to the service at `target`, which a test can cut, as a failing network would. */
export async function startRelay(target: string, defaultPort = 0) {
  const url = new URL(target);
  const [host, port] = [url.hostname, Number(url.port || defaultPort)];
  const sockets = new Set<Socket>();
  let byteCount = 0;
  let down = false;
  let trigger: string | null = null;

  const cut = () => {
    down = true;
    trigger = null;
    sockets.forEach(socket => socket.destroy());
  };
  const server = createServer(near => {
    if (down) {
      near.destroy();
      return;
    }
    const far = connect(port, host);
    for (const [from, to] of [
      [near, far],
      [far, near],
    ] as const) {
      sockets.add(from.setNoDelay());
      from.on('data', bytes =>
        trigger && bytes.includes(trigger) ? cut() : to.write(bytes),
      );
      from.on('data', bytes => (byteCount += bytes.length));
      from.on('error', () => to.destroy());
      from.on('close', () => to.end());
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;

  return {
    url: url.href,
    cut,
    /** Cuts when these words next pass, before they arrive. */
    cutAt(words: string) {
      trigger = words;
    },
    /** Returns the bytes relayed in both directions since the previous call. */
    takeByteCount() {
      const relayedCount = byteCount;
      byteCount = 0;
      return relayedCount;
    },
    mend() {
      down = false;
    },
    close() {
      cut();
      server.close();
    },
  };
}
