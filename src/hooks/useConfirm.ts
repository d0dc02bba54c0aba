import { useTranslation } from 'react-i18next';

import type { Confirmation } from '../services/dialog';
import { useServices } from './useServices';

/** Returns a function that asks before a destructive action and resolves to the user's answer. */
export function useConfirm(): (question: Omit<Confirmation, 'cancelLabel'>) => Promise<boolean> {
  const { t } = useTranslation();
  const { dialog } = useServices();
  return (question) => dialog.confirm({ ...question, cancelLabel: t('common.cancel') });
}
