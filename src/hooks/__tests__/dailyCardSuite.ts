import { createServicesWithPrefs } from '@test/fakeServices';
import { advanceTime, emitAppState } from '@test/interactions';
import { matchPrefix } from '@test/queries';
import { renderApp } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

import { CARDS } from '@/content/cardCatalog';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

/** `localTime` has no offset, so it is parsed in the time zone of the test file. */
async function launchApp(installDate, localTime) {
  jest.setSystemTime(new Date(localTime));
  return renderApp({ services: createServicesWithPrefs({ installDate }) });
}

function getDailyCardIndex() {
  return CARDS.findIndex(({ title }) =>
    screen.queryByLabelText(matchPrefix(`Today’s concept: ${title}.`))
  );
}

/** Each transition names the local date of a daylight-saving change and that day's length. */
export function defineDailyCardTests({ januaryUtcOffsetHours, julyUtcOffsetHours, transitions }) {
  it('runs with the UTC offsets of the time zone', () => {
    expect(-new Date('2027-01-15T12:00').getTimezoneOffset() / 60).toBe(januaryUtcOffsetHours);
    expect(-new Date('2027-07-15T12:00').getTimezoneOffset() / 60).toBe(julyUtcOffsetHours);
  });

  it.each([
    ['at the start of the install date', '2027-01-15T00:00', 0],
    ['at the end of the install date', '2027-01-15T23:59', 0],
    ['59 days after the install date', '2027-03-15T00:00', 59],
    ['60 days after the install date', '2027-03-16T12:00', 0],
    ['at the start of a day with the other UTC offset', '2027-07-15T00:00', 1],
    ['at the end of a day with the other UTC offset', '2027-07-15T23:59', 1],
    ['with the clock 1 day before the install date', '2027-01-14T23:59', 59],
    ['with the clock 60 days before the install date', '2026-11-16T12:00', 0],
    ['with the clock 61 days before the install date', '2026-11-15T12:00', 59],
  ])('selects the card %s', async (_, localTime, expectedIndex) => {
    await launchApp('2027-01-15', localTime);
    expect(getDailyCardIndex()).toBe(expectedIndex);
  });

  it('changes the card at each local midnight while the app is open', async () => {
    await launchApp('2027-01-15', '2027-01-15T23:58');
    await advanceTime(MINUTE_MS);
    expect(getDailyCardIndex()).toBe(0);
    await advanceTime(MINUTE_MS);
    expect(getDailyCardIndex()).toBe(1);
    await advanceTime(24 * HOUR_MS);
    expect(getDailyCardIndex()).toBe(2);
  });

  it.each(transitions)(
    'keeps the card for the $hourCount hours of $date',
    async ({ date, hourCount }) => {
      await launchApp(date, `${date}T00:00`);
      await advanceTime(hourCount * HOUR_MS - MINUTE_MS);
      expect(getDailyCardIndex()).toBe(0);
      await advanceTime(MINUTE_MS);
      expect(getDailyCardIndex()).toBe(1);
    }
  );

  describe('on resume', () => {
    // setSystemTime fires no timer, like a period in the background.
    async function resumeApp(localTime) {
      await launchApp('2027-01-15', '2027-01-15T09:00');
      await emitAppState('background');
      jest.setSystemTime(new Date(localTime));
      await emitAppState('active');
    }

    it('shows the card of the current day', async () => {
      await resumeApp('2027-01-18T08:00');
      expect(getDailyCardIndex()).toBe(3);
    });

    it('follows a clock that was set before the install date', async () => {
      await resumeApp('2027-01-13T08:00');
      expect(getDailyCardIndex()).toBe(58);
    });

    it('schedules the next change for the coming midnight', async () => {
      await resumeApp('2027-01-18T23:59');
      await advanceTime(MINUTE_MS);
      expect(getDailyCardIndex()).toBe(4);
    });
  });
}
