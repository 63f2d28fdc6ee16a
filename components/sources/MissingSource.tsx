import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';

/** Shown when a route names a source that has been deleted. */
export const MissingSource = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState icon={SearchX} title={t('routine.missing.title')} message={t('routine.missing.message')}>
      <Button label={t('routine.missing.action')} onPress={() => navigation.goBack()} />
    </EmptyState>
  );
};
