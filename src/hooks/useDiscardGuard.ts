import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useServices } from './useServices';

/** Asks before leaving a form while `hasUnsavedInput` is true. */
export function useDiscardGuard(hasUnsavedInput: boolean): void {
  const { t } = useTranslation();
  const { dialog } = useServices();
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedInput, ({ data }) => {
    void dialog
      .confirm({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
      })
      .then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });
}
