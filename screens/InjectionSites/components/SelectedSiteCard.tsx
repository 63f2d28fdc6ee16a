import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { RecordChangeSheet } from '../../../components/doses/RecordChangeSheet';
import { useDoseConfirmation } from '../../../components/doses/useDoseConfirmation';
import { Hint } from '../../../components/Hint';
import { ListCard } from '../../../components/ListCard';
import { useSiteUpdate } from '../../../components/sites/useSiteUpdate';
import { getSourceAppearance } from '../../../components/sources/sourceAppearance';
import { getSiteAction } from '../../../domain/sites/getSiteAction';
import { useServiceAction } from '../../../hooks/useServiceAction';
import { completeDose } from '../../../services/doses/recordDose';
import type { Occurrence, SourceSummary } from '../../../types/dose';
import type { SiteId } from '../../../types/site';

type Props = { summary: SourceSummary; upNext: Occurrence[]; siteId: SiteId; subtitle: string };

export const SelectedSiteCard = ({ summary, upNext, siteId, subtitle }: Props) => {
  const { t } = useTranslation();
  const { runAction } = useServiceAction();
  const confirmOutcome = useDoseConfirmation();
  const updateSite = useSiteUpdate();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const site = t(`sites.names.${siteId}`);
  const action = getSiteAction(summary, upNext);

  const applySite = () => {
    if (!action) return;
    if (action.kind === 'recordEarly') return setIsSheetOpen(true);
    const { id, event } = action.occurrence;
    if (event) return updateSite(event, siteId);
    runAction(async (services) => {
      await completeDose(services, id, { site: siteId });
      confirmOutcome(id, t('doses.toasts.done'));
    });
  };

  return (
    <>
      <ListCard
        icon={MapPin}
        tone={getSourceAppearance(summary.source).tone}
        title={site}
        subtitle={subtitle}
        trailing={
          action && (
            <Button
              isCompact
              label={t('sites.use')}
              accessibilityLabel={t('sites.useSite', { site })}
              onPress={applySite}
            />
          )
        }
      />
      {action && <Hint text={t(`sites.useHints.${action.kind}`)} />}
      {isSheetOpen && (
        <RecordChangeSheet summary={summary} initialSiteId={siteId} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
};
