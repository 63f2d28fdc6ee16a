import Globe from 'lucide-react-native/icons/globe';
import { useTranslation } from 'react-i18next';
import { Hint } from '../../../components/Hint';
import { useServices } from '../../../hooks/useServices';
import { getZoneCity } from '../../../utils/getZoneCity';
import { useFormValues } from '../useFormValues';

/** The form's times are in the reminder time zone, which can differ from the device's after travel. */
export const TimeZoneHint = () => {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { timeZone } = useFormValues().setup.context;
  if (timeZone === clock.getTimeZone()) return null;
  return <Hint icon={Globe} text={t('routine.form.timeZoneHint', { city: getZoneCity(timeZone) })} />;
};
