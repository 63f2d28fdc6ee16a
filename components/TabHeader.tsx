import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';

type Props = {
  title: string;
  caption?: string;
  /** Replaces the settings button. */
  trailing?: ReactNode;
};

export const TabHeader = ({ title, caption, trailing }: Props) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <View style={styles.text}>
        {caption !== undefined && (
          <Text variant="secondary" maxScale={1.5}>
            {caption}
          </Text>
        )}
        <Text variant="screenTitle" role="heading" maxScale={1.4}>
          {title}
        </Text>
      </View>
      {trailing ?? (
        <IconButton
          label={t('common.settings')}
          icon={Settings}
          onPress={() => navigation.navigate('Settings')}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.xl,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  text: { flex: 1 },
});
