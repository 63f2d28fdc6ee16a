import { useTranslation } from 'react-i18next';
import { BODY_SIGNS, COMMON_BODY_SIGNS, MENOPAUSE_BODY_SIGNS } from '../../constants/journal';
import { useProfile } from '../../hooks/useProfile';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { loadBodySignOptions } from '../../services/journal/labels';
import { getBodySignLabel } from '../../utils/getBodySignLabel';
import { LabelPicker } from './LabelPicker';

type Props = { value: string[]; onChange: (names: string[]) => void };

export const BodySignPicker = ({ value, onChange }: Props) => {
  const { t } = useTranslation();
  const { lifeStage } = useProfile();
  const { data: loadedOptions } = useServiceQuery(loadBodySignOptions);
  return (
    <LabelPicker
      options={loadedOptions ?? BODY_SIGNS.map((name) => ({ name, text: getBodySignLabel(name, t) }))}
      featuredNames={lifeStage === 'menopause' ? MENOPAUSE_BODY_SIGNS : COMMON_BODY_SIGNS}
      value={value}
      onChange={onChange}
      addLabel={t('common.yourOwn')}
      addTitle={t('journal.ownBodySign')}
    />
  );
};
