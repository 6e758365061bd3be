import type { Analysis } from '@cbt/core';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';

import { AnalysisAvailability } from './analysis-availability';
import { useAiQuota } from '../../components/use-ai-quota';
import { useIsOnline } from '../../services/use-device-state';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Header } from '../../ui/header';
import { navigateBack } from '../../ui/navigate-back';
import type { Action } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { CrisisBanner } from '../crisis/crisis-banner';

interface MissingAnalysisProps {
  failedAttempt: Analysis | undefined;
  onAnalyse: () => void;
}

const contentByCause = {
  offline: {
    scene: 'anxiety',
    title: 'You’re offline',
    message: 'Your entry is saved on this phone. You can analyse it once you’re connected.',
  },
  quota: {
    scene: 'guide',
    title: 'You’ve used this week’s free analysis',
    message: 'Your entry is saved, and you’ll have another free analysis on Monday.',
  },
  failed: {
    scene: 'change',
    title: 'The analysis didn’t finish',
    message: 'Your entry is saved, just as you wrote it.',
  },
  unrequested: {
    scene: 'guide',
    title: 'See it from another angle',
    message:
      'The AI guide can look for thinking patterns in this entry and suggest what to try next.',
  },
} as const;

type Cause = keyof typeof contentByCause;

const backAction = { label: 'Go back', onPress: navigateBack };

function useCause(hasFailed: boolean): Cause {
  const isOnline = useIsOnline();
  const { remainingCount } = useAiQuota('analysis');
  if (!isOnline) return 'offline';
  if (remainingCount === 0) return 'quota';
  return hasFailed ? 'failed' : 'unrequested';
}

/** Says why an entry has no analysis, and what to do next. */
export function MissingAnalysis({ failedAttempt, onAnalyse }: MissingAnalysisProps): ReactElement {
  const cause = useCause(failedAttempt !== undefined);
  const actions: Record<Cause, Action> = {
    offline: backAction,
    quota: failedAttempt?.crisis ? backAction : { label: 'See Premium', onPress: onAnalyse },
    failed: { label: 'Try again', icon: RotateCw, onPress: onAnalyse },
    unrequested: { label: 'Analyse with AI', icon: Sparkles, onPress: onAnalyse },
  };
  const canAnalyse = cause === 'failed' || cause === 'unrequested';
  const footer = (
    <>
      {canAnalyse && <AnalysisAvailability />}
      <Button {...actions[cause]} />
    </>
  );
  return (
    <Screen header={<Header title="Analysis" />} footer={footer}>
      {failedAttempt?.crisis && <CrisisBanner />}
      <EmptyState {...contentByCause[cause]} />
    </Screen>
  );
}
