import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../hooks/useOverlay';

/** Returns a function that asks whether all data may be deleted. */
export const useEraseConfirmation = () => {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  return ({ includesBackups = false } = {}): Promise<boolean> =>
    requestConfirmation({
      title: t('lock.erase.confirmTitle'),
      message: t(includesBackups ? 'lock.erase.confirmWithBackups' : 'lock.erase.confirmMessage'),
      confirmLabel: t('lock.erase.confirm'),
      isDestructive: true,
    });
};
