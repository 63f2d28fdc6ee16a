import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { findReplacedMethod } from '../../domain/sources/findReplacedMethod';
import { useConfirmation } from '../../hooks/useOverlay';
import type { Services } from '../../services/createServices';
import { loadSourceSummaries } from '../../services/sources/loadSources';
import { getSourceName } from '../../utils/sourceName';

/** Returns a function that offers to end the earlier contraceptive, whose reminders would otherwise continue. */
export const useMethodSwitch = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();

  return async (services: Services, addedSourceId: string): Promise<void> => {
    const source = findReplacedMethod(await loadSourceSummaries(services), addedSourceId);
    if (!source) return;
    const name = getSourceName(source, t);
    const isSwitching = await requestConfirmation({
      title: t('routine.methodSwitch.title', { name }),
      message: t('routine.methodSwitch.message'),
      confirmLabel: t('routine.methodSwitch.confirm'),
      cancelLabel: t('routine.methodSwitch.keepBoth'),
    });
    if (isSwitching) navigation.navigate('SourceDetail', { sourceId: source.id, opensStopSheet: true });
  };
};
