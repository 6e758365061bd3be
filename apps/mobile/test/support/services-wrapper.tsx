import { TEST_NOW } from '@cbt/core/test/builders';

import { createTestDatabaseFile } from './test-database-file';
import { createFakeServices } from '../../dev/fakes/create-fake-services';
import { ServicesContext } from '../../src/services/services';

/** Fake services and fake timers, for a component or hook that is rendered without the app. */
export function createServicesWrapper(now = TEST_NOW) {
  jest.useFakeTimers({ now });
  const fakes = createFakeServices({ databaseFile: createTestDatabaseFile(), requestDelayMs: 0 });
  const wrapper = ({ children }) => <ServicesContext value={fakes}>{children}</ServicesContext>;
  return { fakes, wrapper };
}
