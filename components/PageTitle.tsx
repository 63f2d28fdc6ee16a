import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/tokens';
import { Text } from './Text';

type Props = { title: string; message?: string };

/** The question or headline in a screen's hero. */
export const PageTitle = ({ title, message }: Props) => (
  <View style={styles.container}>
    <Text variant="screenTitle" role="heading" maxScale={1.5}>
      {title}
    </Text>
    {message !== undefined && <Text color="secondaryText">{message}</Text>}
  </View>
);

const styles = StyleSheet.create({
  container: { gap: 6, paddingHorizontal: SPACING.xs, paddingTop: SPACING.sm },
});
