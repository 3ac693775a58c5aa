import type { AccountSetup } from '../stand-ins/account';

export const accountSetup: AccountSetup = {};
