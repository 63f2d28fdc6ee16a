import { useTranslation } from 'react-i18next';
import { useToast } from '../../hooks/useOverlay';
import { useServiceAction } from '../../hooks/useServiceAction';
import { updateDose } from '../../services/doses/recordDose';
import type { DoseEvent } from '../../types/dose';
import type { SiteId } from '../../types/site';

/** Returns a function that sets the site of a completed dose and offers Undo. */
export const useSiteUpdate = (): ((event: DoseEvent, siteId: SiteId) => void) => {
  const { t } = useTranslation();
  const showToast = useToast();
  const { runAction } = useServiceAction();
  return (event, siteId) =>
    runAction(async (services) => {
      await updateDose(services, event.id, { site: siteId });
      showToast({
        message: t('sites.siteSaved', { site: t(`sites.names.${siteId}`) }),
        onUndo: () => updateDose(services, event.id, { site: event.site }),
      });
    });
};
