import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { listSyncCodeGroups } from '../../domain/backup/syncCode';
import { useToast } from '../../hooks/useOverlay';
import { useServiceAction } from '../../hooks/useServiceAction';
import { RADIUS, SPACING } from '../../theme/tokens';
import { createStyleHook } from '../../theme/useTheme';
import { Button } from '../Button';
import { Text } from '../Text';

export const SyncCodeView = ({ syncCode }: { syncCode: string }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const showToast = useToast();
  const { runAction } = useServiceAction();

  const copyCode = () =>
    runAction(async (services) => {
      await services.copyText(syncCode);
      showToast({ message: t('backup.code.copied') });
    });

  return (
    <>
      <View role="list" aria-label={t('backup.code.label')} style={styles.groups}>
        {listSyncCodeGroups(syncCode).map((group, index) => (
          // Spaces make a screen reader spell the group.
          <View key={index} accessible role="listitem" aria-label={[...group].join(' ')} style={styles.group}>
            <Text variant="caption" maxScale={1.3}>
              {index + 1}
            </Text>
            <Text variant="stackTitle" align="center" maxScale={1.2} style={styles.characters}>
              {group}
            </Text>
          </View>
        ))}
      </View>
      <Button label={t('backup.code.copy')} icon={Copy} variant="tonal" onPress={copyCode} />
    </>
  );
};

const useStyles = createStyleHook((colors) => ({
  groups: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  group: {
    flexGrow: 1,
    flexBasis: '40%',
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.panel,
  },
  characters: { flex: 1, letterSpacing: 2, fontVariant: ['tabular-nums'] },
}));
