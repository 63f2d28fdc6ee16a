import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

type Props = { title: string; message: string; onRetry: () => void };

export const ErrorState = ({ title, message, onRetry }: Props) => {
  const { t } = useTranslation();
  return (
    <EmptyState icon={CircleAlert} tone="change" title={title} message={message}>
      <Button label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
};
