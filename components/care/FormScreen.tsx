import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { FormProvider, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useToast } from '../../hooks/useOverlay';
import { useRetainedForm } from '../../hooks/useRetainedForm';
import { useServiceAction } from '../../hooks/useServiceAction';
import type { Services } from '../../services/createServices';
import { Button } from '../Button';
import { FieldError } from '../FieldError';
import { Screen } from '../Screen';
import { StackHeader } from '../StackHeader';
import { DeleteButton, type Deletion } from './DeleteButton';

type Props<Values extends FieldValues, Result> = PropsWithChildren<{
  title: string;
  form: UseFormReturn<Values>;
  saveValues: (services: Services, values: Values) => Promise<Result>;
  /** Defaults to leaving the screen. */
  onSaved?: (result: Result) => void;
  /** Adds a delete button. */
  deletion?: Deletion;
}>;

/** A form with a Save button. It keeps its input when saving fails or the app locks, and asks before discarding it. */
export const FormScreen = <Values extends FieldValues, Result>({
  title,
  form,
  saveValues,
  onSaved,
  deletion,
  children,
}: Props<Values, Result>) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const { runAction, isRunning } = useServiceAction();
  const { isDirty, errors } = form.formState;
  const releaseGuard = useDiscardGuard(isDirty);
  useRetainedForm('form', form);

  const submitForm = form.handleSubmit((values) =>
    runAction(async (services) => {
      const result = await saveValues(services, values);
      releaseGuard();
      showToast({ message: t('common.saved') });
      if (onSaved) onSaved(result);
      else navigation.goBack();
    }),
  );

  const leaveAfterDeletion = () => {
    releaseGuard();
    navigation.goBack();
  };

  return (
    <Screen
      header={<StackHeader title={title} />}
      footer={
        <>
          {/* The field with the error may be scrolled out of view. */}
          <FieldError message={Object.keys(errors).length > 0 ? t('care.errors.checkFields') : undefined} />
          <Button label={t('common.save')} isBusy={isRunning} onPress={submitForm} />
        </>
      }
    >
      <FormProvider {...form}>{children}</FormProvider>
      {deletion && <DeleteButton {...deletion} onDeleted={leaveAfterDeletion} />}
    </Screen>
  );
};
