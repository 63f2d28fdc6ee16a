import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useBackupSummary } from '../../../components/backup/useBackupSummary';
import { IconTile } from '../../../components/IconTile';
import { Text } from '../../../components/Text';
import type { BackupOverview } from '../../../services/backup/loadBackupOverview';
import { SPACING } from '../../../theme/tokens';

const STATE_ICONS = { upToDate: CloudCheck, queued: CloudUpload, running: CloudUpload, manual: CloudOff };

export const BackupStatusHero = ({ overview }: { overview: BackupOverview }) => {
  const { t } = useTranslation();
  const summary = useBackupSummary();
  const state = overview.target ? overview.state : 'manual';
  const hasFailed = state === 'queued' && overview.failureReason !== null;

  return (
    <View style={styles.hero}>
      <IconTile
        icon={hasFailed ? CloudAlert : STATE_ICONS[state]}
        tone={hasFailed ? 'change' : 'accent'}
        size={64}
      />
      <Text variant="screenTitle" role="heading" align="center" maxScale={1.5} style={styles.title}>
        {t(`backup.status.${state}`)}
      </Text>
      <Text color="secondaryText" align="center">
        {state === 'manual' ? t('backup.status.manualMessage') : summary}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: SPACING.xs, paddingBottom: SPACING.xs },
  title: { marginTop: SPACING.sm },
});
