/** Creates and signs in test accounts through the public API, reading codes from the mail sink. */
import type {
  Profile,
  SignUpInput,
  StaffInvitationInput,
} from '../../src/api/schema.generated';
import { waitUntil } from '../launcher/network';
import { createApiClient, getData, type ApiClient } from './apiClient';

export const TEST_PASSWORD = 'yubisaki-test-password';

export interface Backend {
  apiUrl: string;
  inboxUrl: string;
}

export interface Member {
  token: string;
  api: ApiClient;
  profile: Profile;
}

async function takeMailedCode(
  backend: Backend,
  email: string,
): Promise<string> {
  const response = await fetch(
    `${backend.inboxUrl}/${encodeURIComponent(email)}`,
  );
  return response.text();
}

/** Waits for the newest unread code that was mailed to `email`. */
export function readMailedCode(
  backend: Backend,
  email: string,
): Promise<string> {
  return waitUntil(`mail to ${email}`, () => takeMailedCode(backend, email));
}

/** Drops the codes that a person read from the console, which the sink still counts as unread. */
async function discardMailedCodes(
  backend: Backend,
  email: string,
): Promise<void> {
  if (await takeMailedCode(backend, email)) {
    await discardMailedCodes(backend, email);
  }
}

async function verifyChallenge(
  backend: Backend,
  email: string,
  challengeId: string,
): Promise<string> {
  const body = {
    challengeId,
    code: await readMailedCode(backend, email),
    deviceName: 'iPhone',
  };
  const { token } = await getData(
    createApiClient(backend.apiUrl).POST('/auth/verify', { body }),
  );
  return token;
}

export async function loadMember(
  apiUrl: string,
  token: string,
): Promise<Member> {
  const api = createApiClient(apiUrl, token);
  return { token, api, profile: await getData(api.GET('/me')) };
}

/** Creates an account and returns its session token. */
export async function createAccount(
  backend: Backend,
  input: Omit<SignUpInput, 'password'>,
): Promise<string> {
  const body = { ...input, password: TEST_PASSWORD };
  const { challengeId } = await getData(
    createApiClient(backend.apiUrl).POST('/auth/sign-up', { body }),
  );
  return verifyChallenge(backend, input.email, challengeId);
}

export async function registerAgency(
  backend: Backend,
  input: Required<Omit<SignUpInput, 'password'>>,
): Promise<Member> {
  return loadMember(backend.apiUrl, await createAccount(backend, input));
}

export async function addMember(
  backend: Backend,
  admin: Member,
  body: StaffInvitationInput,
): Promise<Member> {
  const token = await createAccount(backend, {
    email: body.email,
    displayName: body.displayName,
  });
  await getData(admin.api.POST('/staff', { body }));
  const code = await readMailedCode(backend, body.email);
  await getData(
    createApiClient(backend.apiUrl, token).POST('/invitations/accept', {
      body: { code },
    }),
  );
  return loadMember(backend.apiUrl, token);
}

/** Starts another session of an existing account. */
export async function signIn(backend: Backend, email: string): Promise<Member> {
  await discardMailedCodes(backend, email);
  const body = { email, password: TEST_PASSWORD };
  const { challengeId } = await getData(
    createApiClient(backend.apiUrl).POST('/auth/sign-in', { body }),
  );
  return loadMember(
    backend.apiUrl,
    await verifyChallenge(backend, email, challengeId),
  );
}
