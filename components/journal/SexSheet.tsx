import Heart from 'lucide-react-native/icons/heart';
import HeartOff from 'lucide-react-native/icons/heart-off';
import { useTranslation } from 'react-i18next';
import { Icon } from '../Icon';
import { Sheet } from '../Sheet';
import { ChoiceTiles } from './ChoiceTiles';
import { useEntryLogger } from './useEntryLogger';

export const SexSheet = ({ onClose }: { onClose: () => void }) => {
  const { t } = useTranslation();
  const logEntry = useEntryLogger(onClose);
  return (
    <Sheet title={t('journal.sex')} onClose={onClose}>
      <ChoiceTiles
        label={t('journal.sex')}
        value={null}
        onSelect={(sex: boolean) => logEntry({ sex })}
        choices={[
          {
            value: true,
            label: t('journal.sexChoices.yes'),
            renderGlyph: () => <Icon icon={Heart} color="accent" />,
          },
          {
            value: false,
            label: t('journal.sexChoices.no'),
            renderGlyph: () => <Icon icon={HeartOff} color="accent" />,
          },
        ]}
      />
    </Sheet>
  );
};
