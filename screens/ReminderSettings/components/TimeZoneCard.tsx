import Globe from 'lucide-react-native/icons/globe';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/ListCard';
import { useConfirmation } from '../../../hooks/useOverlay';
import { useServiceAction } from '../../../hooks/useServiceAction';
import { useServices } from '../../../hooks/useServices';
import { adoptDeviceTimeZone } from '../../../services/reminders/reminderSettings';
import type { TimeZone } from '../../../types/time';
import { getZoneCity } from '../../../utils/getZoneCity';

/** A null `reminderTimeZone` follows the device. */
export const TimeZoneCard = ({ reminderTimeZone }: { reminderTimeZone: TimeZone | null }) => {
  const { t } = useTranslation();
  const { runAction } = useServiceAction();
  const requestConfirmation = useConfirmation();
  const deviceTimeZone = useServices().clock.getTimeZone();
  const timeZone = reminderTimeZone ?? deviceTimeZone;
  const isAway = timeZone !== deviceTimeZone;
  const city = getZoneCity(deviceTimeZone);

  const confirmAdoption = () =>
    runAction(async (services) => {
      const isConfirmed = await requestConfirmation({
        title: t('today.reminderSettings.adoptTitle', { city }),
        message: t('today.reminderSettings.adoptMessage'),
        confirmLabel: t('today.reminderSettings.adoptConfirm'),
      });
      if (isConfirmed) await adoptDeviceTimeZone(services);
    });

  return (
    <ListCard
      icon={Globe}
      tone="appointment"
      title={t('today.reminderSettings.zoneName', { city: getZoneCity(timeZone) })}
      subtitle={
        isAway
          ? t('today.reminderSettings.differsFromPhone', { city })
          : t('today.reminderSettings.followsPhone')
      }
    >
      {isAway && (
        <Button
          isCompact
          variant="tonal"
          label={t('today.reminderSettings.adoptZone', { city })}
          onPress={confirmAdoption}
        />
      )}
    </ListCard>
  );
};
