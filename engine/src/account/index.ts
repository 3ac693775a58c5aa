import type { SignInRequest } from '@abt/core';
import type { Context } from '../context';
import { findProfile } from '../profile/queries';
import { Refusal } from '../refusal';
import { countDirty } from '../sync/outbox';
import { createJoining } from './joining';
import type { AccountPorts, Identity } from './ports';
import { createSession } from './session';
import { createSignIn } from './signIn';
import { accountStatus } from './state';

export { ServerFailure, type Network } from '../sync/ports';
export type { SyncActivity } from '../sync/run';
export { createHttpClients, type Keychain } from './http/clients';
export type { Fetch } from './http/send';
export type { AccountPorts, AuthBrowser } from './ports';

type Language = SignInRequest['language'];

export function createAccount(context: Context, ports: AccountPorts) {
  const { db, commit, spawn } = context;
  const { authClient } = ports;
  const session = createSession(context, ports);
  const { runner, goLocal, refuseWhileDeleting } = session;
  const joining = createJoining(context, session);
  const { signIn, waitForRedirects } = createSignIn(context, ports, {
    sync: joining.admit,
    erase: eraseAs,
  });
  const status = () => accountStatus(db);

  async function startDeletion(progress: 'pending' | 'done') {
    await commit((tx) =>
      session.change(tx, { mode: 'cloud', deletion: { requestedAt: tx.now, status: progress } }),
    );
    // The request is stored and will be retried, so a failure here must not reject it.
    const attempt = runner.run();
    spawn(attempt);
    await Promise.allSettled([attempt]);
  }

  async function eraseAs({ email, accountId }: Identity) {
    if (email === (await status()).email) return startDeletion(accountId ? 'pending' : 'done');
    spawn(authClient.endSession());
    throw new Refusal('otherAccount');
  }

  /** What stays `pending` is tried again like a sync. `cancelled` means the sign-in was. */
  async function requestDeletion(language: Language): Promise<'done' | 'pending' | 'cancelled'> {
    const before = await status();
    if (!before.hasAccount) await context.wipe();
    else if (before.mode === 'cloud') await startDeletion('pending');

    const { hasAccount, mode } = await status();
    if (hasAccount && mode !== 'cloud' && !(await signIn('erase', language))) return 'cancelled';
    return (await status()).hasAccount ? 'pending' : 'done';
  }

  context.onWipe({
    check: refuseWhileDeleting,
    async before() {
      const { mode, isDeletionPending } = await status();
      if (mode !== 'local' && !isDeletionPending && !joining.isMakingRoom()) await goLocal();
    },
    async after() {
      if (!joining.isMakingRoom()) await authClient.forgetSession();
    },
  });

  // iOS keeps the keychain when the app is removed, so a new database can meet an old token.
  context.onOpen(async () => {
    // A redirect that launched the app stores its token before the mode changes.
    await waitForRedirects();
    if (!(await findProfile(db)) && (await status()).mode === 'local')
      await authClient.forgetSession();
  });

  return {
    status,
    activity: runner.activity,
    onActivity: runner.onActivity,
    countUnsynced: () => countDirty(context.sql),
    sync: runner.run,
    /** False if the user cancelled. The first sync goes on afterwards. */
    signIn: (language: Language) => refuseWhileDeleting().then(() => signIn('sync', language)),
    /** After signing in to another account than the one whose records the phone holds. */
    decide: joining.decide,
    signOut: () => refuseWhileDeleting().then(() => goLocal()),
    requestDeletion,
    withdrawDeletion: () => goLocal({ deletion: null }),
  };
}
