import ipaddr from 'ipaddr.js';

/** Whom a public route's limit counts. One IPv6 subscriber holds a whole /64, and can use any address in it. */
export function networkOf(address = ''): string {
  if (!ipaddr.isValid(address)) return address;
  const parsed = ipaddr.process(address);
  return parsed.kind() === 'ipv4' ? parsed.toString() : parsed.toByteArray().slice(0, 8).join();
}
