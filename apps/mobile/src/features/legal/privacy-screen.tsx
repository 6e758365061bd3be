import CreditCard from 'lucide-react-native/icons/credit-card';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import Hash from 'lucide-react-native/icons/hash';
import Send from 'lucide-react-native/icons/send';
import Share from 'lucide-react-native/icons/share';
import Shuffle from 'lucide-react-native/icons/shuffle';
import Smartphone from 'lucide-react-native/icons/smartphone';
import ToggleLeft from 'lucide-react-native/icons/toggle-left';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { LegalPage, type LegalSection } from './legal-page';

// The retention periods are those in apps/server/src/maintenance/prune-expired-rows.ts.
const sections: LegalSection[] = [
  {
    title: 'What stays on this phone',
    points: [
      {
        icon: Smartphone,
        title: 'Everything you write',
        text: 'Your journal, conversations, practice, check-ins and safety plan are stored only here, encrypted.',
      },
      {
        icon: EyeOff,
        title: 'How you use the app',
        text: 'There are no accounts, adverts, analytics or trackers.',
      },
    ],
  },
  {
    title: 'What is sent to our server',
    points: [
      {
        icon: Send,
        title: 'What you give the AI guide',
        text: 'Once you agree: the last 20 messages of a conversation, or the entry you ask it to analyse, with today’s date. Our own server replies and keeps none of those words.',
      },
      {
        icon: Shuffle,
        title: 'A random ID',
        text: 'It checks your plan when you open the app and counts your AI use. Your internet address is used only to limit misuse, and isn’t saved.',
      },
    ],
  },
  {
    title: 'What our server keeps',
    points: [
      {
        icon: Hash,
        title: 'A count of requests',
        text: 'How many messages and analyses your ID has used, for about 9 days.',
      },
      {
        icon: CreditCard,
        title: 'Your subscription',
        text: 'The store’s reference, plan and expiry date, with your ID, until about 90 days after it ends. We never see your name or card.',
      },
      {
        icon: Flag,
        title: 'Replies you report',
        text: 'Your reason, and the AI’s reply if you attach it, for 90 days and without your ID.',
      },
    ],
  },
  {
    title: 'Your choices',
    points: [
      {
        icon: ToggleLeft,
        title: 'Turn the AI guide off',
        text: 'Withdraw your consent in Settings, and no more of your words are sent.',
      },
      {
        icon: Share,
        title: 'Take your writing with you',
        text: 'Backups are encrypted with your recovery code. Exports aren’t, so share them with care.',
      },
      {
        icon: Trash,
        title: 'Delete everything',
        text: 'Delete all data clears this phone and replaces your ID. Files you’ve already shared stay where you put them.',
      },
    ],
  },
];

export function PrivacyScreen(): ReactElement {
  return (
    <LegalPage
      headerTitle="Privacy"
      scene="privacy"
      title="Your words are yours"
      message="We don’t know who you are, and we never sell your data or train an AI on it."
      sections={sections}
    />
  );
}
