import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { reportError } from '../services/reportError';
import { useConfirm } from './useConfirm';
import { useServices } from './useServices';

interface WriteAction {
  /** Runs `write` unless one is in progress, and tells the user when it fails. */
  runWrite: (write: () => Promise<unknown>) => void;
  /** Asks `question`, then runs `deleteRecord` as a write if the user confirms. */
  confirmAndDelete: (
    question: { title: string; message: string },
    deleteRecord: () => Promise<unknown>,
  ) => void;
  isWriting: boolean;
}

export function useWriteAction(): WriteAction {
  const { t } = useTranslation();
  const { dialog } = useServices();
  const askConfirmation = useConfirm();
  const [isWriting, setIsWriting] = useState(false);
  // A second tap can arrive before the render that disables the control.
  const isWritingRef = useRef(false);

  function runWrite(write: () => Promise<unknown>): void {
    if (isWritingRef.current) return;
    isWritingRef.current = true;
    setIsWriting(true);
    write()
      .catch((error: unknown) => {
        reportError('Write failed', error);
        dialog.alert({
          title: t('common.saveFailed.title'),
          message: t('common.saveFailed.message'),
          closeLabel: t('common.close'),
        });
      })
      .finally(() => {
        isWritingRef.current = false;
        setIsWriting(false);
      });
  }

  return {
    runWrite,
    isWriting,
    confirmAndDelete: (question, deleteRecord) =>
      runWrite(async () => {
        if (await askConfirmation({ ...question, confirmLabel: t('common.delete') }))
          await deleteRecord();
      }),
  };
}
