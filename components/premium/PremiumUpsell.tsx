import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import type { PremiumFeature } from '../../types/billing';
import { Button } from '../Button';
import { Card } from '../Card';
import { Text } from '../Text';
import { FeatureIllustration } from './FeatureIllustration';

export const PremiumUpsell = ({ feature }: { feature: PremiumFeature }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      <FeatureIllustration feature={feature} />
      <View style={styles.text}>
        <Text variant="section" align="center" role="heading">
          {t(`premium.features.${feature}.upsellTitle`)}
        </Text>
        <Text variant="secondary" align="center">
          {t(`premium.features.${feature}.upsellMessage`)}
        </Text>
      </View>
      <Button label={t('premium.upsell.open')} onPress={() => navigation.navigate('Premium')} />
    </Card>
  );
};

const styles = StyleSheet.create({ text: { gap: SPACING.sm, padding: SPACING.xs } });
