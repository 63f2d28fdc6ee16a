import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import { useHotFlashCounter } from '../../hooks/useHotFlashCounter';
import { useToast } from '../../hooks/useOverlay';
import { useServiceAction } from '../../hooks/useServiceAction';
import { removeHotFlash, saveHotFlash } from '../../services/journal/hotFlashes';
import { SPACING } from '../../theme/tokens';
import type { HotFlash } from '../../types/journal';
import type { LocalDate } from '../../types/time';
import { Button } from '../Button';
import { DateTimeField } from '../DateTimeField';
import { IconButton } from '../IconButton';
import { Sheet } from '../Sheet';
import { Text } from '../Text';

type Props = { date: LocalDate; onClose: () => void };

/** Lists a day's hot flashes, to correct, remove or add one. */
export const HotFlashSheet = ({ date, onClose }: Props) => {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const today = useToday();
  const showToast = useToast();
  const { runAction } = useServiceAction();
  const { hotFlashes, addHotFlash } = useHotFlashCounter(date);

  const removeWithUndo = (hotFlash: HotFlash) =>
    runAction(async (services) => {
      await removeHotFlash(services, hotFlash.id);
      showToast({ message: t('journal.hotFlashes.removed'), onUndo: () => saveHotFlash(services, hotFlash) });
    });

  return (
    <Sheet title={t('journal.hotFlashes.title')} onClose={onClose}>
      {hotFlashes?.length === 0 && <Text color="secondaryText">{t('journal.hotFlashes.none')}</Text>}
      {hotFlashes?.map((hotFlash, index) => (
        <View key={hotFlash.id} style={styles.row}>
          <DateTimeField
            mode="time"
            label={t('journal.hotFlashes.numbered', { number: index + 1 })}
            value={hotFlash.time}
            onChange={(time) => runAction((services) => saveHotFlash(services, { ...hotFlash, time }))}
            style={styles.field}
          />
          <IconButton
            label={t('journal.hotFlashes.remove', { time: formatTime(hotFlash.time) })}
            icon={Trash}
            color="secondaryText"
            onPress={() => removeWithUndo(hotFlash)}
          />
        </View>
      ))}
      {date <= today && (
        <Button
          label={t('journal.hotFlashes.add')}
          icon={Plus}
          variant="tonal"
          tone="change"
          onPress={addHotFlash}
        />
      )}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  field: { flex: 1 },
});
