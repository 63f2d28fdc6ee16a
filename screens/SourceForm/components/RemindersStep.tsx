import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { SiteChips } from '../../../components/sites/SiteChips';
import { HibernationNotice } from '../../../components/sources/HibernationNotice';
import { Text } from '../../../components/Text';
import { hasDetailsStep, isDeviceType } from '../../../domain/presets/formSetup';
import { getSiteKind } from '../../../domain/sites/siteKind';
import { useFormValues } from '../useFormValues';
import { usePreview } from '../usePreview';
import { DoseField } from './DoseField';
import { NameField } from './NameField';
import { ReminderFields } from './ReminderFields';
import { SupplyFields } from './SupplyFields';

export const RemindersStep = () => {
  const { t } = useTranslation();
  const { setup, values, updateValues } = useFormValues();
  const preview = usePreview();
  const { preset, edit } = setup;
  const isDevice = isDeviceType(preset.type);
  const siteKind = getSiteKind(values);
  // Which options apply depends on the schedule's occurrences.
  if (preview === undefined) return null;

  const [nextOccurrence] = preview;
  return (
    <>
      <ReminderFields preview={preview} />
      {isDevice && edit === null && nextOccurrence && (
        <HibernationNotice dueDate={nextOccurrence.dueDate} noticeDays={values.reminders.noticeDays} />
      )}
      {siteKind && (
        <Card title={t('routine.form.sites.title')}>
          <Text variant="secondary">{t('routine.form.sites.hint')}</Text>
          <SiteChips
            kind={siteKind}
            selectedSiteIds={values.enabledSiteIds}
            onChange={(enabledSiteIds) => updateValues({ enabledSiteIds })}
          />
        </Card>
      )}
      {!isDevice && values.form !== 'session' && (
        <SupplyFields hasChanges={nextOccurrence?.cadence === 'change'} />
      )}
      {edit === null && !hasDetailsStep(preset) && (
        <Card>
          <NameField />
          {preset.purpose === 'prevention' && <DoseField />}
        </Card>
      )}
    </>
  );
};
