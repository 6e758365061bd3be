import { freeQuotaLimits } from '@cbt/core';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Gauge from 'lucide-react-native/icons/gauge';
import Gift from 'lucide-react-native/icons/gift';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Scale from 'lucide-react-native/icons/scale';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';

import { LegalPage, type LegalSection } from './legal-page';

// The fair-use limits are those in apps/server/src/quota/quota-service.ts.
const sections: LegalSection[] = [
  {
    title: 'Using the app',
    points: [
      {
        icon: HeartHandshake,
        title: 'It’s for self-help',
        text: 'It isn’t medical advice, therapy or emergency care, and we can’t promise a result.',
      },
      {
        icon: Sparkles,
        title: 'The AI guide is for adults',
        text: 'You need to be 18 or over. It can be wrong or unavailable, and mustn’t be used to harm anyone.',
      },
      {
        icon: Gift,
        title: 'What’s free',
        text: `Panic help, your journal, exports, backups, 2 exercises in each area, ${freeQuotaLimits.message} AI messages a day and ${freeQuotaLimits.analysis} analysis a week.`,
      },
    ],
  },
  {
    title: 'Premium',
    points: [
      {
        icon: RefreshCw,
        title: 'It renews automatically',
        text: 'Your store account is charged when you buy, then every month or year, at the price the store shows you.',
      },
      {
        icon: CalendarX,
        title: 'Cancel in your store account',
        text: 'Cancel at least 24 hours before a renewal. You keep Premium until the paid period ends. Deleting the app or its data doesn’t cancel it.',
      },
      {
        icon: Gauge,
        title: 'Fair use',
        text: 'Up to 300 messages and 50 analyses a day, shared by the last five installations you bought or restored on.',
      },
      {
        icon: Scale,
        title: 'Refunds and your rights',
        text: 'Ask your store for a refund. Nothing here limits the rights the law gives you.',
      },
    ],
  },
  {
    title: 'Who owns what',
    points: [
      {
        icon: NotebookPen,
        title: 'Your writing is yours',
        text: 'You can read and export it with or without Premium. We hold no copy, so keep a backup.',
      },
      {
        icon: BookOpen,
        title: 'The exercises are ours',
        text: 'Use them for yourself or with your therapist. Please don’t republish or sell them.',
      },
    ],
  },
];

export function TermsScreen(): ReactElement {
  return (
    <LegalPage
      headerTitle="Terms of use"
      scene="plan"
      title="The terms, in brief"
      message="By using the app, you agree to these terms."
      sections={sections}
    />
  );
}
