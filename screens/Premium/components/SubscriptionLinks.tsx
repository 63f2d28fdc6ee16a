import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Hint } from '../../../components/Hint';
import { ListCard } from '../../../components/ListCard';
import { SectionHeader } from '../../../components/SectionHeader';
import { useToast } from '../../../hooks/useOverlay';
import { useServiceAction } from '../../../hooks/useServiceAction';
import type { Services } from '../../../services/createServices';
import { restorePremium } from '../../../services/premium/subscription';

export const SubscriptionLinks = ({ canManage }: { canManage: boolean }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const { runAction, isRunning } = useServiceAction();

  const runStoreAction = (action: (services: Services) => Promise<void>) =>
    runAction((services) =>
      action(services).catch((error: unknown) => {
        services.log.record('storeAction.failed', error);
        showToast({ message: t('premium.storeUnreachable'), isError: true });
      }),
    );

  const restorePurchase = async (services: Services) => {
    const isActive = await restorePremium(services);
    showToast({ message: t(isActive ? 'premium.restored' : 'premium.nothingToRestore'), isError: !isActive });
  };

  return (
    <>
      <SectionHeader title={t('premium.subscription')} />
      {canManage && (
        <ListCard
          title={t('premium.manage')}
          onPress={() => runStoreAction(({ billing }) => billing.openManagement())}
        />
      )}
      <ListCard
        title={t('premium.restore')}
        subtitle={isRunning ? t('premium.contactingStore') : undefined}
        onPress={() => runStoreAction(restorePurchase)}
      />
      <ListCard
        title={t('premium.terms')}
        onPress={() => runAction(({ device, billing }) => device.openUrl(billing.termsUrl))}
      />
      <ListCard title={t('premium.privacy')} onPress={() => navigation.navigate('About')} />
      <Hint text={t('premium.renewalTerms')} />
    </>
  );
};
