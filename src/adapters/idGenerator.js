import { NativeModules } from 'react-native';

const { ThrumIdGenerator } = NativeModules;

export const idGenerator = {
  /** Returns a version 4 UUID from `SecureRandom`. Hermes has no `crypto`. */
  createUuid: () => ThrumIdGenerator.createUuid(),
};
