import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../../components/AppIcon';
import { PinRequestHost } from '../../components/lock/PinRequestHost';
import { useLockState } from '../../hooks/useLockState';
import { createStyleHook } from '../../theme/useTheme';
import { LockScreen } from '.';

/** Mounts its children only while the app is unlocked, and covers them while it is not in the foreground. */
export const LockGate = ({ children }: PropsWithChildren) => {
  const styles = useStyles();
  const isLocked = useLockState((state) => state.isLocked);
  const isCovered = useLockState((state) => state.isCovered);

  if (isLocked) return <LockScreen />;
  return (
    <>
      <View aria-hidden={isCovered} collapsable={false} style={styles.content}>
        <PinRequestHost>{children}</PinRequestHost>
      </View>
      {isCovered && (
        <View style={[StyleSheet.absoluteFill, styles.cover]}>
          <AppIcon size={96} />
        </View>
      )}
    </>
  );
};

const useStyles = createStyleHook((colors) => ({
  content: { flex: 1 },
  cover: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.background },
}));
