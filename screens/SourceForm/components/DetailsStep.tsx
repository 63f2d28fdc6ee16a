import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { ChoiceChips } from '../../../components/ChoiceChips';
import { DateTimeField } from '../../../components/DateTimeField';
import { Hint } from '../../../components/Hint';
import { isFormSelectable } from '../../../domain/presets/formSetup';
import { getDefaultSiteIds } from '../../../domain/presets/formValues';
import type { DoseForm } from '../../../types/source';
import { useFormValues } from '../useFormValues';
import { DoseField } from './DoseField';
import { NameField } from './NameField';

const SELECTABLE_FORMS: readonly DoseForm[] = [
  'tablet',
  'capsule',
  'drops',
  'liquid',
  'spray',
  'gel',
  'cream',
  'patch',
  'injection',
  'other',
];

export const DetailsStep = () => {
  const { t } = useTranslation();
  const { setup, values, updateValues } = useFormValues();
  const { type } = setup.preset;
  return (
    <>
      <Card>
        <NameField />
        {setup.edit === null && type !== 'postOp' && <DoseField />}
        {type === 'postOp' && (
          <DateTimeField
            mode="date"
            label={t('routine.form.surgeryDate')}
            hint={t('routine.form.surgeryDateHint')}
            value={values.surgeryDate}
            onChange={(surgeryDate) => updateValues({ surgeryDate })}
            onClear={() => updateValues({ surgeryDate: null })}
          />
        )}
      </Card>
      {isFormSelectable(type) && (
        <Card>
          <ChoiceChips
            label={t('routine.form.form')}
            choices={SELECTABLE_FORMS.map((form) => ({ value: form, label: t(`routine.forms.${form}`) }))}
            value={values.form}
            onChange={(form) => updateValues({ form, enabledSiteIds: getDefaultSiteIds(form) })}
          />
        </Card>
      )}
      {type === 'doxypep' && <Hint text={t('routine.form.doxyPepHint')} />}
    </>
  );
};
