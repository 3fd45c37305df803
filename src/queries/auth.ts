import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { ApiClient } from '../api/client';
import { getData } from '../api/responses';
import type {
  Challenge,
  SignInInput,
  SignUpInput,
} from '../api/schema.generated';
import { enrollAppLock } from '../lock/appLock';
import { useServices } from '../services/ServicesContext';
import { useApi, useSession } from './session';

/** What a mailed code is for. For a reset, `password` is the new one. */
export type CodeRequest =
  | ({ purpose: 'signIn' | 'passwordReset' } & SignInInput)
  | ({ purpose: 'signUp' } & SignUpInput);

/** A finished mutation would otherwise keep its password in memory for minutes. */
const CREDENTIAL_OPTIONS = { gcTime: 0 };

function requestCode(api: ApiClient, request: CodeRequest): Promise<Challenge> {
  const { email, password } = request;
  switch (request.purpose) {
    case 'signIn':
      return getData(api.POST('/auth/sign-in', { body: { email, password } }));
    case 'passwordReset':
      return getData(api.POST('/auth/password-reset', { body: { email } }));
    case 'signUp': {
      const { displayName, agencyName } = request;
      const body = { email, password, displayName, agencyName };
      return getData(api.POST('/auth/sign-up', { body }));
    }
  }
}

export function useRequestCode(): UseMutationResult<
  Challenge,
  Error,
  CodeRequest
> {
  const api = useApi();
  return useMutation({
    ...CREDENTIAL_OPTIONS,
    mutationFn: request => requestCode(api, request),
  });
}

/** Completes `request`: changes the password, or starts the session. */
export function useSubmitCode(
  request: CodeRequest,
): UseMutationResult<void, Error, Challenge & { code: string }> {
  const api = useApi();
  const services = useServices();
  const { signIn } = useSession();
  return useMutation({
    ...CREDENTIAL_OPTIONS,
    async mutationFn(answer) {
      if (request.purpose === 'passwordReset') {
        const body = { ...answer, password: request.password };
        await api.POST('/auth/password-reset/confirm', { body });
        return;
      }
      const body = { ...answer, deviceName: services.device.name };
      const { token } = await getData(api.POST('/auth/verify', { body }));
      await enrollAppLock(services);
      await signIn(token);
    },
  });
}

export function useAcceptInvitation(): UseMutationResult<void, Error, string> {
  const api = useApi();
  const services = useServices();
  const { refreshProfile } = useSession();
  return useMutation({
    async mutationFn(code) {
      await api.POST('/invitations/accept', { body: { code } });
      await enrollAppLock(services);
      await refreshProfile();
    },
  });
}

/** Ends the session and keeps unsent work. Fails while the server is unreachable, when signing in again would be impossible. */
export function useReturnToSignIn(): UseMutationResult<void, Error, void> {
  const api = useApi();
  const { expireSession } = useSession();
  return useMutation({
    async mutationFn() {
      await api.GET('/health');
      await expireSession();
    },
  });
}
