import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { MissingSource } from '../../components/sources/MissingSource';
import { StackHeader } from '../../components/StackHeader';
import { PRESETS, type PresetGroup, type PresetId } from '../../constants/presets';
import { findPreset } from '../../domain/presets/formSetup';
import { useRetainedState } from '../../hooks/useRetainedState';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import type { ScreenProps } from '../../navigation/routes';
import { loadSourceDetail } from '../../services/routine/loadSourceDetail';
import { loadScheduleContext } from '../../services/sources/loadSources';
import type { SourceSection } from '../../types/sourceForm';
import { getSourceName } from '../../utils/sourceName';
import { FormSteps } from './components/FormSteps';
import { PresetPicker } from './components/PresetPicker';

const AddSource = () => {
  const { t } = useTranslation();
  const query = useServiceQuery(loadScheduleContext);
  const context = query.data;
  const [group, setGroup] = useRetainedState<PresetGroup | null>('group', null);
  const [presetId, setPresetId] = useRetainedState<PresetId | null>('presetId', null);

  if (presetId === null)
    return <PresetPicker group={group} onSelectGroup={setGroup} onSelectPreset={setPresetId} />;
  if (context === undefined) {
    return (
      <Screen header={<StackHeader />}>
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
    );
  }
  return (
    <FormSteps
      title={t(`routine.presets.${presetId}.heading`)}
      setup={{ preset: PRESETS[presetId], context, edit: null }}
      onLeaveFirstStep={() => setPresetId(null)}
    />
  );
};

const EditSource = ({ sourceId, section }: { sourceId: string; section: SourceSection }) => {
  const { t } = useTranslation();
  const query = useServiceQuery(loadSourceDetail, sourceId);
  if (!query.data) {
    return (
      <Screen header={<StackHeader />}>
        <QueryView query={query}>{() => <MissingSource />}</QueryView>
      </Screen>
    );
  }
  const { summary, context } = query.data;
  return (
    <FormSteps
      title={getSourceName(summary.source, t)}
      setup={{ preset: findPreset(summary.source), context, edit: { summary, section } }}
    />
  );
};

export const SourceFormScreen = ({ route: { params } }: ScreenProps<'SourceForm'>) => {
  if (params?.sourceId === undefined) return <AddSource />;
  return <EditSource sourceId={params.sourceId} section={params.section ?? 'schedule'} />;
};
