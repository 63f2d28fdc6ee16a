import { useState } from 'react';
import type { Occurrence } from '../../types/dose';
import type { ScheduleContext } from '../../types/schedule';
import { describeOccurrence } from '../../utils/describeOccurrence';
import { DoseSheet } from '../doses/DoseSheet';
import { DoseStatusIcon } from '../doses/DoseStatusIcon';
import { useDoseText } from '../doses/useDoseText';
import { ListCard } from '../ListCard';
import { Text } from '../Text';

type Props = { occurrence: Occurrence; context: ScheduleContext };

/** One record of a source, titled by its date. It opens the sheet that corrects it. */
export const HistoryCard = ({ occurrence, context }: Props) => {
  const textContext = useDoseText();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { date, event } = occurrence;
  return (
    <>
      <ListCard
        title={textContext.formatter.formatNearDate(date, context.today, 'shortWithWeekday')}
        subtitle={describeOccurrence(occurrence, context.today, null, textContext)}
        trailing={event && <DoseStatusIcon outcome={event.status} replacesButton={false} />}
        onPress={() => setIsSheetOpen(true)}
      >
        {event?.note ? (
          <Text variant="secondary" numberOfLines={3}>
            {event.note}
          </Text>
        ) : null}
      </ListCard>
      {isSheetOpen && (
        <DoseSheet occurrence={occurrence} context={context} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
};
