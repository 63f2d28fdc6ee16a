import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { FONT_FAMILY, RADIUS, SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import type { DateTimePickerProps } from '../../types/dependencies/core';

export const BrowserDateTimePicker = (props: DateTimePickerProps) => {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const [input, setInput] = useState({ value: props.value, isValid: true });

  return (
    <Sheet title={props.label} onClose={props.onCancel} isDraggable={false}>
      <input
        type={props.mode}
        aria-label="Picker value"
        required
        defaultValue={props.value}
        min={props.minimumDate}
        max={props.maximumDate}
        onChange={({ target }) => setInput({ value: target.value, isValid: target.validity.valid })}
        style={{
          padding: SPACING.lg,
          border: `1px solid ${colors.controlOutline}`,
          borderRadius: RADIUS.tile,
          background: colors.card,
          color: colors.text,
          colorScheme: isDark ? 'dark' : 'light',
          font: `20px ${FONT_FAMILY.semibold}`,
        }}
      />
      <Button
        label={t('common.ok')}
        isDisabled={!input.isValid}
        onPress={() => props.onConfirm(input.value)}
      />
    </Sheet>
  );
};
