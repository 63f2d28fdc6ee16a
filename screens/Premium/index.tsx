import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../../components/AppIcon';
import { Hint } from '../../components/Hint';
import { ListCard } from '../../components/ListCard';
import { FEATURE_APPEARANCE } from '../../components/premium/featureAppearance';
import { PremiumStatusBanner } from '../../components/premium/PremiumStatusBanner';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { StackHeader } from '../../components/StackHeader';
import { Text } from '../../components/Text';
import { usePremium } from '../../hooks/usePremium';
import type { ScreenProps } from '../../navigation/routes';
import { SPACING } from '../../theme/tokens';
import { SubscribeButton } from './components/SubscribeButton';
import { SubscriptionLinks } from './components/SubscriptionLinks';

const FEATURE_ROUTES = [
  ['insights', 'Insights'],
  ['scanning', 'LabScan'],
  ['widgets', 'WidgetSettings'],
  ['watch', 'WidgetSettings'],
] as const;

export const PremiumScreen = ({ navigation }: ScreenProps<'Premium'>) => {
  const { t } = useTranslation();
  const query = usePremium();
  const canSubscribe = query.data?.state === 'free' || query.data?.state === 'lapsed';

  const hero = (
    <View style={styles.hero}>
      <AppIcon size={64} />
      <Text variant="screenTitle" role="heading" align="center" maxScale={1.5}>
        {t('premium.headline')}
      </Text>
      <Text color="secondaryText" align="center">
        {t('premium.message')}
      </Text>
    </View>
  );

  return (
    <Screen header={<StackHeader />} hero={hero} footer={canSubscribe && <SubscribeButton />}>
      <QueryView query={query}>
        {(premium) => (
          <>
            <PremiumStatusBanner premium={premium} />
            <SectionHeader title={t(premium.isActive ? 'premium.included' : 'premium.additions')} />
            {FEATURE_ROUTES.map(([feature, routeName]) => (
              <ListCard
                key={feature}
                {...FEATURE_APPEARANCE[feature]}
                title={t(`premium.features.${feature}.title`)}
                subtitle={t(`premium.features.${feature}.summary`)}
                onPress={premium.isActive ? () => navigation.navigate(routeName) : undefined}
              />
            ))}
            <Hint text={t('premium.alwaysFree')} />
            <SubscriptionLinks canManage={premium.state !== 'free'} />
          </>
        )}
      </QueryView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
});
