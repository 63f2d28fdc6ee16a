import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../../components/ListCard';
import { SectionHeader } from '../../../components/SectionHeader';
import type { PatternSummary } from '../../../types/insights';
import { PatternCard } from './PatternCard';

export const PatternSection = ({
  summary: { patterns, rhythmKind, missingCount },
}: {
  summary: PatternSummary;
}) => {
  const { t } = useTranslation();

  const describeAbsence = () => {
    if (missingCount === 0)
      return { title: t('insights.patterns.noneTitle'), subtitle: t('insights.patterns.noneMessage') };
    const subtitle = rhythmKind
      ? t(`insights.patterns.${rhythmKind}.missing`, { count: missingCount })
      : t('insights.patterns.noRhythm');
    return { title: t('insights.patterns.missingTitle'), subtitle };
  };

  return (
    <>
      <SectionHeader title={t('insights.patterns.title')} />
      {patterns.map((pattern) => (
        <PatternCard key={JSON.stringify(pattern.subject)} pattern={pattern} />
      ))}
      {patterns.length === 0 && <ListCard icon={Repeat} tone="change" {...describeAbsence()} />}
    </>
  );
};
