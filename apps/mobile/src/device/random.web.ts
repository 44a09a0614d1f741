/** expo-crypto would do the same, and bring its ciphers along. */
export const getRandomValues = crypto.getRandomValues.bind(crypto);
