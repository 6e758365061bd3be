import PhoneCall from 'lucide-react-native/icons/phone-call';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';

import { PointList, type Point } from '../../components/point-list';

const guidancePoints: Point[] = [
  {
    icon: PhoneCall,
    title: 'Make an emergency call',
    text: 'Dial from the Phone app, or tap Emergency on your phone’s passcode screen. You don’t need internet for this.',
  },
  {
    icon: Users,
    title: 'Go to someone nearby',
    text: 'Anyone will do. You could say, “I’m not safe on my own right now.”',
  },
];

/** Help that needs no contact, no connection and no stored number. */
export function EmergencyGuidance(): ReactElement {
  return <PointList points={guidancePoints} />;
}
