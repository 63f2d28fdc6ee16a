import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/colors';
import { RADIUS, SPACING } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = { label: string; icon: IconComponent; tone: Tone; onPress?: () => void };

/** One centered line of information, as under the ring. */
export const NoticePill = ({ label, icon, tone, onPress }: Props) => {
  const { colors } = useTheme();
  const style = [styles.pill, { backgroundColor: colors[`${tone}Tint`] }];
  const content = (
    <>
      <Icon icon={icon} color={tone} size="small" />
      <Text variant="label" color={tone}>
        {label}
      </Text>
    </>
  );

  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable label={label} onPress={onPress} hitSlop={SPACING.sm} style={style}>
      {content}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'center',
    maxWidth: '100%',
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: RADIUS.card,
  },
});
