import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

/**
 * Everything impure that a store needs.
 *
 * @typedef {object} Environment
 * @property {Pick<typeof AsyncStorage, 'multiGet' | 'multiSet'>} storage
 * @property {() => string} createId Returns a UUID.
 * @property {() => string} getTimestamp Returns the current time in ISO 8601.
 * @property {() => number} random Returns a number in [0, 1).
 */

/** @type {Environment} */
export const deviceEnvironment = {
  storage: AsyncStorage,
  createId: () => randomUUID(),
  getTimestamp: () => new Date().toISOString(),
  random: Math.random,
};
