import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { useConfirmation, useToast } from '../../hooks/useOverlay';
import { useServiceAction } from '../../hooks/useServiceAction';
import type { Services } from '../../services/createServices';
import { Button } from '../Button';

export type Deletion = {
  /** Selects the texts. */
  area: 'appointments' | 'checkups' | 'labs';
  deleteRecord: (services: Services) => Promise<void>;
};

type Props = Deletion & { onDeleted: () => void };

/** Asks, deletes and confirms. */
export const DeleteButton = ({ area, deleteRecord, onDeleted }: Props) => {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const { runAction } = useServiceAction();

  const confirmAndDelete = () =>
    runAction(async (services) => {
      const isConfirmed = await requestConfirmation({
        title: t(`care.${area}.deleteTitle`),
        message: t(`care.${area}.deleteMessage`),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await deleteRecord(services);
      showToast({ message: t(`care.${area}.deleted`) });
      onDeleted();
    });

  return (
    <Button
      label={t(`care.${area}.delete`)}
      icon={Trash}
      variant="plain"
      tone="bleeding"
      onPress={confirmAndDelete}
    />
  );
};
