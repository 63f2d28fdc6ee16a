import { useTranslation } from 'react-i18next';
import { useOverlayStore } from '../hooks/useOverlay';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

export const ConfirmationSheet = () => {
  const { t } = useTranslation();
  const confirmation = useOverlayStore((state) => state.confirmation);
  if (!confirmation) return null;

  const {
    title,
    message,
    confirmLabel,
    cancelLabel = t('common.cancel'),
    isDestructive,
    answer,
  } = confirmation;
  return (
    <Sheet title={title} onClose={() => answer(false)}>
      <Text color="secondaryText">{message}</Text>
      <Button
        label={confirmLabel}
        tone={isDestructive ? 'bleeding' : 'accent'}
        onPress={() => answer(true)}
      />
      <Button label={cancelLabel} variant="tonal" onPress={() => answer(false)} />
    </Sheet>
  );
};
