import Droplet from 'lucide-react-native/icons/droplet';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { Text } from '../../../components/Text';
import { useBleedingTerm } from '../../../hooks/useProfile';
import { SPACING } from '../../../theme/tokens';
import { useIsLargeText } from '../../../theme/useTheme';
import type { ImportedHistory } from '../../../types/imports';

export const HistoryCounts = ({ history: { cycleDays, entries } }: { history: ImportedHistory }) => {
  const { t } = useTranslation();
  const term = useBleedingTerm();
  const isLargeText = useIsLargeText();
  const tiles = [
    {
      icon: Droplet,
      tone: 'bleeding',
      title: term.charAt(0).toUpperCase() + term.slice(1),
      value: t('common.dayCount', { count: cycleDays.length }),
    },
    {
      icon: NotebookPen,
      tone: 'accent',
      title: t('imports.preview.journal'),
      value: t('imports.preview.entryCount', { count: entries.length }),
    },
  ] as const;

  return (
    <View style={[styles.tiles, !isLargeText && styles.row]}>
      {tiles.map(({ icon, tone, title, value }) => (
        <Card key={tone} style={!isLargeText && styles.column}>
          {!isLargeText && <IconTile icon={icon} tone={tone} />}
          <View accessible>
            <Text variant="secondary">{title}</Text>
            <Text variant="stackTitle">{value}</Text>
          </View>
        </Card>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  tiles: { gap: SPACING.sm },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
