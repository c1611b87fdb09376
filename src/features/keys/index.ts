export { keysFeature } from './feature';
export { addKeyPair, getOrCreatePublicKey } from './keyring';
