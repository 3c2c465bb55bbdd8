import { serverUrl } from '../config';
import { api } from './api';
import { i18n } from '../locales/i18n';
import { startSession } from './session';

/** The provider's page, and the secrets that tie its answer to this device. */
export async function beginProviderSignIn(returnTo) {
  const { url, ...secrets } = await api.post('/auth/provider/start', { returnTo });
  return { url: url.startsWith('/') ? serverUrl(url) : url, ...secrets };
}

export async function finishProviderSignIn({ code, iss, state }, secrets) {
  if (!code || state !== secrets.state) throw new Error(i18n.t('account:signIn.providerRefused'));
  await startSession(await api.post('/auth/provider', { code, iss, ...secrets }));
}
