import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { Icon } from './Icon';
import { Text } from './Text';

type Props = { message: string | undefined };

export const FieldError = ({ message }: Props) => {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View style={styles.error}>
      <Icon icon={CircleAlert} color="bleeding" size={18} />
      <Text variant="secondary" color="bleeding" role="alert">
        {message}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({ error: { flexDirection: 'row', gap: 6 } });
