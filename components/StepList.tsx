import { View } from 'react-native';
import { Card } from './Card';
import { Text } from './Text';
import { RADIUS, SPACING } from '../theme/tokens';
import { createStyleHook } from '../theme/useTheme';

type Props = { title: string; steps: string[] };

export const StepList = ({ title, steps }: Props) => {
  const styles = useStyles();
  return (
    <Card title={title}>
      {steps.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <View style={styles.number}>
            <Text variant="label" color="accent" maxScale={1.2}>
              {index + 1}
            </Text>
          </View>
          <Text variant="secondary" color="text">
            {step}
          </Text>
        </View>
      ))}
    </Card>
  );
};

const useStyles = createStyleHook((colors) => ({
  step: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  number: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentTint,
  },
}));
