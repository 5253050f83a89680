import fc from 'fast-check';
import ipaddr from 'ipaddr.js';

import { getValue } from '../../__tests__/addressFixtures';
import { formatIpv4, parseIpv4 } from '../../address/ipv4';
import { formatSpecialRange } from '../../address/specialRanges';
import { calculateSubnet, classifyIpv4 } from '../calculateSubnet';

const parseAddress = (text: string) => getValue(parseIpv4(text));

describe('calculateSubnet', () => {
  it('gives every row for 192.168.10.77/26', () => {
    expect(calculateSubnet(parseAddress('192.168.10.77'), 26)).toEqual({
      cidr: '192.168.10.64/26',
      network: '192.168.10.64',
      broadcast: '192.168.10.127',
      firstHost: '192.168.10.65',
      lastHost: '192.168.10.126',
      usableHostCount: 62,
      mask: '255.255.255.192',
      wildcard: '0.0.0.63',
    });
  });

  it.each([
    ['10.0.0.0', 31, '10.0.0.0', '10.0.0.1', 2],
    ['192.0.2.7', 31, '192.0.2.6', '192.0.2.7', 2],
    ['255.255.255.255', 32, '255.255.255.255', '255.255.255.255', 1],
  ])('gives %s/%d no broadcast address', (text, length, firstHost, lastHost, usableHostCount) => {
    expect(calculateSubnet(parseAddress(text), length)).toMatchObject({
      broadcast: null,
      firstHost,
      lastHost,
      usableHostCount,
    });
  });

  it.each([
    [0, '0.0.0.0', '0.0.0.0', 4_294_967_294],
    [1, '128.0.0.0', '128.0.0.0', 2_147_483_646],
  ])('does not overflow for 255.255.255.255/%d', (length, network, mask, usableHostCount) => {
    expect(calculateSubnet(0xffffffff, length)).toMatchObject({
      network,
      mask,
      usableHostCount,
      lastHost: '255.255.255.254',
      broadcast: '255.255.255.255',
    });
  });

  it('gives the same network, broadcast and mask as ipaddr.js', () => {
    fc.assert(
      fc.property(fc.nat(0xffffffff), fc.nat(30), (address, length) => {
        const cidr = `${formatIpv4(address)}/${length}`;
        expect(calculateSubnet(address, length)).toMatchObject({
          network: ipaddr.IPv4.networkAddressFromCIDR(cidr).toString(),
          broadcast: ipaddr.IPv4.broadcastAddressFromCIDR(cidr).toString(),
          mask: ipaddr.IPv4.subnetMaskFromPrefixLength(length).toString(),
        });
      }),
      { numRuns: 1000 }
    );
  });
});

describe('classifyIpv4', () => {
  it.each([
    ['127.255.255.255', 'A'],
    ['128.0.0.0', 'B'],
    ['191.255.255.255', 'B'],
    ['192.168.10.77', 'C'],
    ['223.255.255.255', 'C'],
    ['224.0.0.0', 'D'],
    ['239.255.255.255', 'D'],
    ['240.0.0.0', 'E'],
  ])('puts %s in class %s', (text, expected) => {
    expect(classifyIpv4(parseAddress(text)).addressClass).toBe(expected);
  });

  it.each(['10.0.0.0', '172.16.0.0', '172.31.255.255', '192.168.10.77'])(
    'marks %s as private, with no other special range',
    text => {
      expect(classifyIpv4(parseAddress(text))).toMatchObject({
        isPrivate: true,
        specialRange: null,
      });
    }
  );

  it.each(['172.15.255.255', '172.32.0.1', '192.169.0.1', '100.64.0.1', '127.0.0.1'])(
    'does not mark %s as private',
    text => {
      expect(classifyIpv4(parseAddress(text)).isPrivate).toBe(false);
    }
  );

  it.each([
    ['100.127.255.255', 'Shared address space (CGNAT), RFC 6598'],
    ['127.0.0.1', 'Loopback, RFC 1122'],
    ['169.254.1.1', 'Link-local, RFC 3927'],
    ['192.0.0.7', 'Service continuity, RFC 7335'],
    ['192.0.0.8', 'IETF protocol assignments, RFC 6890'],
    ['203.0.113.9', 'Documentation, RFC 5737'],
    ['198.19.255.255', 'Benchmarking, RFC 2544'],
    ['224.0.0.5', 'Multicast, RFC 5771'],
    ['255.255.255.254', 'Reserved, RFC 1112'],
    ['255.255.255.255', 'Limited broadcast, RFC 919'],
    ['100.128.0.0', null],
  ])('gives %s the special range %j', (text, expected) => {
    const { specialRange } = classifyIpv4(parseAddress(text));
    expect(specialRange && formatSpecialRange(specialRange)).toBe(expected);
  });
});
