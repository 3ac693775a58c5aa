import type { ReactElement } from 'react';
import { requiredContext } from '../requiredContext';

/** Shows an element that renders a `Sheet`, above the screen and any open sheet. */
export const [OpenSheetContext, useOpenSheet] =
  requiredContext<(sheet: ReactElement) => void>('SheetHost');

/** Closes the sheet that the caller is in. */
export const [CloseSheetContext, useCloseSheet] = requiredContext<() => void>('Sheet');
