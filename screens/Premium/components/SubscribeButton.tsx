import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { useToast } from '../../../hooks/useOverlay';
import { useServiceAction } from '../../../hooks/useServiceAction';
import { useServiceQuery } from '../../../hooks/useServiceQuery';
import { loadPremiumPrice, purchasePremium } from '../../../services/premium/subscription';

export const SubscribeButton = () => {
  const { t } = useTranslation();
  const showToast = useToast();
  const { runAction, isRunning } = useServiceAction();
  const { data: price, hasFailed, reload } = useServiceQuery(loadPremiumPrice);

  const startPurchase = () =>
    runAction(async (services) => {
      const outcome = await purchasePremium(services);
      if (outcome === 'purchased') services.device.playHaptic();
      if (outcome === 'failed') showToast({ message: t('premium.purchaseFailed'), isError: true });
      if (outcome === 'unconfirmed') showToast({ message: t('premium.purchaseUnconfirmed'), isError: true });
    });

  return (
    <>
      {hasFailed ? (
        <Button label={t('common.retry')} variant="tonal" onPress={reload} />
      ) : (
        <Button
          label={price === undefined ? t('premium.contactingStore') : t('premium.subscribe', { price })}
          isBusy={isRunning || price === undefined}
          onPress={startPurchase}
        />
      )}
      <Text variant="caption" align="center" maxScale={1.4}>
        {t(hasFailed ? 'premium.storeUnreachable' : 'premium.renewalShort')}
      </Text>
    </>
  );
};
