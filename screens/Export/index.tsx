import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { createDefaultExportOptions, isRangeOrdered } from '../../domain/export/options';
import { isSectionIncluded } from '../../domain/export/redact';
import { useToday } from '../../hooks/useClock';
import { useBleedingTerm } from '../../hooks/useProfile';
import { useRetainedState } from '../../hooks/useRetainedState';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import type { ScreenProps } from '../../navigation/routes';
import { loadExportSetup } from '../../services/export/loadExportSetup';
import { EXPORT_SECTIONS, type ExportOptions } from '../../types/export';
import { setMembership } from '../../utils/setMembership';
import { InclusionCard } from './components/InclusionCard';
import { PeriodCard } from './components/PeriodCard';
import { SourcesCard } from './components/SourcesCard';

export const ExportScreen = ({ navigation, route }: ScreenProps<'Export'>) => {
  const { t } = useTranslation();
  const today = useToday();
  const term = useBleedingTerm();
  const query = useServiceQuery(loadExportSetup);
  const [options, setOptions] = useRetainedState('options', () =>
    createDefaultExportOptions(today, route.params?.appointmentId),
  );
  const update = (changes: Partial<ExportOptions>) => setOptions({ ...options, ...changes });

  const openPreview = () => {
    navigation.navigate('ExportPreview', options);
    update({ includeNotes: false, includeSex: false, disclosedSourceIds: [] });
  };

  return (
    <Screen
      header={<StackHeader title={t('care.export.title')} />}
      footer={
        <Button
          label={t('care.export.preview')}
          isDisabled={!isRangeOrdered(options)}
          onPress={openPreview}
        />
      }
    >
      <QueryView query={query}>
        {({ firstRecordDate, sources }) => (
          <>
            <PeriodCard range={options} firstRecordDate={firstRecordDate} onChange={update} />
            <Card>
              <SwitchRow
                label={t('care.export.notes')}
                hint={t('care.export.notesHint')}
                value={options.includeNotes}
                onChange={(includeNotes) => update({ includeNotes })}
              />
              <SwitchRow
                label={t('care.export.sex')}
                hint={t('care.export.sexHint')}
                value={options.includeSex}
                onChange={(includeSex) => update({ includeSex })}
              />
              <Text variant="secondary">{t('care.export.resetHint')}</Text>
            </Card>
            <InclusionCard
              title={t('care.export.sections')}
              hint={t('care.export.sectionsHint')}
              choices={EXPORT_SECTIONS.map((value) => ({
                value,
                label: t(`report.sections.${value}`, { term }),
              }))}
              isIncluded={(section) => isSectionIncluded(options, section)}
              onChange={(section, isIncluded) =>
                update({ excludedSections: setMembership(options.excludedSections, section, !isIncluded) })
              }
            />
            {sources.length > 0 && !options.excludedSections.includes('routine') && (
              <SourcesCard sources={sources} options={options} onChange={update} />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
};
