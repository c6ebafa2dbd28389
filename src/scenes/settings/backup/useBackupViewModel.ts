import {usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import {useExclusiveTask} from 'components/hooks/useExclusiveTask';
import {useToast} from 'components/Toast';
import {exportBook} from 'data/backup/export';
import {MAX_BACKUP_MEGABYTES} from 'data/backup/format';
import {importBackup, type ImportResult} from 'data/backup/import';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {selectSortedRecords} from 'data/redux/selectors';
import {joinParts} from 'formatters/text';
import {getText} from 'i18n';
import {useServices} from 'services/context';

interface Report {
  title: string;
  message: string;
}

interface Progress {
  label: string;
  fraction: number;
}

interface BackupViewModel {
  isBookEmpty: boolean;
  progress: Progress | null;
  report: Report | null;
  startExport: () => void;
  startImport: () => void;
  closeReport: () => void;
}

function createImportReport(result: ImportResult): Report {
  if ('error' in result) {
    return {
      title: getText('backup.importFailed'),
      message: getText(`backup.error.${result.error}`, {
        max: MAX_BACKUP_MEGABYTES,
      }),
    };
  }
  const {addedCount, skippedCount, unreadableCount} = result;
  const parts = [
    getText('backup.added', {count: addedCount}),
    skippedCount > 0 ? getText('backup.skipped', {count: skippedCount}) : null,
    unreadableCount > 0
      ? getText('backup.unreadable', {count: unreadableCount})
      : null,
  ];
  return {
    title: getText('backup.importFinished'),
    message: joinParts(parts, ', '),
  };
}

export function useBackupViewModel(): BackupViewModel {
  const dispatch = useAppDispatch();
  const {documents} = useServices();
  const showToast = useToast();
  const records = useAppSelector(selectSortedRecords);
  const [progress, setProgress] = useState<Progress | null>(null);
  const [report, setReport] = useState<Report | null>(null);

  // Leaving the scene would hide the result, including a failure.
  usePreventRemove(progress !== null, () =>
    showToast(getText('backup.busy'), 'warning'),
  );

  function finishWithReport(finalReport: Report): void {
    setProgress(null);
    setReport(finalReport);
  }

  async function saveBookFiles(): Promise<void> {
    const reportProgress = (fraction: number): void =>
      setProgress({label: getText('backup.exporting'), fraction});
    reportProgress(0);
    const files = await exportBook(records, reportProgress);
    let savedCount = 0;
    while (
      savedCount < files.length &&
      (await documents.saveJsonFile(files[savedCount]))
    ) {
      savedCount += 1;
    }
    setProgress(null);
    if (savedCount === files.length) {
      showToast(getText('backup.exported', {count: records.length}), 'success');
    } else if (savedCount > 0) {
      setReport({
        title: getText('backup.exportFailed'),
        message: getText('backup.partsMissing', {total: files.length}),
      });
    }
  }

  async function importPickedFile(): Promise<void> {
    const file = await documents.pickDocument();
    if (file) {
      const reportProgress = (fraction: number): void =>
        setProgress({label: getText('backup.importing'), fraction});
      reportProgress(0);
      finishWithReport(
        createImportReport(await dispatch(importBackup(file, reportProgress))),
      );
    }
  }

  const runExport = useExclusiveTask(() =>
    finishWithReport({
      title: getText('backup.exportFailed'),
      message: getText('backup.exportFailedMessage'),
    }),
  );
  const runImport = useExclusiveTask(() =>
    finishWithReport(createImportReport({error: 'unreadable'})),
  );

  return {
    isBookEmpty: records.length === 0,
    progress,
    report,
    startExport: () => runExport(saveBookFiles),
    startImport: () => runImport(importPickedFile),
    closeReport: () => setReport(null),
  };
}
