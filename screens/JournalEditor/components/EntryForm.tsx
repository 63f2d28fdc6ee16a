import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useRef } from 'react';
import { Controller, useForm, type FieldErrors } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { useCycleText } from '../../../components/cycle/useCycleText';
import { DateTimeField } from '../../../components/DateTimeField';
import { FieldError } from '../../../components/FieldError';
import { FieldRow } from '../../../components/FieldRow';
import { IconButton } from '../../../components/IconButton';
import { useEntryLogger } from '../../../components/journal/useEntryLogger';
import { Screen, type ScreenScrollRef } from '../../../components/Screen';
import { StackHeader } from '../../../components/StackHeader';
import { isCycleShown } from '../../../domain/cycle/buildCycleOverview';
import { hasJournalContent } from '../../../domain/journal/hasJournalContent';
import {
  createJournalFormSchema,
  toJournalEntryInput,
  toJournalFormValues,
  type JournalFormValues,
} from '../../../domain/journal/journalForm';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useToast } from '../../../hooks/useOverlay';
import { useProfile } from '../../../hooks/useProfile';
import { useRetainedForm } from '../../../hooks/useRetainedForm';
import { useServiceAction } from '../../../hooks/useServiceAction';
import type { Services } from '../../../services/createServices';
import {
  removeJournalEntry,
  restoreJournalEntry,
  updateJournalEntry,
} from '../../../services/journal/journalEntries';
import type { JournalEntry, JournalEntryInput } from '../../../types/journal';
import { getLaterDate } from '../../../utils/localDate';
import { FeelingFields } from './FeelingFields';
import { FertilityFields } from './FertilityFields';
import { NoteFields } from './NoteFields';
import { SexFields } from './SexFields';

type Props = {
  /** Null for a new entry. */
  entry: JournalEntry | null;
  initialInput: JournalEntryInput;
};

export const EntryForm = ({ entry, initialInput }: Props) => {
  const { t, formatter, today } = useCycleText();
  const navigation = useNavigation();
  const profile = useProfile();
  const showToast = useToast();
  const { runAction } = useServiceAction();
  const scrollRef = useRef<ScreenScrollRef>(null);
  const maximumDate = getLaterDate(today, entry?.date ?? today);
  const form = useForm<JournalFormValues>({
    defaultValues: toJournalFormValues(initialInput, formatter.temperatureUnit),
    resolver: yupResolver(createJournalFormSchema(t, maximumDate)),
  });
  useRetainedForm('journalEntry', form);
  const { control, formState } = form;
  const releaseGuard = useDiscardGuard(formState.isDirty);

  const leaveScreen = () => {
    releaseGuard();
    navigation.goBack();
  };
  const logEntry = useEntryLogger(leaveScreen);

  const changeEntry = (
    savedEntry: JournalEntry,
    message: string,
    change: (services: Services) => Promise<void>,
  ) =>
    runAction(async (services) => {
      await change(services);
      showToast({ message, onUndo: () => restoreJournalEntry(services, savedEntry) });
      leaveScreen();
    });

  const isFertilityFirst = profile.lifeStage === 'tryingToConceive';
  const revealTemperatureError = ({ temperatureText }: FieldErrors<JournalFormValues>) => {
    if (!temperatureText) return;
    if (isFertilityFirst) scrollRef.current?.scrollTo({ y: 0 });
    else scrollRef.current?.scrollToEnd();
  };

  const saveValues = (values: JournalFormValues) => {
    const input = toJournalEntryInput(values);
    if (!hasJournalContent(input)) showToast({ message: t('journal.errors.emptyEntry'), isError: true });
    else if (!entry) logEntry(input);
    else
      changeEntry(entry, t('journal.toasts.updated'), (services) =>
        updateJournalEntry(services, entry, input),
      );
  };

  const hasFertilityValues = Boolean(entry?.basalTemp ?? entry?.mucus ?? entry?.ovulationTest);
  const fertilityFields = (isCycleShown(profile) || hasFertilityValues) && (
    <FertilityFields control={control} />
  );

  // The field with the error can be scrolled out of view, so the footer names it.
  const { errors } = formState;
  const invalidField =
    (errors.temperatureText && t('journal.basalTemp')) ??
    (errors.note && t('journal.note')) ??
    (errors.date && t('common.date'));

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <StackHeader
          title={t(entry ? 'journal.editor.editTitle' : 'journal.editor.newTitle')}
          trailing={
            entry && (
              <IconButton
                label={t('journal.editor.delete')}
                icon={Trash}
                onPress={() =>
                  changeEntry(entry, t('journal.toasts.deleted'), (services) =>
                    removeJournalEntry(services, entry.id),
                  )
                }
              />
            )
          }
        />
      }
      footer={
        <>
          <FieldError message={invalidField && t('journal.errors.notSaved', { field: invalidField })} />
          <Button
            label={t('common.save')}
            onPress={() => void form.handleSubmit(saveValues, revealTemperatureError)()}
          />
        </>
      }
    >
      <Card>
        <FieldRow>
          <Controller
            control={control}
            name="date"
            render={({ field, fieldState }) => (
              <DateTimeField
                mode="date"
                label={t('common.date')}
                value={field.value}
                maximumDate={maximumDate}
                onChange={field.onChange}
                error={fieldState.error?.message}
              />
            )}
          />
          <Controller
            control={control}
            name="time"
            render={({ field }) => (
              <DateTimeField
                mode="time"
                label={t('common.time')}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </FieldRow>
      </Card>
      {isFertilityFirst && fertilityFields}
      <FeelingFields control={control} />
      <NoteFields control={control} />
      <SexFields control={control} />
      {!isFertilityFirst && fertilityFields}
    </Screen>
  );
};
