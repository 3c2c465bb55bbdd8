import {
  appPath,
  codeEntry,
  codeRequest,
  linkEntry,
} from '@activity-group-events/core/schemas/accounts.js';
import { useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { api } from '../../services/api';
import { keepAwaitedAddress, keepDestination, readDestination } from '../../services/destination';
import { signInWithProvider, takeProviderAnswer } from '../../services/providerSignIn';
import { startSession } from '../../services/session';
import { useAction } from '../useApi';
import { useForm } from '../useForm';

async function askForCode(email) {
  // The mail's link may open in another browser, which knows nothing of where the person was.
  const returnTo = appPath.safeParse((await readDestination()).path).data;
  await api.post('/auth/email-code', { email, returnTo });
  await keepAwaitedAddress(email);
}

export const useEmailForm = (email, onSent) =>
  useForm({
    schema: codeRequest,
    initial: { email },
    onSubmit: (body) => askForCode(body.email).then(() => onSent(body.email)),
  });

export const useResend = (email, onSuccess) => useAction(() => askForCode(email), { onSuccess });

/** `ticket` is the provider's claim to the address, which the code then proves. */
export const useCodeForm = ({ email, ticket }) =>
  useForm({
    schema: codeEntry,
    initial: { email, code: '' },
    toInput: (values) => ({ ...values, ticket }),
    onSubmit: async (body) => startSession(await api.post('/auth/verify', body)),
  });

/** `link` is undefined when the address bar's `params` are not a whole one. */
export function useLinkSignIn(params) {
  const link = linkEntry.safeParse(params).data;
  const signIn = useAction(
    async () => {
      const { returnTo, ...session } = await api.post('/auth/verify-link', link);
      if (returnTo && !(await readDestination()).path) await keepDestination(returnTo);
      await startSession(session);
    },
    { onError: null },
  );
  return { link, signIn };
}

/** `onUnproved({email, ticket, message})` is for an address that a mailed code must prove first. */
export function useProviderSignIn(onUnproved) {
  const { params } = useRoute();
  const {
    mutate: run,
    isPending,
    error,
  } = useAction((step) => step(), {
    onError: (failure) => failure.ticket && onUnproved(failure),
  });

  useEffect(() => {
    const finish = takeProviderAnswer(params);
    if (finish) run(finish);
  }, [params, run]);

  return { start: () => run(signInWithProvider), isPending, error };
}
