import type { Services } from '../services/types';

/** Stores `token`, so that the next start resumes its session. */
export async function saveSessionToken(
  services: Services,
  token: string,
): Promise<void> {
  await services.keychain.setSecret('sessionToken', token);
}
