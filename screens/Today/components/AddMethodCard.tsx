import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ListCard } from '../../../components/ListCard';

export const AddMethodCard = ({ isCompact = false }: { isCompact?: boolean }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const label = t('today.firstMethod.action');
  const openForm = () => navigation.navigate('SourceForm');

  if (isCompact)
    return (
      <ListCard icon={Plus} title={label} subtitle={t('today.firstMethod.shortMessage')} onPress={openForm} />
    );
  return (
    <EmptyState title={t('today.firstMethod.title')} message={t('today.firstMethod.message')}>
      <Button icon={Plus} label={label} onPress={openForm} />
    </EmptyState>
  );
};
