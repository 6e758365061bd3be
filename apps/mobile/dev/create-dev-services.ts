/* eslint-disable @typescript-eslint/no-require-imports -- An import would also evaluate the
   native modules in the browser. */
import { Platform } from 'react-native';

import type * as PhoneModule from './create-phone-services';
import type * as PreviewModule from './preview/create-preview-services';
import type { Services } from '../src/services/services';

export function createDevServices(): Services {
  if (Platform.OS === 'web') {
    const previewModule = require('./preview/create-preview-services') as typeof PreviewModule;
    return previewModule.createPreviewServices();
  }
  const phoneModule = require('./create-phone-services') as typeof PhoneModule;
  return phoneModule.createPhoneServices();
}
