import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { Boundary } from '../ui/Boundary';
import { Layer } from '../ui/overlay/Layer';
import { Screen } from '../ui/Screen';

function ScreenLayout({ children }: PropsWithChildren) {
  const isFocused = useIsFocused();
  return (
    <Layer covered={!isFocused}>
      <Boundary
        isPaused={!isFocused}
        frame={(title, failure) => <Screen title={title}>{failure}</Screen>}
      >
        {children}
      </Boundary>
    </Layer>
  );
}

export const screenLayout = ({ children }: PropsWithChildren) => (
  <ScreenLayout>{children}</ScreenLayout>
);
