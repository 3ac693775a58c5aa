import { ServerFailure, type AccountPorts } from '@abt/engine';

const rejectUnexpectedCall = (methodName: string) => () =>
  Promise.reject(new Error(`${methodName} was called in local mode, which has no session`));

/** The clients of a phone without a server: sign-in is unavailable, and nothing is stored remotely. */
export const LOCAL_CLIENTS: Pick<AccountPorts, 'authClient' | 'syncClient'> = {
  authClient: {
    signInUrl: () => Promise.reject(new ServerFailure('unreachable')),
    startSession: rejectUnexpectedCall('startSession'),
    endSession: rejectUnexpectedCall('endSession'),
    forgetSession: () => Promise.resolve(),
  },
  syncClient: {
    push: rejectUnexpectedCall('push'),
    pull: rejectUnexpectedCall('pull'),
    deleteAccount: rejectUnexpectedCall('deleteAccount'),
  },
};
