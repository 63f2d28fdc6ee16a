import { useNavigation } from '@react-navigation/native';
import Cloud from 'lucide-react-native/icons/cloud';
import KeyRound from 'lucide-react-native/icons/key-round';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { FactList } from '../../../components/FactList';
import { PageTitle } from '../../../components/PageTitle';
import { Screen } from '../../../components/Screen';
import { StackHeader } from '../../../components/StackHeader';
import { usePinConfirmation } from '../../../hooks/usePinConfirmation';
import { useServiceAction } from '../../../hooks/useServiceAction';

export const BackupIntroduction = () => {
  const { t } = useTranslation(undefined, { keyPrefix: 'backup' });
  const navigation = useNavigation();
  const confirmPin = usePinConfirmation();
  const { runAction } = useServiceAction();

  // The setup shows a sync code, with which all later backups can be read.
  const startSetup = () =>
    runAction(async () => {
      if (await confirmPin()) navigation.navigate('BackupSetup');
    });

  return (
    <Screen
      header={<StackHeader title={t('title')} />}
      hero={<PageTitle title={t('intro.title')} message={t('intro.message')} />}
      footer={
        <>
          <Button label={t('intro.setUp')} onPress={startSetup} />
          <Button
            label={t('actions.restore')}
            variant="plain"
            onPress={() => navigation.navigate('Restore')}
          />
        </>
      }
    >
      <FactList
        facts={[
          { icon: KeyRound, title: t('intro.encryptedTitle'), message: t('intro.encryptedMessage') },
          { icon: Cloud, title: t('intro.ownCloudTitle'), message: t('intro.ownCloudMessage') },
          { icon: RefreshCw, title: t('intro.automaticTitle'), message: t('intro.automaticMessage') },
        ]}
      />
    </Screen>
  );
};
