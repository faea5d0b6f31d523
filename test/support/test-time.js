/**
 * The time at which Jest's and Playwright's clocks start: a Wednesday morning, far from a month's
 * end and from a change of daylight saving time. Jest's configuration imports it, so it is JavaScript.
 */
export const TEST_START_TIME_MS = Date.parse('2026-09-16T08:00:00.000Z');
