import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { resolveLabelName, type LabelOption } from '../../domain/journal/labels';
import { Chip, ChipGroup } from '../Chip';
import { LabelNameSheet } from './LabelNameSheet';

type Props = {
  /** Every known label. */
  options: LabelOption[];
  /** The labels shown before "More". Without it, all are shown. */
  featuredNames?: readonly string[];
  value: string[];
  onChange: (names: string[]) => void;
  addLabel: string;
  addTitle: string;
};

/** Chooses any number of tags or body signs, and adds new ones. */
export const LabelPicker = ({ options, featuredNames, value, onChange, addLabel, addTitle }: Props) => {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const [isAdding, setIsAdding] = useState(false);
  // A label that was chosen stays in place when it is deselected.
  const [deselectedNames, setDeselectedNames] = useState<string[]>([]);

  const optionNames = options.map(({ name }) => name);
  const offeredNames = [...(featuredNames ?? []), ...(isExpanded || !featuredNames ? optionNames : [])];
  const shownNames = [...new Set([...offeredNames, ...[...value, ...deselectedNames].sort()])];
  const getText = (name: string) => options.find((option) => option.name === name)?.text ?? name;

  const toggleName = (name: string) => {
    if (!value.includes(name)) return onChange([...value, name]);
    setDeselectedNames([...deselectedNames, name]);
    onChange(value.filter((selectedName) => selectedName !== name));
  };

  const addName = (text: string) => {
    const name = resolveLabelName(text, [
      ...options,
      ...value.map((name) => ({ name, text: getText(name) })),
    ]);
    if (!value.includes(name)) onChange([...value, name]);
    setIsAdding(false);
  };

  return (
    <ChipGroup>
      {shownNames.map((name) => (
        <Chip
          key={name}
          role="checkbox"
          label={getText(name)}
          isSelected={value.includes(name)}
          onPress={() => toggleName(name)}
        />
      ))}
      {optionNames.some((name) => !shownNames.includes(name)) && (
        <Chip
          role="button"
          icon={Ellipsis}
          label={t('journal.showMore')}
          onPress={() => setIsExpanded(true)}
        />
      )}
      <Chip role="button" icon={Plus} label={addLabel} onPress={() => setIsAdding(true)} />
      {isAdding && (
        <LabelNameSheet
          title={addTitle}
          submitLabel={t('common.add')}
          onSubmit={addName}
          onClose={() => setIsAdding(false)}
        />
      )}
    </ChipGroup>
  );
};
