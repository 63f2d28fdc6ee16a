import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useClock';
import type { LocalDateTime } from '../../types/time';
import { getDatePart, getTimePart, joinDateTime } from '../../utils/localDate';
import { DateTimeField } from '../DateTimeField';
import { FieldError } from '../FieldError';
import { FieldRow } from '../FieldRow';

type Props = {
  /** In the device's zone. */
  value: LocalDateTime;
  onChange: (value: LocalDateTime) => void;
  /** A record lies in the past, and a reminder in the future. */
  purpose?: 'record' | 'reminder';
  error?: string;
};

export const DoseTimeFields = ({ value, onChange, purpose = 'record', error }: Props) => {
  const { t } = useTranslation();
  const today = useToday();
  const isRecord = purpose === 'record';
  return (
    <>
      <FieldRow>
        <DateTimeField
          mode="date"
          label={t(isRecord ? 'doses.sheet.doneDate' : 'common.date')}
          value={getDatePart(value)}
          minimumDate={isRecord ? undefined : today}
          maximumDate={isRecord ? today : undefined}
          onChange={(date) => onChange(joinDateTime(date, getTimePart(value)))}
        />
        <DateTimeField
          mode="time"
          label={t(isRecord ? 'doses.sheet.doneTime' : 'common.time')}
          value={getTimePart(value)}
          onChange={(time) => onChange(joinDateTime(getDatePart(value), time))}
        />
      </FieldRow>
      <FieldError message={error} />
    </>
  );
};
