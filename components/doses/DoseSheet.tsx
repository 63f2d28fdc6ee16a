import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { getDefaultDoneAt } from '../../domain/doses/getDefaultDoneAt';
import { usesSite } from '../../domain/sites/siteKind';
import { useToast } from '../../hooks/useOverlay';
import { completeDose, updateDose } from '../../services/doses/recordDose';
import { SPACING } from '../../theme/tokens';
import type { Occurrence } from '../../types/dose';
import type { ScheduleContext } from '../../types/schedule';
import { getSourceName } from '../../utils/sourceName';
import { toInstant, toLocalDateTime } from '../../utils/timeZone';
import { Button } from '../Button';
import { Hint } from '../Hint';
import { Sheet } from '../Sheet';
import { SiteField } from '../sites/SiteField';
import { TextField } from '../TextField';
import { needsLateHint, isRecordable } from './doseState';
import { DoseSummary } from './DoseSummary';
import { DoseTimeFields } from './DoseTimeFields';
import { useDoseConfirmation } from './useDoseConfirmation';
import { useDoseForm } from './useDoseForm';
import { useDoseText } from './useDoseText';
import { useOutcomeChange } from './useOutcomeChange';

type Props = { occurrence: Occurrence; context: ScheduleContext; onClose: () => void };

const MAX_NOTE_LENGTH = 2000;

/** Text that is no number becomes NaN, which the service refuses with a message at the field. */
const parseDuration = (text: string): number | null => (text.trim() === '' ? null : Number(text));

const RecordSheet = ({ occurrence, context, onClose }: Props) => {
  const { t, deviceTimeZone } = useDoseText();
  const showToast = useToast();
  const confirmOutcome = useDoseConfirmation();
  const changeOutcome = useOutcomeChange(occurrence, onClose);
  const { id, source, status, event } = occurrence;
  const isDone = status === 'done';

  const { values, updateValues, isChanged, isDirty, getError, submit, isSubmitting } = useDoseForm(
    `dose/${id}`,
    {
      dateTime: toLocalDateTime(event?.doneAt ?? getDefaultDoneAt(occurrence, context), deviceTimeZone),
      site: event?.site ?? null,
      duration: event?.durationMinutes?.toString() ?? '',
      note: event?.note ?? '',
    },
    onClose,
  );

  const saveRecord = () =>
    submit(async (services) => {
      const details = {
        ...(isChanged('dateTime') && { doneAt: toInstant(values.dateTime, deviceTimeZone) }),
        site: values.site,
        durationMinutes: parseDuration(values.duration),
        note: values.note.trim(),
      };
      if (isDone) {
        await updateDose(services, id, details);
        showToast({ message: t('common.saved') });
      } else {
        await completeDose(services, id, details);
        confirmOutcome(id, t('doses.toasts.done'));
      }
    });

  return (
    <Sheet title={getSourceName(source, t)} isDirty={isDirty} onClose={onClose}>
      <DoseSummary occurrence={occurrence} />
      {(needsLateHint(occurrence, context) || status === 'missed') && <Hint text={t('doses.lateHint')} />}
      <DoseTimeFields
        value={values.dateTime}
        error={getError('dateTime')}
        onChange={(dateTime) => updateValues({ dateTime })}
      />
      {(usesSite(source, occurrence) || event?.site) && (
        <SiteField source={source} value={values.site} onChange={(site) => updateValues({ site })} />
      )}
      {occurrence.action === 'session' && (
        <>
          <TextField
            label={t('doses.sheet.duration')}
            inputMode="numeric"
            value={values.duration}
            error={getError('duration')}
            onChangeText={(duration) => updateValues({ duration })}
          />
          <TextField
            label={t('doses.sheet.note')}
            multiline
            maxLength={MAX_NOTE_LENGTH}
            value={values.note}
            onChangeText={(note) => updateValues({ note })}
          />
        </>
      )}
      <Button
        label={t(isDone ? 'common.save' : 'doses.sheet.markDone')}
        icon={isDone ? undefined : Check}
        isBusy={isSubmitting}
        onPress={saveRecord}
      />
      <View style={styles.outcomes}>
        {status !== 'due' && (
          <Button
            variant="tonal"
            label={t('doses.sheet.markNotDone')}
            style={styles.wideOutcome}
            onPress={() => changeOutcome('due')}
          />
        )}
        {status !== 'skipped' && (
          <Button
            variant="tonal"
            label={t('doses.sheet.skip')}
            style={styles.outcome}
            onPress={() => changeOutcome('skipped')}
          />
        )}
        {status !== 'missed' && (
          <Button
            variant="tonal"
            label={t('doses.sheet.missed')}
            style={styles.outcome}
            onPress={() => changeOutcome('missed')}
          />
        )}
      </View>
    </Sheet>
  );
};

/** Records or corrects one dose. A future dose is only shown. */
export const DoseSheet = (props: Props) => {
  const { t } = useDoseText();
  const { occurrence, context, onClose } = props;
  if (occurrence.event || isRecordable(occurrence, context))
    return <RecordSheet key={occurrence.status} {...props} />;
  return (
    <Sheet title={getSourceName(occurrence.source, t)} onClose={onClose}>
      <DoseSummary occurrence={occurrence} />
      <Hint text={t('doses.sheet.futureHint')} />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  outcomes: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  outcome: { flexGrow: 1, flexBasis: '45%' },
  wideOutcome: { width: '100%' },
});
