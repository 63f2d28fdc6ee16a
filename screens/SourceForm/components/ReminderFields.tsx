import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { Chip, ChipGroup } from '../../../components/Chip';
import { ChoiceChips } from '../../../components/ChoiceChips';
import { SwitchRow } from '../../../components/SwitchRow';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { useServiceQuery } from '../../../hooks/useServiceQuery';
import { loadReminderSettings } from '../../../services/reminders/reminderSettings';
import type { Occurrence } from '../../../types/dose';
import type { SourceReminderSettings } from '../../../types/source';
import { countDaysBetween } from '../../../utils/localDate';
import { usePhaseValues } from '../useFormValues';

const MAX_LABEL_LENGTH = 60;
const NO_REPEAT = 0;
const REPEAT_MINUTES = [15, 30, 60];
const NOTICE_DAYS = [60, 14, 7, 1];

export const ReminderFields = ({ preview: [first, second] }: { preview: readonly Occurrence[] }) => {
  const { t } = useTranslation();
  const { values, phase, updateValues } = usePhaseValues();
  const textId = useServiceQuery(loadReminderSettings).data?.textId;
  const { reminders } = values;
  // A change stays due for days, so it gets follow-ups and notices instead of a same-day repeat.
  const hasChanges = first?.cadence === 'change';
  const gapDays = first && second ? countDaysBetween(first.dueDate, second.dueDate) : Infinity;
  const noticeChoices = NOTICE_DAYS.filter(
    (days) => reminders.noticeDays.includes(days) || (hasChanges && days < gapDays),
  );

  const updateReminders = (changes: Partial<SourceReminderSettings>) =>
    updateValues({ reminders: { ...reminders, ...changes } });

  const toggleNotice = (toggledDays: number) => {
    const isSelected = (days: number) => reminders.noticeDays.includes(days);
    updateReminders({
      noticeDays: NOTICE_DAYS.filter((days) => (days === toggledDays ? !isSelected(days) : isSelected(days))),
    });
  };

  return (
    <Card>
      <SwitchRow
        label={t('routine.form.reminders.toggle')}
        hint={hasChanges ? t('routine.form.reminders.followUpHint') : undefined}
        value={reminders.isEnabled}
        onChange={(isEnabled) => updateReminders({ isEnabled })}
      />
      {reminders.isEnabled && (
        <TextField
          label={t('routine.form.reminders.label')}
          hint={t('routine.form.reminders.labelHint')}
          placeholder={textId && t(`notifications.texts.${textId}`)}
          value={reminders.label}
          onChangeText={(label) => updateReminders({ label })}
          maxLength={MAX_LABEL_LENGTH}
        />
      )}
      {reminders.isEnabled && !hasChanges && phase.rhythm !== 'asNeeded' && (
        <ChoiceChips
          label={t('routine.form.reminders.repeat')}
          choices={[
            { value: NO_REPEAT, label: t('routine.form.reminders.noRepeat') },
            ...REPEAT_MINUTES.map((minutes) => ({
              value: minutes,
              label: t('routine.form.reminders.repeatMinutes', { minutes }),
            })),
          ]}
          value={reminders.repeatAfterMinutes ?? NO_REPEAT}
          onChange={(minutes) =>
            updateReminders({ repeatAfterMinutes: minutes === NO_REPEAT ? null : minutes })
          }
        />
      )}
      {reminders.isEnabled && noticeChoices.length > 0 && (
        <>
          <Text variant="cardTitle">{t('routine.form.reminders.notice')}</Text>
          <ChipGroup>
            {noticeChoices.map((days) => (
              <Chip
                key={days}
                role="checkbox"
                label={t('routine.form.reminders.noticeDays', { count: days })}
                isSelected={reminders.noticeDays.includes(days)}
                onPress={() => toggleNotice(days)}
              />
            ))}
          </ChipGroup>
        </>
      )}
    </Card>
  );
};
