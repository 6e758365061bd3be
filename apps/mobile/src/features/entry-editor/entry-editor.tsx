import type { EntryAction, JournalEntry } from '@cbt/core';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  useKeyboardState,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { EditorFooter } from './editor-footer';
import { editorParts, fieldLocations, findAdjacentPartId, type PartId } from './editor-parts';
import { createEntryForm } from './entry-form';
import { EditorField } from './fields/editor-field';
import { PinnedText, PinnedThought } from './pinned-text';
import { SaveFailure, SaveIndicator } from './save-status';
import { UnsavedEditsSheet } from './unsaved-edits-sheet';
import { useEditorActions } from './use-editor-actions';
import { useEntryPersistence } from './use-entry-persistence';
import { usePartNavigation } from './use-part-navigation';
import { Button } from '../../ui/button';
import { Header } from '../../ui/header';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { SegmentedControl } from '../../ui/segmented-control';
import { spacing } from '../../ui/tokens';
import { useBackButton } from '../../ui/use-back-button';
import { DeleteEntryDialog } from '../journal/delete-entry-dialog';

interface EntryEditorProps {
  initialEntry: JournalEntry;
  initialPartId?: PartId;
  /** Shows the errors that prevent this action from the start. */
  initialAction?: EntryAction;
  /** A reflection prompt to keep in view in the Reframe part. */
  prompt?: string;
}

// Below this height, the keyboard and the bars together would leave no room for the text.
const MIN_HEIGHT_FOR_ALL_BARS = 700;

export function EntryEditor({
  initialEntry,
  initialPartId = 'notice',
  initialAction,
  prompt,
}: EntryEditorProps): ReactElement {
  const [form] = useState(() => createEntryForm(initialEntry, initialAction));
  const [overlay, setOverlay] = useState<'delete' | 'unsaved-edits'>();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const { partId, openPart, revealField, recordFieldOffset } = usePartNavigation(
    initialPartId,
    scrollRef,
  );
  const persistence = useEntryPersistence(form);
  const actions = useEditorActions(form, persistence, revealField);
  const isShortScreen = useWindowDimensions().height < MIN_HEIGHT_FOR_ALL_BARS;
  const areBarsHidden = useKeyboardState((state) => state.isVisible) && isShortScreen;
  const nextPartId = findAdjacentPartId(partId, 1);
  const isPromptPinned = partId === 'reframe' && prompt !== undefined;

  function closeOverlay(nextAction?: () => void): void {
    setOverlay(undefined);
    nextAction?.();
  }

  function requestClose(): void {
    if (persistence.hasUnappliedEdits()) setOverlay('unsaved-edits');
    else actions.closeEditor();
  }

  useBackButton(() => {
    const previousPartId = findAdjacentPartId(partId, -1);
    if (previousPartId && partId !== initialPartId) openPart(previousPartId);
    else requestClose();
  });

  const header = (
    <>
      <Header
        exit="close"
        exitLabel="Close editor"
        onExit={requestClose}
        actions={<Button label="Save" size="compact" onPress={actions.saveEntry} />}
      >
        <SaveIndicator form={form} status={persistence.autosaveStatus} />
      </Header>
      <Column gap="sm" style={styles.pinnedBars}>
        {!areBarsHidden && (
          <SegmentedControl segments={editorParts} value={partId} onChange={openPart} />
        )}
        {isPromptPinned && <PinnedText label="To reflect on" tone="violet" text={prompt} />}
        {!isPromptPinned && partId !== 'notice' && <PinnedThought form={form} />}
      </Column>
    </>
  );
  const footer = (
    <EditorFooter
      isLastPart={nextPartId === undefined}
      onDelete={() => setOverlay('delete')}
      onAnalyse={actions.analyseEntry}
      onContinue={nextPartId ? () => openPart(nextPartId) : actions.saveEntry}
    />
  );

  return (
    <Screen scrollRef={scrollRef} header={header} footer={!areBarsHidden && footer}>
      <SaveFailure persistence={persistence} actions={actions} />
      {fieldLocations
        .filter((location) => location.partId === partId)
        .map(({ fieldId }) => (
          <View
            key={fieldId}
            onLayout={(event) => recordFieldOffset(fieldId, event.nativeEvent.layout.y)}
            style={styles.field}
          >
            <EditorField form={form} fieldId={fieldId} />
          </View>
        ))}
      <DeleteEntryDialog
        isOpen={overlay === 'delete'}
        onConfirm={() => closeOverlay(actions.deleteEntry)}
        onCancel={() => closeOverlay()}
      />
      <UnsavedEditsSheet
        isOpen={overlay === 'unsaved-edits'}
        onSave={() => closeOverlay(actions.saveEntry)}
        onKeep={() => closeOverlay(actions.closeEditor)}
        onDiscard={() => closeOverlay(actions.discardEdits)}
        onClose={() => closeOverlay()}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  pinnedBars: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  field: { paddingBottom: spacing.sm },
});
