import NativeClipboard from '@react-native-clipboard/clipboard';
import { Platform } from 'react-native';

import { deviceClipboard, MAX_ANDROID_TEXT_LENGTH } from '../deviceClipboard';

jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock')
);

const OVERSIZED_TEXT = 'x'.repeat(MAX_ANDROID_TEXT_LENGTH + 1);

beforeEach(() => {
  jest.clearAllMocks();
});

describe.each(['ios', 'android'])('on %s', platform => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
  });

  it('writes the text unchanged', async () => {
    await deviceClipboard.copy(' router bgp 64500\n');
    expect(NativeClipboard.setString.mock.calls).toEqual([[' router bgp 64500\n']]);
  });

  it('never reads the clipboard', async () => {
    await deviceClipboard.copy('10.0.0.0/8');
    expect(NativeClipboard.getString).not.toHaveBeenCalled();
  });

  it('rejects when the native call throws', async () => {
    NativeClipboard.setString.mockImplementationOnce(() => {
      throw new Error('setString failed');
    });
    await expect(deviceClipboard.copy('10.0.0.0/8')).rejects.toThrow('setString failed');
  });
});

describe('the Android length limit', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  it('allows text at the limit', async () => {
    await deviceClipboard.copy(OVERSIZED_TEXT.slice(1));
    expect(NativeClipboard.setString).toHaveBeenCalledTimes(1);
  });

  it('rejects longer text without writing it', async () => {
    await expect(deviceClipboard.copy(OVERSIZED_TEXT)).rejects.toThrow(RangeError);
    expect(NativeClipboard.setString).not.toHaveBeenCalled();
  });

  it('does not apply on iOS', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    await deviceClipboard.copy(OVERSIZED_TEXT);
    expect(NativeClipboard.setString).toHaveBeenCalledTimes(1);
  });
});
