import { useCallback, useRef, useState, type PropsWithChildren, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Boundary } from '../Boundary';
import { Layer } from './Layer';
import { Sheet } from './Sheet';
import { CloseSheetContext, OpenSheetContext } from './sheets';
import { TapShield } from './TapShield';
import { useToast } from './Toast';

interface OpenSheet {
  key: number;
  element: ReactElement;
  close: () => void;
}

/** Sheets are views, not native modals: those would cover the critical warning and toasts. */
export function SheetHost({ children }: PropsWithChildren) {
  const [sheets, setSheets] = useState<OpenSheet[]>([]);
  const toast = useToast();
  const lastKey = useRef(0);

  const open = useCallback(
    (element: ReactElement) => {
      const key = ++lastKey.current;
      const close = () => setSheets((all) => all.filter((sheet) => sheet.key !== key));
      Keyboard.dismiss();
      toast(null);
      // A busy phone delivers both halves of a double tap before anything is drawn.
      setSheets((all) =>
        all.at(-1)?.element.type === element.type ? all : [...all, { key, element, close }],
      );
    },
    [toast],
  );

  return (
    <OpenSheetContext value={open}>
      <Layer covered={sheets.length > 0}>{children}</Layer>
      {sheets.map(({ key, element, close }, index) => (
        <Layer key={key} covered={index < sheets.length - 1}>
          <CloseSheetContext value={close}>
            <Boundary frame={(title, failure) => <Sheet title={title}>{failure}</Sheet>}>
              {element}
            </Boundary>
          </CloseSheetContext>
        </Layer>
      ))}
      <TapShield key={`above ${sheets.at(-1)?.key ?? 'screen'}`} />
    </OpenSheetContext>
  );
}
