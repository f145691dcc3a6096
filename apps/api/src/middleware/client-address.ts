import ipaddr from "ipaddr.js";

/** Some proxies write `1.2.3.4:567` or `[::1]:567`. */
const WITH_PORT = /^(?:\[([^\]]+)\]|([\d.]+))(?::\d+)?$/;

function networkOf(written: string | undefined): string | undefined {
  const text = written?.trim().replace(WITH_PORT, "$1$2");
  if (!text || !ipaddr.isValid(text)) return undefined;
  const address = ipaddr.process(text);
  // One subscriber holds a whole /64, and could use a new address for each request.
  return address instanceof ipaddr.IPv6
    ? `${new ipaddr.IPv6([...address.parts.slice(0, 4), 0, 0, 0, 0]).toString()}/64`
    : address.toString();
}

/**
 * Whom rate limits count. Each proxy of ours appends its caller to X-Forwarded-For, so only the
 * last `trustedHops` entries can be believed: the client wrote the rest.
 */
export function clientAddress(
  peer: string | undefined,
  forwardedFor: string | undefined,
  trustedHops: number,
): string {
  const forwarded = trustedHops > 0 ? forwardedFor?.split(",").slice(-trustedHops)[0] : undefined;
  return networkOf(forwarded) ?? networkOf(peer) ?? "unknown";
}
