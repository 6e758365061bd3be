import { isAnalysisOutdated, type Analysis, type JournalEntry } from '@cbt/core';
import type { ReactElement } from 'react';

import { AnalysisMenu } from './analysis-menu';
import { AnalysisSections } from './analysis-sections';
import { MissingAnalysis } from './missing-analysis';
import { PendingAnalysis } from './pending-analysis';
import { RerunNotice } from './rerun-notice';
import { useRequestAnalysis } from './use-request-analysis';
import { AiStandingLabel } from '../../components/ai-notices';
import { Header } from '../../ui/header';
import { Screen } from '../../ui/screen';
import { CrisisBanner } from '../crisis/crisis-banner';
import { useCrisisGuard } from '../crisis/use-crisis-guard';

interface AnalysisViewProps {
  entry: JournalEntry;
  /** The last analysis that succeeded. */
  analysis: Analysis | undefined;
  /** A later request that is pending or has failed. */
  attempt: Analysis | undefined;
}

export function AnalysisView({ entry, analysis, attempt }: AnalysisViewProps): ReactElement {
  const requestAnalysis = useRequestAnalysis(useCrisisGuard());
  const analyseEntry = (): void => void requestAnalysis(entry);

  if (analysis) {
    const menu = <AnalysisMenu analysis={analysis} onRerun={analyseEntry} />;
    return (
      <Screen header={<Header title="Analysis" actions={menu} />}>
        <AiStandingLabel />
        {attempt?.crisis && !analysis.crisis && <CrisisBanner />}
        <RerunNotice
          attemptState={attempt?.state}
          isOutdated={isAnalysisOutdated(analysis, entry)}
          onRerun={analyseEntry}
        />
        <AnalysisSections key={analysis.id} analysis={analysis} />
      </Screen>
    );
  }
  if (attempt?.state === 'pending') return <PendingAnalysis attempt={attempt} />;
  return <MissingAnalysis failedAttempt={attempt} onAnalyse={analyseEntry} />;
}
