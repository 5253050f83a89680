import { describeStates } from '@test/accessibility/describeStates';
import { fillHostCounts } from '@test/calculators';
import { fillFields, selectTab } from '@test/interactions';
import { getButton, getButtonByLabelStart, getCheckbox, getRadio } from '@test/queries';
import { screen } from '@testing-library/react-native';

import { TUNNEL_PROFILES } from '@/content/tunnelProfileCatalog';

const SUPERNET_LINES = [
  '! branches',
  ...[0, 2, 4, 6, 8, 200].map(octet => `10.0.${octet}.9/24`),
  ...[301, 302, 303, 304].map(octet => `10.0.${octet}.0/24`),
];

/** Audits the calculator in its initial state, then runs `auditStates` with the app. */
function createScenario(title, auditStates) {
  return async ({ launchApp, audit }) => {
    const app = await launchApp();
    await app.user.press(getButtonByLabelStart(title));
    audit();
    const auditInput = async textsByLabel => {
      await fillFields(app.user, textsByLabel);
      audit();
    };
    await auditStates({ ...app, audit, auditInput });
  };
}

const expectDiagrams = count => expect(screen.getAllByRole('img')).toHaveLength(count);

describeStates({
  'the Calculators grid': async ({ launchApp, audit }) => {
    const { user } = await launchApp();
    await selectTab(user, 'Calculators');
    audit();
  },

  'IPv4 Subnet: empty, invalid and filled': createScenario(
    'IPv4 Subnet',
    async ({ auditInput }) => {
      await auditInput({ Address: '10.0.0.256', 'Prefix or mask': '0.0.0.255' });
      await auditInput({ Address: '192.0.2.7/31' });
      expectDiagrams(1);
    }
  ),

  'the success and error toasts': createScenario('MTU/MSS', async ({ user, clipboard, audit }) => {
    await user.press(getButton('Copy all results'));
    await screen.findByText('Copied');
    audit();
    clipboard.writes.isFailing = true;
    await user.press(getButton('Copy all results'));
    await screen.findByText('Copy failed');
    audit();
  }),

  'VLSM Splitter: empty, filled, overflowing and invalid': createScenario(
    'VLSM Splitter',
    async ({ user, auditInput }) => {
      await fillHostCounts(user, [30, 30, 30, 30, 30, 30]);
      await auditInput({ 'Parent prefix': '10.1.0.9/24' });
      expectDiagrams(1);
      await auditInput({ 'Parent prefix': '10.1.0.0/25' });
      await auditInput({ 'Subnet 1 hosts': '0' });
    }
  ),

  'Supernet: empty, too short, filled, with warnings and with IPv6': createScenario(
    'Supernet',
    async ({ user, auditInput }) => {
      await auditInput({ Prefixes: '10.0.0.0/24' });
      await auditInput({ Prefixes: SUPERNET_LINES.join('\n') });
      expectDiagrams(4);
      await user.press(getButton('Leave it out'));
      await user.press(getRadio('BGP'));
      await auditInput({ 'Route limit': '2' });
      await auditInput({ Prefixes: '2001:db8::/48\n2001:db8:1::/48' });
    }
  ),

  'each full Supernet list': createScenario('Supernet', async ({ user, audit }) => {
    await fillFields(user, { Prefixes: SUPERNET_LINES.join('\n') });
    for (const label of [
      /all \d+ prefixes$/,
      /\d+ extra prefixes$/,
      /all \d+ routes$/,
      /invalid lines$/,
      /line skipped$/,
    ]) {
      await user.press(getButton(label));
      audit();
      await user.press(getButton('Go back'));
    }
  }),

  'IPv6 Helper: empty, invalid and filled': createScenario(
    'IPv6 Helper',
    async ({ auditInput }) => {
      await auditInput({ Address: 'zz', 'MAC address (optional)': 'zz' });
      await auditInput({ Address: '2001:db8::1/64', 'MAC address (optional)': '5254.00ab.cdef' });
      await auditInput({ Address: 'ff02::1%eth0' });
      await auditInput({ Address: '4000::1' });
    }
  ),

  'MTU/MSS: each profile, with a warning and invalid': createScenario(
    'MTU/MSS',
    async ({ user, audit, auditInput }) => {
      for (const { label } of TUNNEL_PROFILES) {
        await user.press(getRadio(label));
        audit();
        expectDiagrams(1);
      }
      await user.press(getRadio('DMVPN'));
      await user.press(getCheckbox('NAT-T'));
      await user.press(getCheckbox('Tunnel key'));
      await auditInput({ 'Link MTU': '1000' });
      await auditInput({ 'Link MTU': '9999' });
    }
  ),

  'Wildcard/Mask: empty, invalid and filled': createScenario(
    'Wildcard/Mask',
    async ({ auditInput }) => {
      await auditInput({ 'ACL wildcard': '0.0.254.255' });
      await auditInput({ 'Prefix length': '/20' });
      expectDiagrams(1);
    }
  ),
});
