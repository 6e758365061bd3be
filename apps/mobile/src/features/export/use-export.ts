import { formatCount } from '@cbt/core';
import { useMemo } from 'react';

import { useShareGuard } from './use-share-guard';
import { useTask } from '../../components/use-task';
import { useServices } from '../../services/services';
import type { ProgressListener } from '../../storage/batches';
import {
  createExport,
  queryExportIds,
  type ExportIds,
  type ExportOptions,
  type ExportScope,
} from '../../storage/export';
import { useStorage } from '../../storage/storage-provider';
import { tables } from '../../storage/tables';
import {
  useStorageQuery,
  type QueryResult,
  type StorageQuery,
} from '../../storage/use-storage-query';
import { showToast } from '../../ui/toast';

interface ExportTask {
  progressPercent: number | undefined;
  shareExport: () => void;
}

/** `scope` must keep its identity between renders. */
export function useExportIds(scope: ExportScope): QueryResult<ExportIds> {
  const query = useMemo<StorageQuery<ExportIds>>(
    () => ({
      tables: [tables.entries, tables.sessions],
      load: (storage) => queryExportIds(storage, scope),
    }),
    [scope],
  );
  return useStorageQuery(query);
}

export function useExport(scope: ExportScope, options: ExportOptions): ExportTask {
  const storage = useStorage();
  const { clock, files } = useServices();
  const canShare = useShareGuard();
  const { progressPercent, startTask } = useTask();

  async function shareFile(onProgress: ProgressListener): Promise<void> {
    onProgress(0);
    const now = clock.now();
    const { file, unreadableCount } = await createExport(storage, scope, options, now, onProgress);
    if (!canShare()) return;
    if (options.format === 'pdf') await files.sharePdf(file.name, file.content);
    else await files.shareFile(file);
    if (unreadableCount > 0) {
      const itemText = formatCount(unreadableCount, 'damaged item was', 'damaged items were');
      showToast('info', `${itemText} left out.`);
    }
  }

  return {
    progressPercent,
    shareExport: () =>
      startTask(shareFile, () =>
        showToast(
          'error',
          'The file wasn’t made. Your writing is safe. Check your phone’s free space and try again.',
        ),
      ),
  };
}
