import ipaddr from 'ipaddr.js';

const IPV6_GLOBAL_RANGE = ipaddr.parseCIDR('2000::/3');

/** Whether `address` is a public IP address: not private, loopback, link-local, multicast or reserved, in any notation. */
export function isPublicAddress(address: string): boolean {
  if (!ipaddr.isValid(address)) return false;
  // `process` turns an IPv4-mapped IPv6 address into the IPv4 address.
  const parsed = ipaddr.process(address);
  return (
    parsed.range() === 'unicast' &&
    (parsed.kind() === 'ipv4' || parsed.match(IPV6_GLOBAL_RANGE))
  );
}
