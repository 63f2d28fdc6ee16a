import { yupResolver } from '@hookform/resolvers/yup';
import { useController, useForm, useWatch, type DefaultValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { FormDateTimeField, FormTextField, useErrorText } from '../../../components/care/FormFields';
import { FormScreen } from '../../../components/care/FormScreen';
import { ChoiceChips } from '../../../components/ChoiceChips';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { checkupSchema } from '../../../domain/care/schemas';
import { useToday } from '../../../hooks/useClock';
import { deleteCheckup, saveCheckup } from '../../../services/care/checkups';
import { CHECKUP_TYPES, type CheckupInput } from '../../../types/care';
import { NextDateField } from './NextDateField';

type Props = { checkupId?: string; defaultValues: DefaultValues<CheckupInput> };

export const CheckupEditor = ({ checkupId, defaultValues }: Props) => {
  const { t } = useTranslation();
  const today = useToday();
  const form = useForm<CheckupInput>({ resolver: yupResolver(checkupSchema), defaultValues });
  const { control, setValue } = form;
  const { field: typeField, fieldState: typeState } = useController({ control, name: 'type' });
  const typeError = useErrorText(typeState.error);
  const date = useWatch({ control, name: 'date' });

  const setStatus = (status: 'done' | 'planned') =>
    setValue('date', status === 'done' ? (date ?? defaultValues.date ?? today) : null, { shouldDirty: true });

  return (
    <FormScreen
      title={t(defaultValues.type ? `care.checkups.types.${defaultValues.type}` : 'care.checkups.addTitle')}
      form={form}
      saveValues={(services, values) => saveCheckup(services, values, checkupId)}
      deletion={
        checkupId
          ? { area: 'checkups', deleteRecord: (services) => deleteCheckup(services, checkupId) }
          : undefined
      }
    >
      <Card>
        {!defaultValues.type && (
          <ChoiceChips
            label={t('care.checkups.type')}
            choices={CHECKUP_TYPES.map((type) => ({ value: type, label: t(`care.checkups.types.${type}`) }))}
            value={typeField.value}
            onChange={typeField.onChange}
            error={typeError}
          />
        )}
        <FormTextField
          control={control}
          name="name"
          label={t('care.checkups.name')}
          hint={typeField.value === 'other' ? undefined : t('care.checkups.nameHint')}
        />
      </Card>
      <Card>
        <SegmentedControl
          label={t('care.checkups.status')}
          choices={[
            { value: 'done', label: t('care.checkups.statusDone') },
            { value: 'planned', label: t('care.checkups.statusPlanned') },
          ]}
          value={date ? 'done' : 'planned'}
          onChange={setStatus}
        />
        {date ? (
          <>
            <FormDateTimeField
              control={control}
              name="date"
              mode="date"
              label={t('common.date')}
              maximumDate={today}
            />
            <FormTextField
              control={control}
              name="result"
              label={t('care.checkups.result')}
              hint={t('care.checkups.resultHint')}
            />
          </>
        ) : null}
      </Card>
      <NextDateField baseDate={date ?? today} />
    </FormScreen>
  );
};
