import { createContext, useContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

const SheetCountSetterContext = createContext(null);

/** Draws sheets above `children`, and hides `children` from TalkBack while one is open. */
export function BottomSheetHost({ children }) {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  return (
    <SheetCountSetterContext value={setOpenSheetCount}>
      <Portal.Host>
        <View
          collapsable={false}
          importantForAccessibility={
            openSheetCount > 0 ? 'no-hide-descendants' : 'auto'
          }
          style={styles.host}
        >
          {children}
        </View>
      </Portal.Host>
    </SheetCountSetterContext>
  );
}

/** Counts the calling component as an open sheet for as long as it is mounted. */
export function useSheetRegistration() {
  const setOpenSheetCount = useContext(SheetCountSetterContext);
  useEffect(() => {
    setOpenSheetCount(count => count + 1);
    return () => setOpenSheetCount(count => count - 1);
  }, [setOpenSheetCount]);
}

const styles = StyleSheet.create({
  host: { flex: 1 },
});
