// Stands in for the phone's keychain, which a browser lacks.
const KEY = 'caderneta.vault';

export const vault = {
  read: async () => localStorage.getItem(KEY),
  write: async (text) => localStorage.setItem(KEY, text),
  clear: async () => localStorage.removeItem(KEY),
};
