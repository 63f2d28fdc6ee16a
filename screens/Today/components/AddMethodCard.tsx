import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ListCard } from '../../../components/ListCard';
import { SPACING } from '../../../theme/tokens';

export const AddMethodCard = ({ isCompact = false }: { isCompact?: boolean }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const label = t('today.firstMethod.action');
  const openForm = () => navigation.navigate('SourceForm');

  if (isCompact) {
    const subtitle = t('today.firstMethod.shortMessage');
    return (
      <ListCard icon={Plus} title={label} subtitle={subtitle} style={styles.compact} onPress={openForm} />
    );
  }
  return (
    <EmptyState title={t('today.firstMethod.title')} message={t('today.firstMethod.message')}>
      <Button icon={Plus} label={label} onPress={openForm} />
    </EmptyState>
  );
};

const styles = StyleSheet.create({ compact: { marginTop: SPACING.sm } });
