import { expect, test } from 'vitest';
import { isPublicAddress } from './address-check.js';

test.each([
  '93.184.216.34',
  '172.32.0.1',
  '2606:4700::1111',
  '::ffff:93.184.216.34',
])('%s is public', address => {
  expect(isPublicAddress(address)).toBe(true);
});

test.each([
  ['loopback', ['127.0.0.1', '127.255.0.9', '::1', '2130706433', '0x7f.1']],
  [
    'private',
    ['10.1.2.3', '172.16.0.1', '192.168.1.1', '100.64.0.1', 'fd00::1'],
  ],
  ['link-local', ['169.254.10.20', 'fe80::1', 'fe80::1%eth0']],
  [
    'unspecified, multicast and reserved',
    ['0.0.0.0', '::', '224.0.0.1', '255.255.255.255', '240.0.0.1', 'ff02::1'],
  ],
  [
    'IPv4 in IPv6',
    [
      '::ffff:127.0.0.1',
      '::ffff:a00:1',
      '::7f00:1',
      '64:ff9b::a00:1',
      '2002:a00:1::',
    ],
  ],
  ['malformed', ['', 'example.com', '1.2.3.4.5']],
])('%s addresses are not public', (_kind, addresses) => {
  expect(addresses.filter(isPublicAddress)).toEqual([]);
});
