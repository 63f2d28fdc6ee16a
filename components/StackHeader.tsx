import { NavigationContext } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';

type Props = {
  title?: string;
  /** Defaults to leaving the screen. Required outside a navigator. */
  onBack?: () => void;
  trailing?: ReactNode;
};

export const StackHeader = ({ title, onBack, trailing }: Props) => {
  const { t } = useTranslation();
  const navigation = useContext(NavigationContext);
  return (
    <View style={styles.header}>
      <IconButton
        label={t('common.back')}
        icon={ChevronLeft}
        onPress={onBack ?? (() => navigation?.goBack())}
      />
      <View style={styles.title}>
        {title !== undefined && (
          <Text variant="stackTitle" role="heading" numberOfLines={2} maxScale={1.4}>
            {title}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.md,
  },
  title: { flex: 1 },
});
