import { WhenReady } from '@abt/app/src/ui/WhenReady';
import { registerRootComponent } from 'expo';
import { openBrowserPhone } from './src/browser/browserPhone';
import { Workbench } from './src/browser/Workbench';

const opening = openBrowserPhone();

registerRootComponent(() => (
  <WhenReady>
    <Workbench opening={opening} />
  </WhenReady>
));
