import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import type { DoseEvent } from '../../types/dose';
import type { Source } from '../../types/source';
import { getSourceName } from '../../utils/sourceName';
import { Chip } from '../Chip';
import { Text } from '../Text';
import { useSiteUpdate } from './useSiteUpdate';
import { useSuggestedSite } from './useSuggestedSite';

type Props = { source: Source; event: DoseEvent; onChooseOther: () => void };

/** Adds the suggested site to a completed dose in one tap. */
export const AddSiteRow = ({ source, event, onChooseOther }: Props) => {
  const { t } = useTranslation();
  const updateSite = useSiteUpdate();
  const suggestedSiteId = useSuggestedSite(source);
  if (!suggestedSiteId) return null;

  const site = t(`sites.names.${suggestedSiteId}`);

  return (
    <View style={styles.row}>
      <Text variant="label" style={styles.label}>
        {t('sites.addSite')}
      </Text>
      <Chip
        role="button"
        icon={MapPin}
        label={site}
        accessibilityLabel={t('sites.useSite', { site })}
        onPress={() => updateSite(event, suggestedSiteId)}
      />
      <Chip
        role="button"
        label={t('sites.otherSite')}
        accessibilityLabel={t('sites.otherSiteFor', { name: getSourceName(source, t) })}
        onPress={onChooseOther}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  label: { flexGrow: 1 },
});
