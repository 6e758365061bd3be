import 'react-native-get-random-values';

import './src/configure-arktype';
import { createNativeServices } from './src/adapters/create-native-services';
import { registerApp } from './src/register-app';

registerApp(createNativeServices());
