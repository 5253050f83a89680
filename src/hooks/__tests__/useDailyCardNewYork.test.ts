/**
 * @jest-environment ./test/TimeZoneEnvironment.js
 * @time-zone America/New_York
 */
import { defineDailyCardTests } from './dailyCardSuite';

defineDailyCardTests({
  januaryUtcOffsetHours: -5,
  julyUtcOffsetHours: -4,
  transitions: [
    { date: '2027-03-14', hourCount: 23 },
    { date: '2027-11-07', hourCount: 25 },
  ],
});
