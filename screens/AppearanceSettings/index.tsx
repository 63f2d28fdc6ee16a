import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ChoiceChips, type Choice } from '../../components/ChoiceChips';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useFormatter } from '../../hooks/useFormatter';
import { usePreferences } from '../../hooks/usePreferences';
import { useServiceAction } from '../../hooks/useServiceAction';
import { updatePreferences } from '../../services/preferences';
import type { Language, Preferences } from '../../types/preferences';

/** Each language is named in itself, so that it can be found from any other. */
const LANGUAGE_CHOICES: Choice<Language>[] = [
  { value: 'en', label: 'English' },
  { value: 'de', label: 'Deutsch' },
  { value: 'es', label: 'Español' },
];

type PreferenceCardProps<Name extends keyof Preferences> = {
  name: Name;
  choices: Choice<Preferences[Name]>[];
};

const PreferenceCard = <Name extends keyof Preferences>({ name, choices }: PreferenceCardProps<Name>) => {
  const { t } = useTranslation();
  const { runAction } = useServiceAction();
  const preferenceName: keyof Preferences = name;
  return (
    <Card>
      <ChoiceChips<string>
        label={t(`settings.appearance.${preferenceName}.label`)}
        choices={[{ value: 'system', label: t('settings.appearance.system') }, ...choices]}
        value={usePreferences()[name]}
        onChange={(value) => runAction((services) => updatePreferences(services, { [name]: value }))}
      />
    </Card>
  );
};

export const AppearanceSettingsScreen = () => {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatter();
  return (
    <Screen header={<StackHeader title={t('settings.rows.appearance.title')} />}>
      <PreferenceCard
        name="theme"
        choices={(['light', 'dark'] as const).map((value) => ({
          value,
          label: t(`settings.appearance.theme.${value}`),
        }))}
      />
      <PreferenceCard
        name="textSize"
        choices={(['large', 'larger', 'largest'] as const).map((value) => ({
          value,
          label: t(`settings.appearance.textSize.${value}`),
        }))}
      />
      <PreferenceCard name="language" choices={LANGUAGE_CHOICES} />
      <PreferenceCard
        name="clockFormat"
        choices={(['twelveHour', 'twentyFourHour'] as const).map((value) => ({
          value,
          label: t(`settings.appearance.clockFormat.${value}`),
        }))}
      />
      <PreferenceCard
        name="firstWeekday"
        choices={[
          { value: 'monday', label: formatWeekday(1, 'weekday') },
          { value: 'saturday', label: formatWeekday(6, 'weekday') },
          { value: 'sunday', label: formatWeekday(0, 'weekday') },
        ]}
      />
      <PreferenceCard
        name="temperatureUnit"
        choices={(['celsius', 'fahrenheit'] as const).map((value) => ({
          value,
          label: t(`settings.appearance.temperatureUnit.${value}`),
        }))}
      />
    </Screen>
  );
};
