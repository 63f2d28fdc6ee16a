import { recordEarlyDose, recordExtraChange } from '../../services/doses/recordChange';
import type { SourceSummary } from '../../types/dose';
import type { SiteId } from '../../types/site';
import { getSourceName } from '../../utils/sourceName';
import { toInstant, toLocalDate, toLocalDateTime } from '../../utils/timeZone';
import { Button } from '../Button';
import { ChoiceChips } from '../ChoiceChips';
import { Hint } from '../Hint';
import { Sheet } from '../Sheet';
import { SiteField } from '../sites/SiteField';
import { DoseTimeFields } from './DoseTimeFields';
import { useDoseConfirmation } from './useDoseConfirmation';
import { useDoseForm } from './useDoseForm';
import { useDoseText } from './useDoseText';

type Props = { summary: SourceSummary; initialSiteId?: SiteId; onClose: () => void };

/** The dated form for an early injection or change, or for an unplanned extra ring or patch. */
export const RecordChangeSheet = ({ summary: { source, nextChange }, initialSiteId, onClose }: Props) => {
  const { t, formatter, deviceTimeZone, now } = useDoseText();
  const confirmOutcome = useDoseConfirmation();
  const { values, updateValues, isDirty, getError, submit, isSubmitting } = useDoseForm(
    `change/${source.id}`,
    {
      kind: nextChange ? 'next' : 'extra',
      dateTime: toLocalDateTime(now, deviceTimeZone),
      site: initialSiteId ?? null,
    },
    onClose,
  );
  const isNextChange = values.kind === 'next' && nextChange !== null;

  const saveChange = () =>
    submit(async (services) => {
      const recordChange = isNextChange ? recordEarlyDose : recordExtraChange;
      const details = { doneAt: toInstant(values.dateTime, deviceTimeZone), site: values.site };
      confirmOutcome(await recordChange(services, source.id, details), t('doses.toasts.recorded'));
    });

  return (
    <Sheet
      title={t('doses.change.title', { name: getSourceName(source, t) })}
      isDirty={isDirty}
      onClose={onClose}
    >
      {nextChange && (source.form === 'ring' || source.form === 'patch') && (
        <ChoiceChips
          label={t('doses.change.kind')}
          choices={[
            { value: 'next', label: t('doses.change.next') },
            { value: 'extra', label: t('doses.change.extra') },
          ]}
          value={values.kind}
          onChange={(kind) => updateValues({ kind })}
        />
      )}
      <DoseTimeFields
        value={values.dateTime}
        error={getError('dateTime')}
        onChange={(dateTime) => updateValues({ dateTime })}
      />
      {source.enabledSiteIds.length > 0 && (
        <SiteField source={source} value={values.site} onChange={(site) => updateValues({ site })} />
      )}
      <Hint
        text={
          isNextChange
            ? t('doses.change.nextHint', {
                date: formatter.formatNearDate(nextChange.dueDate, toLocalDate(now, deviceTimeZone)),
              })
            : t('doses.change.extraHint')
        }
      />
      <Button label={t('common.save')} isBusy={isSubmitting} onPress={saveChange} />
    </Sheet>
  );
};
