import { vi } from 'vitest';

/** Restarts `phone` so that only errors other than a full disk fail the test. */
export async function ignoreFullDiskErrors(phone) {
  const { reportError } = phone.ports;
  vi.spyOn(phone.ports, 'reportError').mockImplementation((error) => {
    if (!String(error.cause ?? error).includes('disk is full')) reportError(error);
  });
  await phone.restart();
}
