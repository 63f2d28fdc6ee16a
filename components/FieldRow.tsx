import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/tokens';
import { useTextScale } from '../theme/useTheme';

const MIN_COLUMN_WIDTH = 140;

/** Shows its children in equal columns, and stacks them when the screen is narrow or the text is large. */
export const FieldRow = ({ children }: PropsWithChildren) => {
  const flexBasis = MIN_COLUMN_WIDTH * useTextScale();
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (child) => child && <View style={[styles.column, { flexBasis }]}>{child}</View>,
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  column: { flexGrow: 1, flexShrink: 1 },
});
