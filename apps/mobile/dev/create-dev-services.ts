import { createPreviewServices } from './preview/create-preview-services';
import type { Services } from '../src/services/services';

export function createDevServices(): Services {
  return createPreviewServices();
}
