import { fillFields } from '@test/interactions';
import { getButton, getButtonByLabelStart, getHeading } from '@test/queries';
import { openCalculator, openTab } from '@test/renderApp';
import { PHONE, rotateWindow, setWindow } from '@test/windows';
import { fireEvent, screen } from '@testing-library/react-native';

import { CALCULATORS } from '@/content/calculatorCatalog';

import { openFilledCalculator } from './calculatorHelpers';

/** `partialText` and `invalidText` go into the first field of `input`. */
const CASES = [
  {
    title: 'IPv4 Subnet',
    input: { Address: ' 10.9.8.7 ', 'Prefix or mask': ' /8 ' },
    resultLabel: 'Copy Usable hosts, 16,777,214',
    plainValue: '16777214',
    partialText: '10.9.',
    invalidText: '10.9.8.256',
    cause: /0 to 255/,
  },
  {
    title: 'VLSM Splitter',
    input: { 'Parent prefix': ' 10.9.0.0/24 ', 'Subnet 1 hosts': ' 50 ' },
    resultLabel: /^Copy Subnet 1, 10\.9\.0\.0\/26,/,
    plainValue: '10.9.0.0/26',
    partialText: '10.9.0.0',
    invalidText: '10.9.0.0/33',
    cause: /0 to \/?32/,
  },
  {
    title: 'Supernet',
    input: { Prefixes: ' 10.9.0.0/24 \n\n 10.9.1.0/24 ' },
    resultLabel: 'Copy Smallest covering supernet, 10.9.0.0/23',
    plainValue: '10.9.0.0/23',
    partialText: '10.9.0.0/',
    invalidText: '10.9.0.0/24\n10.9.256.0/24',
    cause: /0 to 255/,
  },
  {
    title: 'IPv6 Helper',
    input: { Address: ' 2001:DB8:0:0:5:0:0:9 ' },
    resultLabel: 'Copy Compressed, 2001:db8::5:0:0:9',
    plainValue: '2001:db8::5:0:0:9',
    partialText: '2001:d',
    invalidText: '2001::5::9',
    cause: /:: only once/,
  },
  {
    title: 'MTU/MSS',
    input: { 'Link MTU': ' 9000 ' },
    resultLabel: 'Copy MSS clamp, 8936',
    plainValue: '8936',
    partialText: '15',
    invalidText: '9217',
    cause: /576 to 9,216/,
  },
  {
    title: 'Wildcard/Mask',
    input: { 'Subnet mask': ' 255.255.240.0 ' },
    resultLabel: 'Copy Addresses, 4,096',
    plainValue: '4096',
    partialText: '255.25',
    invalidText: '255.0.255.0',
    cause: /Not a contiguous mask/,
  },
];

const queryCopyAll = () => screen.queryByLabelText('Copy all results');

it('opens each calculator from the Calculators grid', async () => {
  const { user } = await openTab('Calculators');
  expect(CALCULATORS.map(({ title }) => title)).toEqual(CASES.map(({ title }) => title));
  for (const { title } of CALCULATORS) {
    await user.press(getButtonByLabelStart(title));
    expect(getHeading(title)).toBeOnTheScreen();
    await user.press(getButton('Go back'));
  }
});

describe.each(CASES)(
  '$title',
  ({ title, input, resultLabel, plainValue, partialText, invalidText, cause }) => {
    const [fieldLabel] = Object.keys(input);
    const getField = () => screen.getByLabelText(fieldLabel);
    const queryMainResult = () => screen.queryByLabelText(resultLabel);

    async function openEmptyCalculator() {
      const app = await openCalculator(title);
      await app.user.clear(getField());
      return app;
    }

    function expectInputAndResult() {
      for (const [label, text] of Object.entries(input)) {
        expect(screen.getByLabelText(label).props.value).toBe(text);
      }
      expect(queryMainResult()).toBeOnTheScreen();
    }

    it('shows an empty state with no error and no result', async () => {
      await openEmptyCalculator();
      expect(getButton('Try an example')).toBeOnTheScreen();
      expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
      expect(screen.queryAllByLabelText(/^Copy/)).toHaveLength(0);
    });

    it('calculates its example without an error', async () => {
      const { user } = await openEmptyCalculator();
      await user.press(getButton('Try an example'));
      expect(getField()).not.toHaveDisplayValue('');
      expect(queryCopyAll()).toBeOnTheScreen();
      expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
    });

    it('reports a half-typed value only after the field blurs', async () => {
      const { user } = await openEmptyCalculator();
      await user.type(getField(), partialText, { skipBlur: true });
      expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
      await fireEvent(getField(), 'blur');
      expect(screen.getByRole('alert')).toBeOnTheScreen();
    });

    it('replaces the result with the cause as soon as the input is invalid', async () => {
      await openFilledCalculator(title, input);
      await fireEvent(getField(), 'focus');
      await fireEvent.changeText(getField(), invalidText);
      expect(screen.getByRole('alert')).toHaveTextContent(cause);
      expect(screen.queryAllByLabelText(/^Copy/)).toHaveLength(0);
    });

    it('does not offer an example that would overwrite input', async () => {
      await openFilledCalculator(title, { [fieldLabel]: invalidText });
      expect(screen.queryByText('Try an example')).not.toBeOnTheScreen();
    });

    it('clears the error when the input is corrected', async () => {
      const { user } = await openFilledCalculator(title, { [fieldLabel]: invalidText });
      await fillFields(user, input);
      expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
      expectInputAndResult();
    });

    it('copies the plain value of a result and confirms it', async () => {
      const { user, clipboard } = await openFilledCalculator(title, input);
      await user.press(queryMainResult());
      expect(clipboard.text).toBe(plainValue);
      expect(await screen.findByText('Copied')).toBeOnTheScreen();
    });

    it('shows "Copy failed" when the clipboard rejects', async () => {
      const { user, clipboard } = await openFilledCalculator(title, input);
      clipboard.writes.isFailing = true;
      await user.press(queryMainResult());
      expect(await screen.findByText('Copy failed')).toBeOnTheScreen();
      expect(screen.queryByText('Copied')).not.toBeOnTheScreen();
    });

    it('keeps its input across navigation', async () => {
      const { user } = await openFilledCalculator(title, input);
      await user.press(getButton('Go back'));
      expect(queryMainResult()).not.toBeOnTheScreen();
      await user.press(getButtonByLabelStart(title));
      expectInputAndResult();
    });

    it('keeps its input across rotation', async () => {
      await openFilledCalculator(title, input);
      await setWindow(rotateWindow(PHONE));
      expectInputAndResult();
    });
  }
);
