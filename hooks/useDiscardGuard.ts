import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from './useOverlay';

/** Returns a function that asks whether unsaved input may be discarded. */
export const useDiscardConfirmation = (): (() => Promise<boolean>) => {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  return () =>
    requestConfirmation({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
};

/** Asks before the screen is removed while `isDirty`. Call the returned function after saving, before leaving. */
export const useDiscardGuard = (isDirty: boolean): (() => void) => {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const isReleasedRef = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    if (isReleasedRef.current) navigation.dispatch(data.action);
    else void confirmDiscard().then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });

  return () => {
    isReleasedRef.current = true;
  };
};
