import { formatCount, MAX_PDF_ENTRIES } from '@cbt/core';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';

import { EntryExcerpt } from './entry-excerpt';
import { EntryPicker } from './entry-picker';
import { ExportSwitches } from './export-switches';
import { FormatPicker } from './format-picker';
import { ScopePicker } from './scope-picker';
import { useExport, useExportIds } from './use-export';
import { useExportScope } from './use-export-scope';
import { LoadFailureNotice } from '../../components/load-failure-notice';
import { TaskButton } from '../../components/task-button';
import { useToday } from '../../services/use-clock';
import type { ExportOptions } from '../../storage/export';
import { tables } from '../../storage/tables';
import { useRecord } from '../../storage/use-records';
import { Card } from '../../ui/card';
import { FieldError } from '../../ui/field-error';
import { Header } from '../../ui/header';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { COMPACT_FONT_SCALE } from '../../ui/tokens';

const DEFAULT_OPTIONS: ExportOptions = {
  format: 'pdf',
  includePractice: true,
  includeAnswers: false,
  includeAnalyses: false,
};

function SingleEntryCard({ entryId }: { entryId: string }): ReactElement | null {
  const { data: entry } = useRecord(tables.entries, entryId);
  const today = useToday();
  if (!entry) return null;
  return (
    <Card accessible>
      <EntryExcerpt entry={entry} today={today} />
    </Card>
  );
}

function describeContents(entryCount: number, sessionCount: number): string {
  const entryText = entryCount > 0 ? formatCount(entryCount, 'entry', 'entries') : 'No entries';
  if (sessionCount === 0) return entryText;
  return `${entryText}, ${formatCount(sessionCount, 'practice session')}`;
}

export function ExportForm({ entryId }: { entryId: string | undefined }): ReactElement {
  const scopeState = useExportScope(entryId);
  const { scope, entryIds, toggleEntry } = scopeState;
  const [options, setOptions] = useState(DEFAULT_OPTIONS);
  const [isPickingEntries, setIsPickingEntries] = useState(false);
  const { status, data: exportIds, retry } = useExportIds(scope);
  const { progressPercent, shareExport } = useExport(scope, options);

  const canIncludePractice = scope.kind !== 'entries' && options.format !== 'csv';
  const hasPractice = canIncludePractice && options.includePractice;
  const entryCount = exportIds?.entryIds.length ?? 0;
  const sessionCount = hasPractice ? (exportIds?.sessionIds.length ?? 0) : 0;
  const isTooLongForPdf = options.format === 'pdf' && entryCount > MAX_PDF_ENTRIES;

  if (isPickingEntries) {
    return (
      <EntryPicker
        selectedIds={entryIds}
        onToggle={toggleEntry}
        onClose={() => setIsPickingEntries(false)}
      />
    );
  }
  const footer = (
    <>
      <Text
        variant="footnote"
        color="textSecondary"
        align="center"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        Anyone with the file can read it.
      </Text>
      <TaskButton
        label={options.format === 'pdf' ? 'Share report' : 'Share file'}
        icon={Share}
        disabled={entryCount + sessionCount === 0 || isTooLongForPdf}
        progressLabel="Preparing your file"
        progressPercent={progressPercent}
        onPress={shareExport}
      />
    </>
  );
  return (
    <Screen header={<Header title="Export" />} footer={footer}>
      <Text variant="heading">
        {entryId ? 'Share this entry' : 'What would you like to share?'}
      </Text>
      {entryId ? (
        <SingleEntryCard entryId={entryId} />
      ) : (
        <ScopePicker
          state={scopeState}
          contentsText={exportIds ? describeContents(entryCount, sessionCount) : 'Your entries'}
          onPickEntries={() => setIsPickingEntries(true)}
        />
      )}
      {status === 'failed' && (
        <LoadFailureNotice title="Your entries didn’t load" onRetry={retry} />
      )}
      {isTooLongForPdf && (
        <FieldError
          message={`A PDF holds up to ${MAX_PDF_ENTRIES.toLocaleString('en-GB')} entries. Choose fewer days or another format.`}
        />
      )}
      <FormatPicker
        value={options.format}
        onChange={(format) => setOptions({ ...options, format })}
      />
      <ExportSwitches
        options={options}
        canIncludePractice={canIncludePractice}
        onChange={setOptions}
      />
      <Text variant="footnote" color="textSecondary" align="center">
        Drafts and conversations are never included.
      </Text>
    </Screen>
  );
}
