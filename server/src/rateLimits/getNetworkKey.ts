import ipaddr from 'ipaddr.js';

/** Returns an IPv4 address, or the /64 of an IPv6 address, because one subscriber holds a whole /64. */
export function getNetworkKey(ipAddress: string): string {
  const address = ipaddr.process(ipAddress);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}
