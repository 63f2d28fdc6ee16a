import { createStore } from 'zustand/vanilla';
import { ImportError } from '../../domain/imports/ImportError';
import type { BackupContents } from '../../types/backup';
import type { StoredFile } from '../../types/files';
import type { ImportAnswers, ImportedHistory } from '../../types/imports';
import { restoreBackup } from '../backup/restoreBackup';
import type { Services } from '../createServices';
import { importHistory, previewHistory, type ImportControls } from './importHistory';
import { pickImportFile, readImportFile } from './readImportFile';

export type ImportStep =
  | { name: 'choose' }
  | { name: 'password'; wrongPassword?: string }
  | { name: 'dateOrder'; example: string }
  | { name: 'preview' | 'done'; history: ImportedHistory }
  | { name: 'replace'; contents: BackupContents };

/** `cancel` is missing while a task cannot be cancelled. */
export type ImportTask = { name: 'reading' | 'writing'; fraction: number; cancel?: () => void };

/** While `task` runs, `step` is where a failure or a cancellation returns to, with its `error`. */
type ImportState = { step: ImportStep; task: ImportTask | null; error: unknown };

const INITIAL_STATE: ImportState = { step: { name: 'choose' }, task: null, error: null };

const getQuestionStep = (error: unknown, { password }: ImportAnswers): ImportStep | null => {
  if (!(error instanceof ImportError)) return null;
  if (error.reason === 'dateOrderRequired') return { name: 'dateOrder', example: error.example?.value ?? '' };
  if (error.reason === 'wrongPassword') return { name: 'password', wrongPassword: password };
  return error.reason === 'passwordRequired' ? { name: 'password' } : null;
};

/** The state of one visit to the Import screen. It lives outside React, so a long read continues under the lock. */
export const createImportFlow = (services: Services) => {
  const store = createStore<ImportState>(() => INITIAL_STATE);
  let pendingFile: { file: StoredFile; answers: ImportAnswers } | null = null;
  let isPicking = false;

  /** The picked copy is not encrypted, so it is kept only while a question about it is open. */
  const deletePendingFile = async () => {
    const file = pendingFile?.file;
    pendingFile = null;
    if (!file) return;
    await services.fileStore
      .deleteFile(file)
      .catch((error: unknown) => services.log.record('import.deleteFailed', error));
  };

  const recordFailure = (error: unknown) => {
    if (!(error instanceof ImportError)) services.log.record('import.failed', error);
    store.setState({ task: null, error });
  };

  /** Resolves to true when `operation` succeeded. A call made while a task runs is ignored. */
  const runTask = async (
    name: ImportTask['name'],
    operation: (controls: ImportControls) => Promise<ImportStep>,
    { isCancellable = true } = {},
  ): Promise<boolean> => {
    if (store.getState().task) return false;
    const controller = new AbortController();
    const cancel = isCancellable ? () => controller.abort() : undefined;
    const onProgress = (fraction: number) =>
      store.setState({ task: { name, fraction, cancel }, error: null });
    onProgress(0);
    try {
      store.setState({ step: await operation({ signal: controller.signal, onProgress }), task: null });
      return true;
    } catch (error) {
      recordFailure(error);
      return false;
    }
  };

  const readPendingFile = (newAnswers: ImportAnswers) =>
    runTask('reading', async (controls) => {
      if (!pendingFile) return { name: 'choose' };
      const answers = Object.assign(pendingFile.answers, newAnswers);
      try {
        const parsed = await readImportFile(services, pendingFile.file, answers, controls);
        await deletePendingFile();
        if (parsed.kind === 'dataExport') return { name: 'replace', contents: parsed.contents };
        return { name: 'preview', history: await previewHistory(services, parsed.history) };
      } catch (error) {
        const questionStep = getQuestionStep(error, answers);
        if (questionStep) return questionStep;
        await deletePendingFile();
        store.setState({ step: { name: 'choose' } });
        throw error;
      }
    });

  const chooseFile = async () => {
    if (isPicking) return;
    isPicking = true;
    const file = await pickImportFile(services).catch(recordFailure);
    isPicking = false;
    if (!file) return;
    pendingFile = { file, answers: {} };
    await readPendingFile({});
  };

  return {
    store,
    chooseFile,
    answerQuestion: readPendingFile,
    saveHistory: (history: ImportedHistory) =>
      runTask('writing', async (controls) => ({
        name: 'done',
        history: await importHistory(services, history, controls),
      })),
    replaceAllData: (contents: BackupContents) =>
      runTask(
        'writing',
        async ({ onProgress }) => {
          await restoreBackup(services, contents, { onProgress });
          return { name: 'choose' };
        },
        { isCancellable: false },
      ),
    /** Cancels a running task, or else returns to the first step. */
    reset: async () => {
      const { task } = store.getState();
      if (task) return task.cancel?.();
      store.setState(INITIAL_STATE);
      await deletePendingFile();
    },
  };
};

export type ImportFlow = ReturnType<typeof createImportFlow>;
