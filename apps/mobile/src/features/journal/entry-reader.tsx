import { formatRecordTime, isBlank, type JournalEntry } from '@cbt/core';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import PenLine from 'lucide-react-native/icons/pen-line';
import Share from 'lucide-react-native/icons/share';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { DeleteEntryDialog } from './delete-entry-dialog';
import { EntrySections } from './entry-sections';
import { useCloseEntryScreens } from './use-close-entry-screens';
import { PictureCard, thumbnailStyle } from '../../components/picture-card';
import { confirmWrite } from '../../components/save-failure';
import { useToday } from '../../services/use-clock';
import { deleteJournalEntry } from '../../storage/journal';
import { useFailedEntryIds } from '../../storage/journal-buffer';
import { useStorage } from '../../storage/storage-provider';
import { tables } from '../../storage/tables';
import { useRecord } from '../../storage/use-records';
import { Button } from '../../ui/button';
import { Header } from '../../ui/header';
import { Icon } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { Illustration } from '../../ui/illustrations/illustration';
import { Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { spacing } from '../../ui/tokens';
import { AnalysisAvailability } from '../analysis/analysis-availability';
import { useRequestAnalysis } from '../analysis/use-request-analysis';
import { useCrisisGuard } from '../crisis/use-crisis-guard';

export function EntryReader({ entry }: { entry: JournalEntry }): ReactElement {
  const storage = useStorage();
  const today = useToday();
  const requestAnalysis = useRequestAnalysis(useCrisisGuard());
  const closeEntryScreens = useCloseEntryScreens();
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);
  const { data: workingCopy } = useRecord(tables.workingCopies, entry.id);
  const hasUnsavedEdits = useFailedEntryIds(storage).includes(entry.id) || !!workingCopy;
  const isAnalysed = entry.analysisId !== undefined;
  const canReframe = !isBlank(entry.automaticThoughts) && isBlank(entry.newPerspective);
  const editorPath = `/entry/${entry.id}/edit`;

  async function openAnalysis(): Promise<void> {
    if (isAnalysed || (await requestAnalysis(entry)))
      router.navigate(`/entry/${entry.id}/analysis`);
  }

  async function deleteEntry(): Promise<void> {
    setIsDeleteOpen(false);
    // Closing first keeps the "entry isn't here" state out of the transition.
    closeEntryScreens();
    if (await confirmWrite(deleteJournalEntry(storage, entry.id)))
      showToast('success', 'Entry deleted');
  }

  const header = (
    <Header
      actions={
        <>
          <IconButton
            icon={Share}
            label="Export entry"
            onPress={() => router.navigate({ pathname: '/export', params: { entryId: entry.id } })}
          />
          <IconButton icon={Trash} label="Delete entry" onPress={() => setIsDeleteOpen(true)} />
        </>
      }
    />
  );
  const footer = (
    <>
      {!isAnalysed && <AnalysisAvailability />}
      <Row gap="sm" align="stretch">
        <Button
          label="Edit"
          variant="tonal"
          onPress={() => router.navigate(editorPath)}
          style={styles.editButton}
        />
        <Button
          label={isAnalysed ? 'Open analysis' : 'Analyse with AI'}
          icon={Sparkles}
          onPress={() => void openAnalysis()}
          style={styles.mainButton}
        />
      </Row>
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <Text variant="bodyStrong" accessibilityRole="header">
        {formatRecordTime(entry.createdAt, today, entry.localDate)}
      </Text>
      {hasUnsavedEdits && (
        <Notice
          tone="amber"
          icon={PenLine}
          title="You have unsaved edits"
          message="Below is the entry as you last saved it."
          action={{ label: 'Continue editing', onPress: () => router.navigate(editorPath) }}
        />
      )}
      <EntrySections entry={entry} />
      {canReframe && (
        <PictureCard
          picture={<Illustration scene="journal" style={thumbnailStyle} />}
          title="Take a second look"
          subtitle="Weigh the evidence, when you’re ready."
          trailing={<Icon icon={ChevronRight} color="textSecondary" size={18} />}
          onPress={() => router.navigate(`${editorPath}?part=examine`)}
        />
      )}
      <DeleteEntryDialog
        isOpen={isDeleteOpen}
        onConfirm={() => void deleteEntry()}
        onCancel={() => setIsDeleteOpen(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  editButton: { minWidth: 70, paddingHorizontal: spacing.md },
  mainButton: { flex: 1, paddingHorizontal: spacing.sm },
});
