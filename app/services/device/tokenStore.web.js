const KEY = 'session';

export const tokenStore = {
  load: async () => JSON.parse(sessionStorage.getItem(KEY)),
  save: async (tokens) => sessionStorage.setItem(KEY, JSON.stringify(tokens)),
  clear: async () => sessionStorage.removeItem(KEY),
};
