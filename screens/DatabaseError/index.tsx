import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import BellOff from 'lucide-react-native/icons/bell-off';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Hint } from '../../components/Hint';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/ListCard';
import { PinRequestHost } from '../../components/lock/PinRequestHost';
import { useEraseConfirmation } from '../../components/lock/useEraseConfirmation';
import { PageTitle } from '../../components/PageTitle';
import { Screen } from '../../components/Screen';
import { DatabaseKeyMissingError, NewerSchemaError } from '../../database/errors';
import { usePinConfirmation } from '../../hooks/usePinConfirmation';
import { useServiceAction } from '../../hooks/useServiceAction';
import { deleteAllData } from '../../services/deleteAllData';
import { isStorageFullError } from '../../services/isStorageFullError';
import { SPACING } from '../../theme/tokens';
import { RestoreFlow } from '../Restore/RestoreFlow';

type Props = { error: unknown; onRetry: () => void };

const getCause = (error: unknown) => {
  if (error instanceof DatabaseKeyMissingError) return 'keyMissing';
  if (error instanceof NewerSchemaError) return 'newerVersion';
  return isStorageFullError(error) ? 'storageFull' : 'unknown';
};

export const DatabaseErrorScreen = ({ error, onRetry }: Props) => {
  const { t } = useTranslation();
  const confirmPin = usePinConfirmation();
  const confirmErase = useEraseConfirmation();
  const { runAction } = useServiceAction();
  const [isRestoring, setIsRestoring] = useState(false);

  // The stored sync code opens the backups, so it stays behind the PIN.
  const startRestore = () => runAction(async () => setIsRestoring(await confirmPin()));

  // As with a forgotten PIN, erasing needs no PIN and keeps the backups.
  const eraseData = () =>
    runAction(async (services) => {
      if (!(await confirmErase())) return;
      await deleteAllData(services);
      onRetry();
    });

  if (isRestoring) {
    return (
      <RestoreFlow localDataState="unreadable" onCancel={() => setIsRestoring(false)} onRestored={onRetry} />
    );
  }
  return (
    <PinRequestHost>
      <Screen
        hero={
          <>
            <View style={styles.icon}>
              <IconTile icon={ShieldAlert} tone="change" size={64} />
            </View>
            <PageTitle
              title={t('lock.databaseError.title')}
              message={t(`lock.databaseError.${getCause(error)}`)}
            />
          </>
        }
        footer={<Button label={t('common.retry')} onPress={onRetry} />}
      >
        <Banner icon={BellOff} message={t('lock.databaseError.reminders')} />
        <ListCard
          icon={ArchiveRestore}
          title={t('backup.actions.restore')}
          subtitle={t('lock.databaseError.restoreMessage')}
          onPress={startRestore}
        />
        <ListCard
          icon={Trash2}
          tone="bleeding"
          title={t('lock.erase.startAgain')}
          subtitle={t('lock.databaseError.eraseMessage')}
          onPress={eraseData}
        />
        <Hint text={t('lock.databaseError.unchanged')} />
      </Screen>
    </PinRequestHost>
  );
};

const styles = StyleSheet.create({ icon: { paddingTop: 2 * SPACING.xxl, paddingHorizontal: SPACING.xs } });
