import { createContext, use, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

const CoveredContext = createContext(false);

/** True beneath another screen, a sheet or the warning. */
export const useIsCovered = () => use(CoveredContext);

/** Fills the window. While covered, it is out of reach of fingers, screen readers and the keyboard. */
export function Layer({ covered, children }: PropsWithChildren<{ covered: boolean }>) {
  const outOfReach = { 'aria-hidden': covered, inert: covered };
  return (
    <View
      collapsable={false}
      style={[StyleSheet.absoluteFill, covered && { pointerEvents: 'none' }]}
      {...outOfReach}
    >
      <CoveredContext value={useIsCovered() || covered}>{children}</CoveredContext>
    </View>
  );
}
