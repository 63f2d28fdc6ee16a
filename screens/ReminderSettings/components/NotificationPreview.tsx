import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppIcon } from '../../../components/AppIcon';
import { Text } from '../../../components/Text';
import { RADIUS, SPACING } from '../../../theme/tokens';
import { createStyleHook } from '../../../theme/useTheme';

export const NotificationPreview = ({ text }: { text: string }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={t('today.reminderSettings.preview', { text })}
      style={styles.notification}
    >
      <AppIcon size={40} />
      <View style={styles.text}>
        <View style={styles.header}>
          <Text variant="label">{t('common.appName')}</Text>
          <Text variant="caption">{t('today.reminderSettings.now')}</Text>
        </View>
        <Text>{text}</Text>
      </View>
    </View>
  );
};

const useStyles = createStyleHook((colors) => ({
  notification: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.panel,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  text: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
}));
