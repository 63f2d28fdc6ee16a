import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../Card';
import { Chip, ChipGroup } from '../Chip';
import type { Choice } from '../ChoiceChips';
import { TextField } from '../TextField';

const MAX_WORD_LENGTH = 40;

type Props = {
  title: string;
  ownWordLabel: string;
  choices: Choice<string>[];
  value: string;
  onChange: (value: string) => void;
};

/** Suggested words, or the user's own. Pressing the selected word again clears it. */
export const WordChoice = ({ title, ownWordLabel, choices, value, onChange }: Props) => {
  const { t } = useTranslation();
  const [isOwnWord, setIsOwnWord] = useState(
    value !== '' && !choices.some((choice) => choice.value === value),
  );

  const selectWord = (word: string) => {
    setIsOwnWord(false);
    onChange(!isOwnWord && word === value ? '' : word);
  };

  const selectOwnWord = () => {
    if (!isOwnWord) onChange('');
    setIsOwnWord(true);
  };

  return (
    <Card title={title}>
      <ChipGroup>
        {choices.map((choice) => (
          <Chip
            key={choice.label}
            label={choice.label}
            isSelected={!isOwnWord && choice.value === value}
            onPress={() => selectWord(choice.value)}
          />
        ))}
        <Chip
          label={t('common.yourOwn')}
          accessibilityLabel={ownWordLabel}
          icon={Plus}
          isSelected={isOwnWord}
          onPress={selectOwnWord}
        />
      </ChipGroup>
      {isOwnWord && (
        <TextField
          label={ownWordLabel}
          value={value}
          onChangeText={onChange}
          maxLength={MAX_WORD_LENGTH}
          autoCorrect={false}
        />
      )}
    </Card>
  );
};
