import type { JournalEntry } from '@cbt/core';
import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactElement } from 'react';

import { editorParts } from './editor-parts';
import { EntryEditor } from './entry-editor';
import { EntryFallbackScreen } from '../../components/entry-fallback-screen';
import { readLastAnalysis } from '../../storage/analyses';
import { loadEditableEntry } from '../../storage/journal-buffer';
import { useStorageQuery, type StorageQuery } from '../../storage/use-storage-query';

type EditorParameters = {
  id: string;
  /** The part to open. */
  part?: string;
  /** The reflection prompt of the entry's analysis to answer. */
  promptIndex?: string;
  /** `analyse` shows at once which fields an analysis needs. */
  validate?: string;
};

interface EditorData {
  entry: JournalEntry | undefined;
  prompt: string | undefined;
}

function createEditorQuery(id: string, promptIndex?: string): StorageQuery<EditorData> {
  return {
    // The query runs once: from then on the form holds the newest version.
    tables: [],
    load: async (storage) => {
      const entry = await loadEditableEntry(storage, id);
      const analysis = promptIndex ? await readLastAnalysis(storage, id) : undefined;
      return { entry, prompt: analysis?.prompts[Number(promptIndex)] };
    },
  };
}

export function EditEntryScreen(): ReactElement {
  const { id, part, promptIndex, validate } = useLocalSearchParams<EditorParameters>();
  const query = useMemo(() => createEditorQuery(id, promptIndex), [id, promptIndex]);
  const { status, data, retry } = useStorageQuery(query);
  if (!data?.entry) return <EntryFallbackScreen status={status} onRetry={retry} />;
  const requestedPart = editorParts.find(({ value }) => value === part);
  return (
    <EntryEditor
      key={data.entry.id}
      initialEntry={data.entry}
      initialPartId={data.prompt ? 'reframe' : requestedPart?.value}
      initialAction={validate === 'analyse' ? validate : undefined}
      prompt={data.prompt}
    />
  );
}
