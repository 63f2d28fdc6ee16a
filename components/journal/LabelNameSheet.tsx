import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_LABEL_LENGTH } from '../../constants/journal';
import { cleanLabelText } from '../../domain/journal/labels';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { TextField } from '../TextField';

type Props = {
  title: string;
  submitLabel: string;
  initialText?: string;
  hint?: string;
  /** Receives text that is not blank. */
  onSubmit: (text: string) => void;
  onClose: () => void;
};

/** Asks for the name of a tag or a body sign. */
export const LabelNameSheet = ({ title, submitLabel, initialText = '', hint, onSubmit, onClose }: Props) => {
  const { t } = useTranslation();
  const [text, setText] = useState(initialText);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const isBlank = cleanLabelText(text) === '';

  const submitText = () => (isBlank ? setWasSubmitted(true) : onSubmit(text));

  return (
    <Sheet title={title} onClose={onClose} isDirty={text !== initialText}>
      <TextField
        label={t('journal.labelName')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitText}
        autoFocus
        returnKeyType="done"
        maxLength={MAX_LABEL_LENGTH}
        hint={hint}
        error={wasSubmitted && isBlank ? t('journal.errors.emptyName') : undefined}
      />
      <Button label={submitLabel} onPress={submitText} />
    </Sheet>
  );
};
