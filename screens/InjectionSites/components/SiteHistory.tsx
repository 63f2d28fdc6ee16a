import { useState } from 'react';
import { Button } from '../../../components/Button';
import { DoseSheet } from '../../../components/doses/DoseSheet';
import { useDoseText } from '../../../components/doses/useDoseText';
import { Hint } from '../../../components/Hint';
import { ListCard } from '../../../components/ListCard';
import { QueryView } from '../../../components/QueryView';
import { SectionHeader } from '../../../components/SectionHeader';
import { getSourceAppearance } from '../../../components/sources/sourceAppearance';
import { useServiceQuery } from '../../../hooks/useServiceQuery';
import { loadSiteHistory } from '../../../services/sites/loadSites';
import type { Occurrence } from '../../../types/dose';
import type { ScheduleContext } from '../../../types/schedule';
import { formatInstant } from '../../../utils/describeOccurrence';
import { joinParts } from '../../../utils/joinParts';
import { getSourceName } from '../../../utils/sourceName';

const PAGE_SIZE = 12;

const SiteUseCard = ({ occurrence, context }: { occurrence: Occurrence; context: ScheduleContext }) => {
  const textContext = useDoseText();
  const { t } = textContext;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { source, event, dueAt } = occurrence;

  return (
    <>
      <ListCard
        {...getSourceAppearance(source)}
        title={event?.site ? t(`sites.names.${event.site}`) : t('sites.noSite')}
        subtitle={joinParts([getSourceName(source, t), formatInstant(event?.doneAt ?? dueAt, textContext)])}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <DoseSheet occurrence={occurrence} context={context} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
};

export const SiteHistory = ({ sourceId, context }: { sourceId: string; context: ScheduleContext }) => {
  const { t } = useDoseText();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useServiceQuery(loadSiteHistory, sourceId, limit);

  return (
    <>
      <SectionHeader title={t('sites.history')} />
      <QueryView query={query}>
        {({ occurrences, hasMore }) => (
          <>
            {occurrences.map((occurrence) => (
              <SiteUseCard key={occurrence.id} occurrence={occurrence} context={context} />
            ))}
            {occurrences.length === 0 && <Hint text={t('sites.noHistory')} />}
            {hasMore && (
              <Button
                variant="plain"
                label={t('sites.showMore')}
                onPress={() => setLimit(limit + PAGE_SIZE)}
              />
            )}
          </>
        )}
      </QueryView>
    </>
  );
};
