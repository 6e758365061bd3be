import type { Analysis } from '@cbt/core';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import PenLine from 'lucide-react-native/icons/pen-line';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';

import { AnalysisAvailability } from './analysis-availability';
import { Notice } from '../../ui/notice';

interface RerunNoticeProps {
  attemptState: Analysis['state'] | undefined;
  isOutdated: boolean;
  onRerun: () => void;
}

const failedContent = {
  icon: CircleAlert,
  title: 'The new analysis didn’t finish',
  message: 'Your entry is saved. Below is the earlier analysis.',
};

const outdatedContent = {
  icon: PenLine,
  title: 'This analysis is outdated',
  message: 'You’ve edited the entry since it was written.',
};

export function RerunNotice({
  attemptState,
  isOutdated,
  onRerun,
}: RerunNoticeProps): ReactElement | null {
  if (attemptState === 'pending') {
    return (
      <Notice
        tone="violet"
        icon={Sparkles}
        title="Reading your entry again"
        message="This analysis stays until the new one is ready."
      />
    );
  }
  if (attemptState !== 'failed' && !isOutdated) return null;
  return (
    <>
      <Notice
        tone="amber"
        action={{ label: 'Analyse again', icon: RotateCw, onPress: onRerun }}
        {...(attemptState === 'failed' ? failedContent : outdatedContent)}
      />
      <AnalysisAvailability />
    </>
  );
}
