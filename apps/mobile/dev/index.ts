import 'react-native-get-random-values';

import { createDevServices } from './create-dev-services';
import { registerApp } from '../src/register-app';

registerApp(createDevServices());
