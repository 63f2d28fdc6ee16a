import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { LifeStageFields } from '../../components/profile/LifeStageFields';
import { WordFields } from '../../components/profile/WordFields';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { StackHeader } from '../../components/StackHeader';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useToast } from '../../hooks/useOverlay';
import { useProfileDraft } from '../../hooks/useProfileDraft';
import { useServiceAction } from '../../hooks/useServiceAction';
import type { ScreenProps } from '../../navigation/routes';
import { updateProfile } from '../../services/profile';

export const ProfileSettingsScreen = ({ navigation }: ScreenProps<'ProfileSettings'>) => {
  const { t } = useTranslation();
  const showToast = useToast();
  const { runAction } = useServiceAction();
  const { profile, changes, isDirty, changeProfile } = useProfileDraft();
  const releaseGuard = useDiscardGuard(isDirty);

  const saveProfile = () =>
    runAction(async (services) => {
      await updateProfile(services, changes);
      showToast({ message: t('common.saved') });
      releaseGuard();
      navigation.goBack();
    });

  return (
    <Screen
      header={<StackHeader title={t('profile.title')} />}
      footer={<Button label={t('common.save')} onPress={saveProfile} />}
    >
      <WordFields profile={profile} onChange={changeProfile} />
      <SectionHeader title={t('profile.lifeStage')} />
      <LifeStageFields profile={profile} onChange={changeProfile} />
    </Screen>
  );
};
