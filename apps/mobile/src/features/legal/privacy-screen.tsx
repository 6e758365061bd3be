import { MAX_CONTEXT_MESSAGES } from '@cbt/core';
import CreditCard from 'lucide-react-native/icons/credit-card';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import Hash from 'lucide-react-native/icons/hash';
import KeyRound from 'lucide-react-native/icons/key-round';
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
        text: 'Your journal, conversations, practice, check-ins, contacts and safety plan are stored here, encrypted.',
      },
      {
        icon: KeyRound,
        title: 'The key to it',
        text: 'Your phone’s own backup may copy the encrypted file, but no other phone can open it. To change phones, make a backup in Settings.',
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
        text: `Once you agree: the last ${MAX_CONTEXT_MESSAGES} messages of a conversation, or the entry you ask it to analyse, with today’s date. Our own server replies and saves none of those words.`,
      },
      {
        icon: Shuffle,
        title: 'A random ID',
        text: 'Sent with every request, including a check of your plan each time you open the app. Your internet address is used only to limit misuse, and isn’t saved.',
      },
      {
        icon: CreditCard,
        title: 'Proof of purchase',
        text: 'The store’s receipt, if you buy or restore Premium. We check it with the store, which never gets your ID.',
      },
    ],
  },
  {
    title: 'What our server keeps',
    points: [
      {
        icon: Hash,
        title: 'A count of requests',
        text: 'How many messages and analyses your ID or subscription has used, for about 9 days.',
      },
      {
        icon: CreditCard,
        title: 'Your subscription',
        text: 'The store’s reference, plan and expiry date, with your ID, until about 90 days after it ends. We never see your name or card.',
      },
      {
        icon: Flag,
        title: 'Replies you report',
        text: 'Your reason, and the AI’s reply if you attach it, for 90 days and without your ID. A reply can repeat things you said.',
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
        text: 'Delete all data clears this phone and replaces your ID. What our server keeps expires as above, and files you’ve shared stay where you put them.',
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
      message="We never ask who you are, and we never sell your data or train an AI on it."
      sections={sections}
    />
  );
}
