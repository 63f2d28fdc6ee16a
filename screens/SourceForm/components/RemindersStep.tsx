import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { SiteChips } from '../../../components/sites/SiteChips';
import { HibernationNotice } from '../../../components/sources/HibernationNotice';
import { Text } from '../../../components/Text';
import { hasDetailsStep, isDeviceType } from '../../../domain/presets/formSetup';
import { useFormValues } from '../useFormValues';
import { usePreview } from '../usePreview';
import { DoseField } from './DoseField';
import { NameField } from './NameField';
import { ReminderFields } from './ReminderFields';
import { SupplyFields } from './SupplyFields';

export const RemindersStep = () => {
  const { t } = useTranslation();
  const { setup, values, updateValues } = useFormValues();
  const [nextOccurrence] = usePreview();
  const { preset, edit } = setup;
  const { form } = values;
  const isDevice = isDeviceType(preset.type);
  return (
    <>
      <ReminderFields hasChanges={nextOccurrence?.cadence === 'change'} />
      {isDevice && edit === null && nextOccurrence && (
        <HibernationNotice dueDate={nextOccurrence.dueDate} noticeDays={values.reminders.noticeDays} />
      )}
      {(form === 'injection' || form === 'patch') && (
        <Card title={t('routine.form.sites.title')}>
          <Text variant="secondary">{t('routine.form.sites.hint')}</Text>
          <SiteChips
            kind={form}
            selectedSiteIds={values.enabledSiteIds}
            onChange={(enabledSiteIds) => updateValues({ enabledSiteIds })}
          />
        </Card>
      )}
      {!isDevice && form !== 'session' && <SupplyFields />}
      {edit === null && !hasDetailsStep(preset) && (
        <Card>
          <NameField />
          {preset.purpose === 'prevention' && <DoseField />}
        </Card>
      )}
    </>
  );
};
