import { useNavigation } from '@react-navigation/native';
import BellDot from 'lucide-react-native/icons/bell-dot';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/ListCard';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../theme/tokens';
import { WelcomeRing } from './WelcomeRing';

const HIGHLIGHTS = [
  { key: 'privacy', icon: LockKeyhole, tone: 'accent' },
  { key: 'reminders', icon: BellDot, tone: 'therapy' },
  { key: 'journal', icon: NotebookPen, tone: 'fertile' },
] as const;

export const Welcome = ({ onStart }: { onStart: () => void }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen
      hero={
        <View style={styles.hero}>
          <WelcomeRing />
          <Text variant="screenTitle" role="heading" align="center" maxScale={1.5}>
            {t('onboarding.welcome.title')}
          </Text>
          <Text color="secondaryText" align="center">
            {t('onboarding.welcome.message')}
          </Text>
        </View>
      }
      footer={
        <>
          <Button label={t('onboarding.welcome.start')} onPress={onStart} />
          <Button
            label={t('onboarding.welcome.restore')}
            variant="plain"
            onPress={() => navigation.navigate('Restore')}
          />
        </>
      }
    >
      {HIGHLIGHTS.map(({ key, icon, tone }) => (
        <ListCard
          key={key}
          icon={icon}
          tone={tone}
          title={t(`onboarding.welcome.${key}.title`)}
          subtitle={t(`onboarding.welcome.${key}.message`)}
        />
      ))}
    </Screen>
  );
};

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: SPACING.sm, paddingTop: SPACING.xxl, paddingHorizontal: SPACING.sm },
});
