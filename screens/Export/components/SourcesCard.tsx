import { useTranslation } from 'react-i18next';
import { isSourceIncluded, isTakenAroundSex } from '../../../domain/export/redact';
import type { ExportOptions } from '../../../types/export';
import type { Source } from '../../../types/source';
import { setMembership } from '../../../utils/setMembership';
import { getSourceName } from '../../../utils/sourceName';
import { InclusionCard } from './InclusionCard';

type Props = {
  sources: Source[];
  options: ExportOptions;
  onChange: (changes: Partial<ExportOptions>) => void;
};

export const SourcesCard = ({ sources, options, onChange }: Props) => {
  const { t } = useTranslation();
  const hasPrivateSources = !options.includeSex && sources.some(isTakenAroundSex);
  return (
    <InclusionCard
      title={t('care.export.sources')}
      hint={t(hasPrivateSources ? 'care.export.privateSourcesHint' : 'care.export.sourcesHint')}
      choices={sources.map((source) => ({ value: source.id, label: getSourceName(source, t) }))}
      isIncluded={(id) => sources.some((source) => source.id === id && isSourceIncluded(options, source))}
      onChange={(id, isIncluded) =>
        onChange({
          excludedSourceIds: setMembership(options.excludedSourceIds, id, !isIncluded),
          disclosedSourceIds: setMembership(options.disclosedSourceIds, id, isIncluded),
        })
      }
    />
  );
};
