import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/colors';
import { SPACING } from '../theme/tokens';
import { Card } from './Card';
import type { IconComponent } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

type Props = PropsWithChildren<{ icon?: IconComponent; tone?: Tone; title: string; message: string }>;

/** `children` are the buttons for the next action. */
export const EmptyState = ({ icon, tone, title, message, children }: Props) => (
  <Card>
    <View style={styles.text}>
      {icon && (
        <View style={styles.icon}>
          <IconTile icon={icon} tone={tone} size={56} />
        </View>
      )}
      <Text variant="section" align="center" role="heading">
        {title}
      </Text>
      <Text variant="secondary" align="center">
        {message}
      </Text>
    </View>
    {children}
  </Card>
);

const styles = StyleSheet.create({
  text: { alignSelf: 'center', maxWidth: 300, gap: 6, padding: SPACING.xs, paddingBottom: SPACING.sm },
  icon: { alignItems: 'center', paddingVertical: SPACING.sm },
});
