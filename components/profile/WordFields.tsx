import Droplet from 'lucide-react-native/icons/droplet';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import { SPACING } from '../../theme/tokens';
import type { Profile } from '../../types/profile';
import { getBleedingTerm } from '../../utils/getBleedingTerm';
import { addLocalDays } from '../../utils/localDate';
import { NoticePill } from '../NoticePill';
import { Text } from '../Text';
import { WordChoice } from './WordChoice';

export type ProfileFieldsProps = { profile: Profile; onChange: (changes: Partial<Profile>) => void };

const toChoice = (word: string) => ({ value: word, label: word });

export const WordFields = ({ profile, onChange }: ProfileFieldsProps) => {
  const { t } = useTranslation();
  const exampleDate = useFormatter().formatDate(addLocalDays(useToday(), 7), 'short');

  return (
    <>
      <WordChoice
        title={t('profile.pronouns')}
        ownWordLabel={t('profile.ownPronouns')}
        choices={(['she', 'he', 'they'] as const).map((key) => toChoice(t(`profile.pronounChoices.${key}`)))}
        value={profile.pronouns}
        onChange={(pronouns) => onChange({ pronouns })}
      />
      <WordChoice
        title={t('profile.bleedingTerm')}
        ownWordLabel={t('profile.ownBleedingTerm')}
        choices={[
          { value: '', label: t('profile.bleedingTerms.period') },
          toChoice(t('profile.bleedingTerms.bleeding')),
          toChoice(t('profile.bleedingTerms.menstruation')),
        ]}
        value={profile.bleedingTerm}
        onChange={(bleedingTerm) => onChange({ bleedingTerm })}
      />
      {profile.cycleFeatures && (
        <View style={styles.example}>
          <NoticePill
            icon={Droplet}
            tone="bleeding"
            label={t('profile.example', { term: getBleedingTerm(profile, t), date: exampleDate })}
          />
          <Text variant="caption" align="center">
            {t('profile.exampleCaption')}
          </Text>
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({ example: { gap: SPACING.xs, paddingTop: SPACING.md } });
