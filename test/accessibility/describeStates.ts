import { AccessibilityInfo } from 'react-native';

import { createFakeServices } from '../fakeServices';
import { renderApp } from '../renderApp';
import { LAYOUTS } from '../windows';
import { auditScreen } from './auditScreen';

const expectNoViolations = () => expect(auditScreen()).toEqual([]);

/**
 * Declares one test for each window and each of `scenarios`. A scenario receives `launchApp`, and
 * `audit`, which it calls in each state.
 */
export function describeStates(scenarios) {
  describe.each(LAYOUTS)('on a %s', (_deviceName, window) => {
    // With reduced motion, a fade starts at its final opacity.
    beforeEach(() => {
      jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(true);
    });

    function launchApp(configureServices = () => {}) {
      const services = createFakeServices();
      configureServices(services);
      return renderApp({ services, window });
    }

    it.each(Object.entries(scenarios))('finds no violation in %s', async (_title, runScenario) => {
      expect.hasAssertions();
      await runScenario({ launchApp, audit: expectNoViolations });
    });
  });
}
