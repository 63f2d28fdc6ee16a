import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup } from '../../../components/Chip';
import { TextField } from '../../../components/TextField';
import { isNameRequired } from '../../../domain/presets/formSetup';
import { searchMedicationNames } from '../../../domain/presets/searchMedicationNames';
import { getMedicationName } from '../../../utils/getMedicationName';
import { useFormValues } from '../useFormValues';

const MAX_NAME_LENGTH = 80;

export const NameField = () => {
  const { t, i18n } = useTranslation();
  const { setup, values, errors, updateValues } = useFormValues();
  const { type, suggestedNames = [] } = setup.preset;
  const isRequired = isNameRequired(type);

  const listSuggestions = (): readonly string[] => {
    if (values.name !== '') return type === 'postOp' ? [] : searchMedicationNames(values.name, i18n.language);
    if (type !== 'postOp') return suggestedNames.map((name) => getMedicationName(name, i18n.language));
    return Object.values(t('routine.form.postOpNames', { returnObjects: true }));
  };
  const suggestions = listSuggestions().filter((name) => name !== values.name);

  return (
    <>
      <TextField
        label={t(isRequired ? 'routine.form.name' : 'routine.form.optionalName')}
        placeholder={isRequired ? t('routine.form.namePlaceholder') : t(`routine.typeNames.${type}`)}
        value={values.name}
        onChangeText={(name) => updateValues({ name })}
        error={errors.name?.message}
        maxLength={MAX_NAME_LENGTH}
        autoCorrect={false}
      />
      {suggestions.length > 0 && (
        <ChipGroup>
          {suggestions.map((name) => (
            <Chip key={name} role="button" label={name} onPress={() => updateValues({ name })} />
          ))}
        </ChipGroup>
      )}
    </>
  );
};
