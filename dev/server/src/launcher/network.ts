import { once } from "node:events";
import { createServer, type AddressInfo } from "node:net";
import { networkInterfaces } from "node:os";
import { codeOf, LaunchError } from "./launch-error";

const VIRTUAL_INTERFACE = /^(docker|br-|bridge|veth|virbr|vmnet|vboxnet|utun|tun|tailscale)/i;

/** This machine's address for a phone on the same network. */
export function lanAddress(): string | undefined {
  return Object.entries(networkInterfaces())
    .filter(([name]) => !VIRTUAL_INTERFACE.test(name))
    .flatMap(([, addresses = []]) => addresses)
    .find(({ family, internal }) => family === "IPv4" && !internal)?.address;
}

/** Checks that the port of a setting is free. Port 0 gives any free one. */
export async function freePort(setting: string, port: number): Promise<number> {
  const probe = createServer();
  await once(probe.listen(port), "listening").catch((error: unknown) => {
    if (codeOf(error) !== "EADDRINUSE" && codeOf(error) !== "EACCES") throw error;
    throw new LaunchError(
      `Port ${port} is busy or reserved. Stop what uses it, or set ${setting} in .env to another port.`,
    );
  });
  const found = (probe.address() as AddressInfo).port;
  await once(probe.close(), "close");
  return found;
}
