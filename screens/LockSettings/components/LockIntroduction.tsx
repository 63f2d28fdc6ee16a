import BellRing from 'lucide-react-native/icons/bell-ring';
import EyeOff from 'lucide-react-native/icons/eye-off';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { FactList } from '../../../components/FactList';
import { PageTitle } from '../../../components/PageTitle';
import { Screen } from '../../../components/Screen';
import { StackHeader } from '../../../components/StackHeader';

export const LockIntroduction = ({ onSetPin }: { onSetPin: () => void }) => {
  const { t } = useTranslation(undefined, { keyPrefix: 'lock.settings' });
  return (
    <Screen
      header={<StackHeader title={t('title')} />}
      hero={<PageTitle title={t('offTitle')} message={t('offMessage')} />}
      footer={<Button label={t('setPin')} onPress={onSetPin} />}
    >
      <FactList
        facts={[
          { icon: LockKeyhole, title: t('pinTitle'), message: t('pinMessage') },
          { icon: EyeOff, title: t('coverTitle'), message: t('coverMessage') },
          { icon: BellRing, title: t('remindersTitle'), message: t('remindersMessage') },
        ]}
      />
      <Banner icon={TriangleAlert} message={t('forgottenWarning')} />
    </Screen>
  );
};
