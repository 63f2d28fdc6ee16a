import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/colors';
import { RADIUS, SPACING } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

type Props = PropsWithChildren<{ icon: IconComponent; tone?: Tone; title?: string; message: string }>;

/** A tinted notice or question. `children` are its compact buttons. */
export const Banner = ({ icon, tone = 'change', title, message, children }: Props) => {
  const { colors } = useTheme();
  return (
    <View style={[styles.banner, { backgroundColor: colors[`${tone}Tint`] }]}>
      <View style={styles.row}>
        <Icon icon={icon} color={tone} size={22} />
        <View style={styles.text}>
          {title !== undefined && <Text variant="cardTitle">{title}</Text>}
          <Text variant="secondary" color="text">
            {message}
          </Text>
        </View>
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADIUS.card },
  row: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1, gap: 2, justifyContent: 'center' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: SPACING.sm },
});
