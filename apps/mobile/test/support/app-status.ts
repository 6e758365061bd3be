import { applyChange } from './interactions';
import type { FakeServices } from '../../dev/fakes/create-fake-services';
import type { AppStatus } from '../../src/services/device';

export async function replayAppStatuses(fakes: FakeServices, ...appStatuses: AppStatus[]) {
  for (const appStatus of appStatuses) await applyChange(() => fakes.appStatus.setValue(appStatus));
}
