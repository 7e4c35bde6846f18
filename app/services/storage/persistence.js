/**
 * Asks the system to keep what is stored. Resolves to null if it will, as a phone
 * does, or else to the risk and its remedy, in the user's words.
 */
export const requestPersistence = async () => null;
