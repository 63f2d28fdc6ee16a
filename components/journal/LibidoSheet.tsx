import Flame from 'lucide-react-native/icons/flame';
import { useTranslation } from 'react-i18next';
import { LIBIDO_LEVELS } from '../../constants/journal';
import { Sheet } from '../Sheet';
import { ChoiceTiles } from './ChoiceTiles';
import { LevelGlyph } from './LevelGlyph';
import { useEntryLogger } from './useEntryLogger';

export const LibidoSheet = ({ onClose }: { onClose: () => void }) => {
  const { t } = useTranslation();
  const logEntry = useEntryLogger(onClose);
  return (
    <Sheet title={t('journal.libido')} onClose={onClose}>
      <ChoiceTiles<number>
        label={t('journal.libido')}
        value={null}
        onSelect={(libido) => logEntry({ libido })}
        choices={LIBIDO_LEVELS.map((level) => ({
          value: level,
          label: t(`journal.libidoLevels.${level}`),
          renderGlyph: () => <LevelGlyph icon={Flame} color="accent" level={level} />,
        }))}
      />
    </Sheet>
  );
};
