import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Confirmation } from '../services/dialog';
import { useServices } from './useServices';

/** Asks `question`, or else whether to discard, before leaving while `hasUnsavedInput` is true. */
export function useDiscardGuard(hasUnsavedInput: boolean, question?: Confirmation): void {
  const { t } = useTranslation();
  const { dialog } = useServices();
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedInput, ({ data }) => {
    void dialog
      .confirm(
        question ?? {
          title: t('common.discard.title'),
          message: t('common.discard.message'),
          confirmLabel: t('common.discard.confirm'),
          cancelLabel: t('common.discard.cancel'),
        },
      )
      .then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });
}
