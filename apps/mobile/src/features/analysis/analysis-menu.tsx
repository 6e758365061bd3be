import type { Analysis } from '@cbt/core';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import { AnalysisAvailability } from './analysis-availability';
import { confirmWrite } from '../../components/save-failure';
import { useServices } from '../../services/services';
import { deleteAnalyses } from '../../storage/analyses';
import { useStorage } from '../../storage/storage-provider';
import { Dialog } from '../../ui/dialog';
import { IconButton } from '../../ui/icon-button';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { navigateBack } from '../../ui/navigate-back';
import { Sheet } from '../../ui/sheet';
import { showToast } from '../../ui/toast';
import { ReportSheet } from '../report/report-sheet';

interface AnalysisMenuProps {
  analysis: Analysis;
  onRerun: () => void;
}

export function AnalysisMenu({ analysis, onRerun }: AnalysisMenuProps): ReactElement {
  const storage = useStorage();
  const { clock } = useServices();
  const [overlay, setOverlay] = useState<'menu' | 'report' | 'delete'>();
  const closeOverlay = (): void => setOverlay(undefined);

  function rerunAnalysis(): void {
    closeOverlay();
    onRerun();
  }

  async function deleteAnalysis(): Promise<void> {
    closeOverlay();
    navigateBack();
    if (await confirmWrite(deleteAnalyses(storage, analysis.entryId, clock.now())))
      showToast('success', 'Analysis deleted');
  }

  return (
    <>
      <IconButton icon={Ellipsis} label="Analysis options" onPress={() => setOverlay('menu')} />
      <Sheet isOpen={overlay === 'menu'} title="This analysis" onClose={closeOverlay}>
        <ListGroup>
          <ListRow
            title="Analyse again"
            icon={RotateCw}
            trailingIcon={null}
            onPress={rerunAnalysis}
          />
          <ListRow
            title="Report analysis"
            icon={Flag}
            trailingIcon={null}
            onPress={() => setOverlay('report')}
          />
          <ListRow
            isDestructive
            title="Delete analysis"
            icon={Trash}
            trailingIcon={null}
            onPress={() => setOverlay('delete')}
          />
        </ListGroup>
        <AnalysisAvailability />
      </Sheet>
      {overlay === 'report' && (
        <ReportSheet
          replyText={[analysis.breakdown, ...analysis.insights, ...analysis.prompts].join('\n\n')}
          onClose={closeOverlay}
        />
      )}
      <Dialog
        isDestructive
        isOpen={overlay === 'delete'}
        title="Delete this analysis?"
        message="Your entry stays as it is. This can’t be undone."
        confirmLabel="Delete"
        cancelLabel="Keep it"
        onConfirm={() => void deleteAnalysis()}
        onCancel={closeOverlay}
      />
    </>
  );
}
