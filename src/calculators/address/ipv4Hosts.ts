import { ipv4 } from './ipv4';
import type { Prefix } from './prefix';

export interface HostRange {
  firstHost: number;
  lastHost: number;
  usableHostCount: number;
  broadcast: number | null;
}

/** RFC 3021: a /31, like a /32, has no network or broadcast address, so every address is usable. */
export function getHostRange({ network, length }: Prefix<number>): HostRange {
  const addressCount = ipv4.getBlockSize(length);
  const lastAddress = network + addressCount - 1;
  if (length >= 31) {
    return {
      firstHost: network,
      lastHost: lastAddress,
      usableHostCount: addressCount,
      broadcast: null,
    };
  }
  return {
    firstHost: network + 1,
    lastHost: lastAddress - 1,
    usableHostCount: addressCount - 2,
    broadcast: lastAddress,
  };
}
