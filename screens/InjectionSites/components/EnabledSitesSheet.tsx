import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { SiteChips } from '../../../components/sites/SiteChips';
import { Text } from '../../../components/Text';
import { useServiceAction } from '../../../hooks/useServiceAction';
import { updateSource } from '../../../services/sources/updateSource';
import type { SiteKind } from '../../../types/site';
import type { Source } from '../../../types/source';

type Props = { source: Source; kind: SiteKind; onClose: () => void };

export const EnabledSitesSheet = ({ source, kind, onClose }: Props) => {
  const { t } = useTranslation();
  const { runAction, isRunning } = useServiceAction();
  const [enabledSiteIds, setEnabledSiteIds] = useState(source.enabledSiteIds);

  const saveSites = () =>
    runAction(async (services) => {
      await updateSource(services, source.id, { details: { enabledSiteIds } });
      onClose();
    });

  return (
    <Sheet
      title={t('sites.editTitle')}
      isDirty={enabledSiteIds.join() !== source.enabledSiteIds.join()}
      onClose={onClose}
    >
      <Text color="secondaryText">{t('sites.editHint')}</Text>
      <SiteChips kind={kind} selectedSiteIds={enabledSiteIds} onChange={setEnabledSiteIds} />
      <Button label={t('common.save')} isBusy={isRunning} onPress={saveSites} />
    </Sheet>
  );
};
