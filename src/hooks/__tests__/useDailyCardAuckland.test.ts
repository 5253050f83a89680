/**
 * @jest-environment ./test/TimeZoneEnvironment.js
 * @time-zone Pacific/Auckland
 */
import { defineDailyCardTests } from './dailyCardSuite';

defineDailyCardTests({
  januaryUtcOffsetHours: 13,
  julyUtcOffsetHours: 12,
  transitions: [
    { date: '2027-09-26', hourCount: 23 },
    { date: '2027-04-04', hourCount: 25 },
  ],
});
