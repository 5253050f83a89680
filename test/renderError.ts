import { getButton } from './queries';

/** A `DateTimePicker` service that causes a render error when it opens. */
export function FailingPicker() {
  throw new Error('FailingPicker always throws during render');
}

/** Opens `FailingPicker` from the journal editor. */
export async function openFailingPicker(user) {
  // React logs each error that a boundary catches.
  jest.mocked(console.error).mockImplementationOnce(() => {});
  await user.press(getButton(/^Date, /));
}
