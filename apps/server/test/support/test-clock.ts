/** A Wednesday. */
export const TEST_DATE = '2027-03-10';
export const TEST_NOW = new Date(`${TEST_DATE}T12:00:00.000Z`);
/** The expiry of a monthly plan that was bought at TEST_NOW. */
export const TEST_EXPIRY = '2027-04-10T12:00:00.000Z';

/** A clock that moves only when a test calls `setTime`. */
export function createTestClock(initialTime = TEST_NOW) {
  let currentTime = initialTime;
  return {
    now: () => currentTime,
    setTime(time: Date | string) {
      currentTime = new Date(time);
    },
  };
}
