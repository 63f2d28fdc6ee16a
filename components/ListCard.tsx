import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { Tone } from '../theme/colors';
import { RADIUS, SPACING } from '../theme/tokens';
import { createStyleHook, useIsLargeText } from '../theme/useTheme';
import { Icon, type IconComponent } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  title: string;
  subtitle?: string;
  /** Defaults to "title, subtitle". */
  accessibilityLabel?: string;
  icon?: IconComponent;
  tone?: Tone;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** A separate control or a badge. It replaces the chevron, and moves below the text when text is large. */
  trailing?: ReactNode;
  onPress?: () => void;
  subtitleLineLimit?: number;
  style?: StyleProp<ViewStyle>;
  /** Shown below the row, inside the card. */
  children?: ReactNode;
};

export const ListCard = ({
  title,
  subtitle,
  accessibilityLabel = subtitle ? `${title}, ${subtitle}` : title,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  subtitleLineLimit,
  style,
  children,
}: Props) => {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const mainStyle = [styles.main, !isLargeText && styles.mainInRow];

  const content = (
    <>
      {leading ?? (icon && !isLargeText && <IconTile icon={icon} tone={tone} />)}
      <View style={[styles.text, !leading && !icon && styles.textWithoutIcon]}>
        <Text variant="cardTitle">{title}</Text>
        {subtitle ? (
          <Text variant="secondary" numberOfLines={subtitleLineLimit}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {onPress && !trailing && <Icon icon={ChevronRight} color="secondaryText" size="medium" />}
    </>
  );

  return (
    <View style={[styles.card, style]}>
      <View style={!isLargeText && styles.row}>
        {onPress ? (
          <Touchable label={accessibilityLabel} onPress={onPress} style={mainStyle}>
            {content}
          </Touchable>
        ) : (
          <View style={mainStyle}>{content}</View>
        )}
        {trailing ? (
          <View style={isLargeText ? styles.trailingBelow : styles.trailing}>{trailing}</View>
        ) : null}
      </View>
      {children ? <View style={styles.children}>{children}</View> : null}
    </View>
  );
};

const useStyles = createStyleHook((colors) => ({
  card: { borderRadius: RADIUS.card, backgroundColor: colors.card },
  row: { flexDirection: 'row', alignItems: 'center' },
  main: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  mainInRow: { flex: 1 },
  text: { flex: 1 },
  textWithoutIcon: { paddingLeft: SPACING.xs },
  trailing: { maxWidth: '50%', paddingRight: SPACING.md },
  trailingBelow: { alignItems: 'flex-start', paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
  children: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
}));
