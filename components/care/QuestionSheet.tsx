import { yupResolver } from '@hookform/resolvers/yup';
import type { PropsWithChildren } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { questionSchema } from '../../domain/care/schemas';
import { useRetainedForm } from '../../hooks/useRetainedForm';
import { useServiceAction } from '../../hooks/useServiceAction';
import type { Services } from '../../services/createServices';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { FormTextField } from './FormFields';

type Props = PropsWithChildren<{
  title: string;
  initialText: string;
  saveText: (services: Services, text: string) => Promise<void>;
  onClose: () => void;
}>;

/** The text field and the Save button of a question. `children` lie between them. */
export const QuestionSheet = ({ title, initialText, saveText, onClose, children }: Props) => {
  const { t } = useTranslation();
  const { runAction, isRunning } = useServiceAction();
  const form = useForm({
    resolver: yupResolver(questionSchema),
    defaultValues: { text: initialText },
  });

  const { control, handleSubmit, formState } = form;
  useRetainedForm('question', form);

  const submitForm = handleSubmit(({ text }) =>
    runAction(async (services) => {
      await saveText(services, text);
      onClose();
    }),
  );

  return (
    <Sheet title={title} isDirty={formState.isDirty} onClose={onClose}>
      <FormTextField control={control} name="text" label={t('care.questions.field')} multiline />
      {children}
      <Button label={t('common.save')} isBusy={isRunning} onPress={submitForm} />
    </Sheet>
  );
};
