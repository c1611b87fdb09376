export { BackupPrompt } from './BackupPrompt';
export { useHasCurrentBackup } from './backups';
export { keysFeature } from './feature';
export {
  addKeyPair,
  findKeyPair,
  getOrCreatePublicKey,
  loadKeyring,
  useHasCurrentKey,
  useKeyring,
} from './keyring';
export { defineAccountValue } from './localValue';
export { MissingKeyPrompt } from './MissingKeyPrompt';
export { PromptCard } from './PromptCard';
