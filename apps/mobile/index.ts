import 'react-native-get-random-values';

import { createNativeServices } from './src/adapters/create-native-services';
import { registerApp } from './src/register-app';

registerApp(createNativeServices());
