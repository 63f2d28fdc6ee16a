import FileBraces from 'lucide-react-native/icons/file-braces';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import LockKeyholeOpen from 'lucide-react-native/icons/lock-keyhole-open';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Hint } from '../../components/Hint';
import { OptionCard } from '../../components/OptionCard';
import { PageTitle } from '../../components/PageTitle';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { usePinConfirmation } from '../../hooks/usePinConfirmation';
import { useRetainedState } from '../../hooks/useRetainedState';
import { useServiceAction } from '../../hooks/useServiceAction';
import { shareDataExport, type DataExportFormat } from '../../services/dataExport/shareDataExport';

const FORMATS = [
  { name: 'json', icon: FileBraces, tone: 'appointment' },
  { name: 'csv', icon: FileSpreadsheet, tone: 'accent' },
] as const;

export const DataExportScreen = () => {
  const { t } = useTranslation();
  const confirmPin = usePinConfirmation();
  const { runAction, isRunning } = useServiceAction();
  const [format, setFormat] = useRetainedState<DataExportFormat>('format', 'json');

  const exportData = () =>
    runAction(async (services) => {
      if (await confirmPin()) await shareDataExport(services, format);
    });

  return (
    <Screen
      header={<StackHeader title={t('imports.export.title')} />}
      hero={<PageTitle title={t('imports.export.heading')} message={t('imports.export.message')} />}
      footer={
        <Button label={t('imports.export.confirm')} icon={Share} isBusy={isRunning} onPress={exportData} />
      }
    >
      <Banner
        icon={LockKeyholeOpen}
        title={t('imports.export.warningTitle')}
        message={t('imports.export.warning')}
      />
      {FORMATS.map(({ name, icon, tone }) => (
        <OptionCard
          key={name}
          icon={icon}
          tone={tone}
          title={t(`imports.export.${name}`)}
          subtitle={t(`imports.export.${name}Hint`)}
          isSelected={format === name}
          onPress={() => setFormat(name)}
        />
      ))}
      <Hint text={t('imports.export.backupHint')} />
    </Screen>
  );
};
