import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EMPTY_JOURNAL_VALUES } from '../../constants/journal';
import { hasJournalContent } from '../../domain/journal/hasJournalContent';
import { useNow, useToday } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import { useRetainedState } from '../../hooks/useRetainedState';
import { useServices } from '../../hooks/useServices';
import { useIsLargeText } from '../../theme/useTheme';
import type { JournalEntryInput } from '../../types/journal';
import { getTimePart } from '../../utils/localDate';
import { toLocalDateTime } from '../../utils/timeZone';
import { Button } from '../Button';
import { DateTimeField } from '../DateTimeField';
import { FieldError } from '../FieldError';
import { FieldRow } from '../FieldRow';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { BodySignPicker } from './BodySignPicker';
import { MoodPicker } from './MoodPicker';
import { PainSlider } from './PainSlider';
import { useEntryLogger } from './useEntryLogger';

type Props = {
  /** Leaves out mood and pain. */
  isBodyOnly?: boolean;
  initialBodySigns?: string[];
  onClose: () => void;
};

type Draft = Pick<JournalEntryInput, 'mood' | 'pain' | 'bodySigns'> &
  Partial<Pick<JournalEntryInput, 'date' | 'time'>>;

/** Logs mood, pain and body signs as one entry. */
export const FeelingSheet = ({ isBodyOnly = false, initialBodySigns = [], onClose }: Props) => {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const isLargeText = useIsLargeText();
  const today = useToday();
  const nowTime = getTimePart(toLocalDateTime(useNow(), useServices().clock.getTimeZone()));
  const logEntry = useEntryLogger(onClose);
  const [draft, setDraft] = useRetainedState<Draft>('feelingDraft', {
    mood: null,
    pain: null,
    bodySigns: initialBodySigns,
  });
  const [wasSubmitted, setWasSubmitted] = useState(false);

  const changeDraft = (changes: Partial<Draft>) => setDraft((current) => ({ ...current, ...changes }));
  const hasContent = hasJournalContent({ ...EMPTY_JOURNAL_VALUES, ...draft });

  const timeButton = draft.time === undefined && (
    <Button
      label={t('journal.quickLog.now', { time: formatTime(nowTime) })}
      accessibilityLabel={t('journal.quickLog.changeTime', { time: formatTime(nowTime) })}
      variant="plain"
      isCompact
      onPress={() => changeDraft({ date: today, time: nowTime })}
    />
  );

  return (
    <Sheet
      title={t(isBodyOnly ? 'journal.bodySigns' : 'journal.quickLog.feelingTitle')}
      onClose={onClose}
      isDirty={hasContent && (draft.bodySigns !== initialBodySigns || !isBodyOnly)}
      isDraggable={isBodyOnly}
      trailing={!isLargeText && timeButton}
    >
      {isLargeText && timeButton}
      {draft.time !== undefined && (
        <FieldRow>
          <DateTimeField
            mode="date"
            label={t('common.date')}
            value={draft.date}
            maximumDate={today}
            onChange={(date) => changeDraft({ date })}
          />
          <DateTimeField
            mode="time"
            label={t('common.time')}
            value={draft.time}
            onChange={(time) => changeDraft({ time })}
          />
        </FieldRow>
      )}
      {!isBodyOnly && (
        <>
          <MoodPicker value={draft.mood} onChange={(mood) => changeDraft({ mood })} />
          <PainSlider value={draft.pain} onChange={(pain) => changeDraft({ pain })} />
          <Text variant="cardTitle">{t('journal.bodySigns')}</Text>
        </>
      )}
      <BodySignPicker value={draft.bodySigns} onChange={(bodySigns) => changeDraft({ bodySigns })} />
      <FieldError message={wasSubmitted && !hasContent ? t('journal.errors.emptyEntry') : undefined} />
      <Button
        label={t('common.save')}
        onPress={() => (hasContent ? logEntry(draft) : setWasSubmitted(true))}
      />
    </Sheet>
  );
};
