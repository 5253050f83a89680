import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, TurboModuleRegistry } from 'react-native';

// Only the native modules are faked, so the library's own JavaScript runs for each platform.
const nativeDialogs = {
  date: { open: jest.fn(), dismiss: jest.fn() },
  time: { open: jest.fn(), dismiss: jest.fn() },
};
const nativeModules = { RNCDatePicker: nativeDialogs.date, RNCTimePicker: nativeDialogs.time };
const { getEnforcing } = TurboModuleRegistry;
jest
  .spyOn(TurboModuleRegistry, 'getEnforcing')
  .mockImplementation(name =>
    /^RNC.*Picker$/.test(name) ? (nativeModules[name] ?? {}) : getEnforcing(name)
  );

// The library resolves its native modules on import, so the import follows the spy.
const { DeviceDateTimePicker } = require('../DeviceDateTimePicker');

const INITIAL_DATE = new Date(2027, 0, 10, 14, 30);
const PICKED_DATE = new Date(2027, 2, 5, 9, 15);

async function renderPicker(mode) {
  const props = { mode, value: INITIAL_DATE, onChange: jest.fn(), onClose: jest.fn() };
  await render(<DeviceDateTimePicker {...props} />);
  return props;
}

function defineAndroidTests(mode) {
  const dialog = nativeDialogs[mode];
  let pendingResult;

  const pickDate = () =>
    act(async () =>
      pendingResult.resolve({ action: `${mode}SetAction`, timestamp: PICKED_DATE.getTime() })
    );
  const cancelDialog = () => act(async () => pendingResult.resolve({ action: 'dismissedAction' }));

  beforeEach(() => {
    dialog.dismiss.mockReset().mockResolvedValue(true);
    dialog.open.mockReset().mockReturnValue(
      new Promise((resolve, reject) => {
        pendingResult = { resolve, reject };
      })
    );
  });

  it('opens the dialog at the current value', async () => {
    await renderPicker(mode);
    expect(dialog.open).toHaveBeenCalledWith(
      expect.objectContaining({ value: INITIAL_DATE.getTime() })
    );
  });

  if (mode === 'time') {
    it('uses the 24-hour clock', async () => {
      await renderPicker(mode);
      expect(dialog.open).toHaveBeenCalledWith(expect.objectContaining({ is24Hour: true }));
    });
  }

  it('reports the picked value and closes', async () => {
    const { onChange, onClose } = await renderPicker(mode);
    await pickDate();
    expect(onChange.mock.calls).toEqual([[PICKED_DATE]]);
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('closes without a change on Cancel', async () => {
    const { onChange, onClose } = await renderPicker(mode);
    await cancelDialog();
    expect(onChange).not.toHaveBeenCalled();
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('closes when the dialog fails to open', async () => {
    const { onClose } = await renderPicker(mode);
    await act(async () => pendingResult.reject(new Error('E_NO_ACTIVITY')));
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('does not reopen the dialog on a render with new props', async () => {
    const props = await renderPicker(mode);
    await screen.rerender(
      <DeviceDateTimePicker {...props} value={PICKED_DATE} onClose={jest.fn()} />
    );
    expect(dialog.open).toHaveBeenCalledTimes(1);
  });

  it('calls the latest onChange', async () => {
    const props = await renderPicker(mode);
    const latestOnChange = jest.fn();
    await screen.rerender(<DeviceDateTimePicker {...props} onChange={latestOnChange} />);
    await pickDate();
    expect(latestOnChange).toHaveBeenCalledWith(PICKED_DATE);
  });

  it('dismisses an open dialog on unmount', async () => {
    await renderPicker(mode);
    await screen.unmount();
    expect(dialog.dismiss).toHaveBeenCalledTimes(1);
  });

  it('ignores a result that arrives after unmount', async () => {
    const { onClose } = await renderPicker(mode);
    await screen.unmount();
    await cancelDialog();
    expect(onClose).not.toHaveBeenCalled();
  });
}

function defineIosTests(mode) {
  const spinWheel = () =>
    fireEvent(screen.root, 'change', { nativeEvent: { timestamp: PICKED_DATE.getTime() } });

  it('shows a dark spinner at the current value', async () => {
    await renderPicker(mode);
    expect(screen.root.props).toMatchObject({
      mode,
      date: INITIAL_DATE.getTime(),
      displayIOS: 'spinner',
      themeVariant: 'dark',
    });
  });

  it('reports the picked value', async () => {
    const { onChange } = await renderPicker(mode);
    await spinWheel();
    expect(onChange.mock.calls).toEqual([[PICKED_DATE]]);
  });

  it('stays open after a change', async () => {
    const { onClose } = await renderPicker(mode);
    await spinWheel();
    expect(onClose).not.toHaveBeenCalled();
  });
}

describe.each(['date', 'time'])(`the %s picker on ${Platform.OS}`, mode => {
  Platform.select({ android: defineAndroidTests, ios: defineIosTests })(mode);
});
