import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_PAIN } from '../../constants/journal';
import { SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Button } from '../Button';
import { Text } from '../Text';

const getSeverity = (pain: number) => {
  if (pain === 0) return 'none';
  if (pain <= 3) return 'mild';
  return pain <= 6 ? 'moderate' : 'severe';
};

type Props = { value: number | null; onChange: (pain: number | null) => void };

export const PainSlider = ({ value, onChange }: Props) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  // The slider does not pass a value of 0 to its native view, so clearing remounts it.
  const [clearCount, setClearCount] = useState(0);
  const label = t('journal.pain');
  const valueText =
    value === null
      ? t('journal.painUnset')
      : t('journal.painValue', { pain: value, severity: t(`journal.painSeverities.${getSeverity(value)}`) });

  const clearValue = () => {
    onChange(null);
    setClearCount(clearCount + 1);
  };

  return (
    <View>
      <View style={styles.header}>
        <View style={styles.texts}>
          <Text variant="cardTitle">{label}</Text>
          <Text variant="secondary" color={value === null ? 'secondaryText' : 'text'}>
            {valueText}
          </Text>
        </View>
        {value === null ? (
          <Button label={t('journal.noPain')} variant="plain" isCompact onPress={() => onChange(0)} />
        ) : (
          <Button
            label={t('common.clear')}
            accessibilityLabel={t('common.clearField', { label })}
            variant="plain"
            isCompact
            onPress={clearValue}
          />
        )}
      </View>
      <Slider
        key={clearCount}
        aria-label={label}
        aria-valuetext={valueText}
        value={value ?? 0}
        maximumValue={MAX_PAIN}
        step={1}
        tapToSeek
        onValueChange={onChange}
        onSlidingComplete={onChange}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.track}
        thumbTintColor={value === null ? colors.controlOutline : colors.accent}
        style={styles.slider}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginBottom: -SPACING.sm },
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
  slider: { height: TOUCH_TARGET_SIZE },
});
