import { registerRootComponent } from 'expo';
import { Suspense } from 'react';
import { openBrowserPhone } from './src/browser/browserPhone';
import { Workbench } from './src/browser/Workbench';

const opening = openBrowserPhone();

registerRootComponent(() => (
  <Suspense>
    <Workbench opening={opening} />
  </Suspense>
));
