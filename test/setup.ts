import fc from 'fast-check';

fc.configureGlobal({ seed: 20270110 });

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);

// A React warning is a fault, so it fails the test that caused it.
beforeEach(() => {
  for (const method of ['error', 'warn']) {
    jest.spyOn(console, method).mockImplementation((...messageParts) => {
      throw new Error(`console.${method}: ${require('node:util').format(...messageParts)}`);
    });
  }
});
