import type { Analysis } from '@cbt/core';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';

import { AnalysisAvailability } from './analysis-availability';
import { useAiQuota } from '../../components/use-ai-quota';
import { useIsOnline } from '../../services/use-device-state';
import { EmptyState } from '../../ui/empty-state';
import { navigateBack } from '../../ui/navigate-back';

interface MissingAnalysisProps {
  failedAttempt: Analysis | undefined;
  onAnalyse: () => void;
}

const backAction = { label: 'Go back', onPress: navigateBack };

/** Says why an entry has no analysis, and what to do next. */
export function MissingAnalysis({ failedAttempt, onAnalyse }: MissingAnalysisProps): ReactElement {
  const isOnline = useIsOnline();
  const { remainingCount } = useAiQuota('analysis');

  if (!isOnline) {
    return (
      <EmptyState
        scene="anxiety"
        title="You’re offline"
        message="Your entry is saved on this phone. You can analyse it once you’re connected."
        action={backAction}
      />
    );
  }
  if (remainingCount === 0) {
    return (
      <EmptyState
        scene="guide"
        title="You’ve used this week’s free analysis"
        message="Your entry is saved, and you’ll have another free analysis on Monday."
        action={failedAttempt?.crisis ? backAction : { label: 'See Premium', onPress: onAnalyse }}
      />
    );
  }
  return (
    <>
      {failedAttempt ? (
        <EmptyState
          scene="change"
          title="The analysis didn’t finish"
          message="Your entry is saved, just as you wrote it. Try again whenever you like."
          action={{ label: 'Try again', icon: RotateCw, onPress: onAnalyse }}
        />
      ) : (
        <EmptyState
          scene="guide"
          title="See it from another angle"
          message="The AI guide can look for thinking patterns in this entry and suggest what to try next."
          action={{ label: 'Analyse with AI', icon: Sparkles, onPress: onAnalyse }}
        />
      )}
      <AnalysisAvailability />
    </>
  );
}
