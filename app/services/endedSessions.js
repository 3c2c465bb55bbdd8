import { oneAtATime } from '@activity-group-events/core/oneAtATime.js';
import { api, isUncertain } from './api';
import { logger } from './logger';
import { endedVault } from './tokenVault';

const readEnded = async () => (await endedVault.read())?.split(' ') ?? [];

const writeEnded = (tokens) =>
  tokens.length > 0 ? endedVault.write(tokens.join(' ')) : endedVault.clear();

/** Keeps the token of a session that was signed out of, until the server has been told. */
export const keepEnded = async (token) => writeEnded([...(await readEnded()), token]);

async function tellServer() {
  for (const token of await readEnded()) {
    const failure = await api.postAs(token, '/auth/sign-out').then(
      () => null,
      (error) => error,
    );
    if (failure && (isUncertain(failure) || failure.status === 429)) return;
    await writeEnded((await readEnded()).filter((other) => other !== token));
  }
}

export const { ask: reportEndedSessions } = oneAtATime(() => tellServer().catch(logger.warn));
