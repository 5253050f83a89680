import { getValue } from '../../__tests__/addressFixtures';
import { deriveEui64, parseMac } from '../eui64';

describe('parseMac', () => {
  it.each([
    '00:1A:2B:3C:4D:5E',
    '00-1a-2b-3c-4d-5e',
    '001a.2b3c.4d5e',
    '001a-2b3c-4d5e',
    '001a2b-3c4d5e',
    ' 001A2B3C4D5E\n',
    '0:1a:2b:3c:4d:5e',
  ])('reads %j', text => {
    expect(getValue(parseMac(text))).toBe(0x001a2b3c4d5en);
  });

  it('pads every short byte of the macOS form', () => {
    expect(getValue(parseMac('1:0:5e:0:0:b'))).toBe(0x01005e00000bn);
  });

  it.each(['', '00:1a:', '001a.2b', '0:1a:', '00:1a:2b:3c:4d:5', 'a4:1a:2b:3c:4d:5'])(
    'marks %j as incomplete',
    text => {
      expect(parseMac(text)).toMatchObject({ isValid: false, isIncomplete: true });
    }
  );

  it.each(['00:1a:2:3c:4d:5e', '001:a', '00::1a', '00:1a:2b:3c:4d:5e:', '001a2b3c4d5e6', '00:1g'])(
    'refuses %j as final',
    text => {
      expect(parseMac(text)).toMatchObject({ isValid: false, isIncomplete: false });
    }
  );
});

describe('deriveEui64', () => {
  it('inserts fffe and sets a clear U/L bit', () => {
    expect(deriveEui64(getValue(parseMac('00:1A:2B:3C:4D:5E')))).toEqual({
      interfaceId: '021a:2bff:fe3c:4d5e',
      linkLocalAddress: 'fe80::21a:2bff:fe3c:4d5e',
    });
  });

  it('clears a set U/L bit', () => {
    const { linkLocalAddress } = deriveEui64(getValue(parseMac('52:54:00:ab:cd:ef')));
    expect(linkLocalAddress).toBe('fe80::5054:ff:feab:cdef');
  });
});
