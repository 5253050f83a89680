import { ipv4 } from '../address/ipv4';
import { formatPrefix } from '../address/prefix';
import { calculateSubnet } from '../subnet/calculateSubnet';
import { formatTextTable } from '../textTable';
import type { Allocation, VlsmPlan } from './planVlsm';

const HEADER_ROW = ['Prefix', 'Name', 'Mask', 'Range', 'Hosts', 'Usable', 'Waste'];

export function describeAllocation({ prefix, hostCount }: Allocation) {
  const subnet = calculateSubnet(prefix.network, prefix.length);
  return { ...subnet, wasteCount: subnet.usableHostCount - hostCount };
}

/** A tab or line break would start a spreadsheet cell, where the name could be a formula. */
function flattenName(name: string): string {
  return name.replace(/\s+/g, ' ');
}

function buildAllocationRow(allocation: Allocation): string[] {
  const { cidr, mask, firstHost, lastHost, usableHostCount, wasteCount } =
    describeAllocation(allocation);
  const counts = [allocation.hostCount, usableHostCount, wasteCount].map(String);
  return [cidr, flattenName(allocation.name), mask, `${firstHost} - ${lastHost}`, ...counts];
}

/** Formats `plan` as space-aligned text. No line starts with a name. */
export function formatVlsmTable(plan: VlsmPlan, namesWithoutCount: readonly string[] = []): string {
  return formatTextTable([
    HEADER_ROW,
    ...plan.allocations.map(buildAllocationRow),
    ...plan.unplacedRequests.map(({ name, hostCount }, index) => [
      index === 0 ? 'Does not fit' : 'Not placed',
      flattenName(name),
      '',
      '',
      String(hostCount),
    ]),
    ...namesWithoutCount.map(name => ['No host count', flattenName(name)]),
    ...plan.freePrefixes.map(prefix => [formatPrefix(ipv4, prefix), '(free)']),
  ]);
}
