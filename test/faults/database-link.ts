import { once } from "node:events";
import { connect, createServer, type AddressInfo, type Socket } from "node:net";
import { LOOPBACK } from "@sustento/dev-server/loopback";

/** `reset` drops every connection; `silent` keeps them open and loses whatever is sent. */
export type LinkState = "sound" | "reset" | "silent";

/** A TCP proxy between the API processes and PostgreSQL. */
export async function startDatabaseLink(databaseUrl: string) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  const lostBytes = new Set<Socket>();
  let state: LinkState = "sound";

  function forward(from: Socket, to: Socket) {
    sockets.add(from.setNoDelay());
    from.on("data", (bytes) => (state === "silent" ? lostBytes.add(from) : to.write(bytes)));
    from.on("error", () => to.destroy());
    from.on("close", () => {
      sockets.delete(from);
      to.end();
    });
  }

  const server = createServer((api) => {
    if (state === "reset") return api.destroy();
    const database = connect(Number(port || 5432), hostname);
    forward(api, database);
    forward(database, api);
  });
  await once(server.listen(0, LOOPBACK), "listening");
  const url = new URL(databaseUrl);
  url.host = `${LOOPBACK}:${(server.address() as AddressInfo).port}`;

  function set(next: LinkState) {
    state = next;
    for (const socket of next === "reset" ? sockets : lostBytes) socket.destroy();
    lostBytes.clear();
  }

  return {
    url: url.href,
    set,
    stop() {
      set("reset");
      server.close();
    },
  };
}
