import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StepScreen, type StepFrame } from '../../../components/StepScreen';
import { Button } from '../../../components/Button';
import { CycleNotices } from '../../../components/cycle/CycleNotices';
import { Hint } from '../../../components/Hint';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useProfile } from '../../../hooks/useProfile';
import type { ScreenProps } from '../../../navigation/routes';
import type { ImportedHistory } from '../../../types/imports';
import { useHistorySpan } from '../useHistorySpan';
import { HistoryCounts } from './HistoryCounts';

type Props = { frame: StepFrame; history: ImportedHistory };

export const DoneStep = ({ frame, history }: Props) => {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'Import'>['navigation']>();
  const { isOnboarded } = useProfile();
  const span = useHistorySpan(history);
  useAnnouncement(t('imports.done.title'));

  const latestDate = (history.cycleDays.at(-1) ?? history.entries.at(-1))?.date;
  const footer = isOnboarded ? (
    <Button
      label={t('imports.done.openCalendar')}
      onPress={() => navigation.popTo('Tabs', { screen: 'Calendar', params: { date: latestDate } })}
    />
  ) : (
    <Button label={t('imports.done.continue')} onPress={() => navigation.goBack()} />
  );

  return (
    <StepScreen frame={frame} title={t('imports.done.title')} message={span ?? ''} footer={footer}>
      <HistoryCounts history={history} />
      {isOnboarded && history.cycleDays.length > 0 && <CycleNotices />}
      <Hint text={t('imports.done.hint')} />
    </StepScreen>
  );
};
