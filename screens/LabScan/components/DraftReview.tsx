import { yupResolver } from '@hookform/resolvers/yup';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState } from 'react';
import { FormProvider, useFieldArray, useForm, type FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { DrawTimeField } from '../../../components/care/DrawTimeField';
import { useErrorText } from '../../../components/care/FormFields';
import { BLANK_LAB_ROW } from '../../../components/care/LabReportFields';
import { LabRowEditor } from '../../../components/care/LabRowEditor';
import { FieldError } from '../../../components/FieldError';
import { Hint } from '../../../components/Hint';
import { Screen, type ScreenScrollRef } from '../../../components/Screen';
import { StackHeader } from '../../../components/StackHeader';
import { labReportSchema } from '../../../domain/care/schemas';
import { useToast } from '../../../hooks/useOverlay';
import { useRetainedForm } from '../../../hooks/useRetainedForm';
import { useServiceAction } from '../../../hooks/useServiceAction';
import { saveLabResults } from '../../../services/care/labs';
import { SPACING } from '../../../theme/tokens';
import type { LabReportInput, LabRow } from '../../../types/care';
import type { RecognizedPage, ReportDraft, RowLocation } from '../../../types/scan';
import { ReviewDate } from './ReviewDate';
import { ReviewRow } from './ReviewRow';
import { SourceViewer } from './SourceViewer';

/** A row that the user added has no location. */
type ReviewValues = Omit<LabReportInput, 'rows'> & { rows: (LabRow & Partial<RowLocation>)[] };

type Props = {
  title: string;
  draft: ReportDraft;
  pages: RecognizedPage[];
  onSaved: () => void;
  onSkip?: () => void;
};

export const DraftReview = ({ title, draft, pages, onSaved, onSkip }: Props) => {
  const { t } = useTranslation();
  const showToast = useToast();
  const { runAction, isRunning } = useServiceAction();
  const scrollRef = useRef<ScreenScrollRef>(null);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const [pageIndex, setPageIndex] = useState(draft.rows[0]?.pageIndex ?? 0);

  const [date = '', alternativeDate] = draft.dates;
  const form = useForm<ReviewValues>({
    defaultValues: { date: alternativeDate ? '' : date, drawTime: null, rows: draft.rows },
    resolver: yupResolver(labReportSchema),
  });
  useRetainedForm('scanReview', form);
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'rows' });
  const rowsError = useErrorText(form.formState.errors.rows?.root ?? form.formState.errors.rows);
  const selectedRow = selectedIndex === null ? undefined : fields[selectedIndex];

  const selectRow = (index: number) => {
    setSelectedIndex(index);
    setPageIndex(fields[index]?.pageIndex ?? pageIndex);
  };

  const removeRow = (index: number) => {
    setSelectedIndex(null);
    remove(index);
  };

  const addRow = () => {
    append(BLANK_LAB_ROW);
    setSelectedIndex(fields.length);
  };

  const saveValues = (values: ReviewValues) =>
    runAction(async (services) => {
      await saveLabResults(services, values, { source: 'scan' });
      showToast({ message: t('scan.review.saved') });
      onSaved();
    });

  const showFirstError = (errors: FieldErrors<ReviewValues>) => {
    const invalidIndex = fields.findIndex((_row, index) => errors.rows?.[index]);
    if (errors.date) scrollRef.current?.scrollTo({ y: 0 });
    else if (invalidIndex !== -1) selectRow(invalidIndex);
    showToast({ message: t('scan.review.fixFirst'), isError: true });
  };

  const header = (
    <>
      <StackHeader
        title={title}
        trailing={onSkip && <Button label={t('common.skip')} variant="plain" isCompact onPress={onSkip} />}
      />
      <SourceViewer
        pages={pages}
        rows={draft.rows}
        pageIndex={pageIndex}
        highlight={selectedRow?.pageIndex === pageIndex ? selectedRow.box : undefined}
        onNextPage={() => setPageIndex((pageIndex + 1) % pages.length)}
      />
    </>
  );

  const footer = (
    <>
      <FieldError message={rowsError} />
      <Button
        label={t('scan.review.save', { count: fields.length })}
        isBusy={isRunning}
        onPress={() => void form.handleSubmit(saveValues, showFirstError)()}
      />
    </>
  );

  return (
    <FormProvider {...form}>
      <Screen header={header} footer={footer} scrollRef={scrollRef}>
        <Hint text={t('scan.review.hint')} />
        <ReviewDate dates={draft.dates} />
        {fields.map(({ id }, index) =>
          index === selectedIndex ? (
            <View
              key={id}
              onLayout={({ nativeEvent }) =>
                scrollRef.current?.scrollTo({ y: nativeEvent.layout.y - SPACING.lg })
              }
            >
              <LabRowEditor index={index} onRemove={() => removeRow(index)} />
            </View>
          ) : (
            <ReviewRow key={id} index={index} onPress={() => selectRow(index)} />
          ),
        )}
        <Button label={t('care.labs.addRow')} icon={Plus} variant="tonal" onPress={addRow} />
        <Card>
          <DrawTimeField />
        </Card>
      </Screen>
    </FormProvider>
  );
};
