const vaultAt = (key) => ({
  read: async () => localStorage.getItem(key),
  write: async (token) => localStorage.setItem(key, token),
  clear: async () => localStorage.removeItem(key),
});

export const tokenVault = vaultAt('session-token');
export const endedVault = vaultAt('ended-tokens');
