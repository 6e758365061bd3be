import 'react-native-get-random-values';

import '../src/configure-arktype';
import { createDevServices } from './create-dev-services';
import { registerApp } from '../src/register-app';

registerApp(createDevServices());
