import { useTranslation } from 'react-i18next';
import { StepScreen, type StepFrame } from '../../../components/StepScreen';
import { ListCard } from '../../../components/ListCard';
import { SOURCE_APPEARANCE, type SourceOption } from '../sourceAppearance';
import { EarlierImports } from './EarlierImports';

type Props = { frame: StepFrame; onSelect: (source: SourceOption) => void };

export const SourceStep = ({ frame, onSelect }: Props) => {
  const { t } = useTranslation();
  return (
    <StepScreen frame={frame} title={t('imports.heading')} message={t('imports.message')} isFirstStep>
      {(Object.keys(SOURCE_APPEARANCE) as SourceOption[]).map((source) => (
        <ListCard
          key={source}
          {...SOURCE_APPEARANCE[source]}
          title={t(`imports.sources.${source}.name`)}
          subtitle={t(`imports.sources.${source}.hint`)}
          onPress={() => onSelect(source)}
        />
      ))}
      <EarlierImports />
    </StepScreen>
  );
};
