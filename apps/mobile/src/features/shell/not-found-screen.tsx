import House from 'lucide-react-native/icons/house';
import type { ReactElement } from 'react';

import { openHome } from './open-home';
import { InterruptionScreen } from '../../components/interruption-screen';
import { Button } from '../../ui/button';

export function NotFoundScreen(): ReactElement {
  return (
    <InterruptionScreen
      scene="search"
      title="This page isn’t here"
      message="The link may be out of date. Everything you’ve written is still on this phone."
      mainAction={<Button label="Go to Home" icon={House} onPress={openHome} />}
    />
  );
}
