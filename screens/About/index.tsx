import FileText from 'lucide-react-native/icons/file-text';
import Info from 'lucide-react-native/icons/info';
import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../../components/AppIcon';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { ListCard } from '../../components/ListCard';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { Text } from '../../components/Text';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';
import { SPACING } from '../../theme/tokens';

const PRIVACY_TOPICS = ['storage', 'backup', 'sharing', 'surfaces', 'billing'] as const;

export const AboutScreen = ({ navigation }: ScreenProps<'About'>) => {
  const { t } = useTranslation();
  const { appVersion } = useServices().device;
  return (
    <Screen
      header={<StackHeader title={t('settings.rows.about.title')} />}
      hero={
        <View style={styles.hero}>
          <AppIcon size={72} />
          <Text variant="screenTitle">{t('common.appName')}</Text>
          <Text variant="secondary">{t('settings.about.version', { version: appVersion })}</Text>
        </View>
      }
    >
      <Banner
        icon={Info}
        title={t('settings.about.disclaimerTitle')}
        message={t('settings.about.disclaimer')}
      />
      <Card title={t('settings.about.privacyTitle')}>
        {PRIVACY_TOPICS.map((topic) => (
          <Text key={topic} variant="secondary">
            {t(`settings.about.privacy.${topic}`)}
          </Text>
        ))}
      </Card>
      <ListCard
        icon={FileText}
        title={t('settings.about.licenses')}
        subtitle={t('settings.about.licensesHint')}
        onPress={() => navigation.navigate('Licenses')}
      />
      <ListCard
        icon={Wrench}
        title={t('settings.about.diagnostics')}
        subtitle={t('settings.about.diagnosticsHint')}
        onPress={() => navigation.navigate('Diagnostics')}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({ hero: { alignItems: 'center', gap: SPACING.xs } });
