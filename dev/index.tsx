import { WhenReady } from '@abt/app/src/ui/WhenReady';
import { registerRootComponent } from 'expo';
import { openBrowserPhone } from './src/browser/browserPhone';
import { acquireDatabaseLock } from './src/browser/databaseLock';
import { SecondTabNotice } from './src/browser/SecondTabNotice';
import { Workbench } from './src/browser/Workbench';

const databaseLock = acquireDatabaseLock();
const opening = databaseLock.then(openBrowserPhone);

registerRootComponent(() => (
  <>
    <SecondTabNotice databaseLock={databaseLock} />
    <WhenReady>
      <Workbench opening={opening} />
    </WhenReady>
  </>
));
