import { PortalHost, PortalProvider } from '@gorhom/portal';
import { useState, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { OverlayContext } from '../../hooks/useOverlay';
import { createOverlayStore } from '../../store/overlayStore';
import { createStyleHook } from '../../theme/useTheme';
import { ConfirmationSheet } from '../ConfirmationSheet';
import { SHEET_HOST_NAME } from '../Sheet';
import { ToastHost } from '../ToastHost';

/** Hosts the sheets, confirmations and toasts of its children. They end when it unmounts, as on locking. */
export const OverlayProvider = ({ children }: PropsWithChildren) => {
  const styles = useStyles();
  const [store] = useState(createOverlayStore);
  const hasOpenSheet = useStore(store, (state) => state.sheetIds.length > 0);

  return (
    <OverlayContext value={store}>
      <PortalProvider shouldAddRootHost={false}>
        <View style={styles.content} aria-hidden={hasOpenSheet} collapsable={false}>
          {children}
        </View>
        <ConfirmationSheet />
        <PortalHost name={SHEET_HOST_NAME} />
        <ToastHost />
      </PortalProvider>
    </OverlayContext>
  );
};

const useStyles = createStyleHook((colors) => ({ content: { flex: 1, backgroundColor: colors.background } }));
