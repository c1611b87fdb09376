export { passkeysFeature } from './feature';
export { PasskeySignInButton } from './PasskeySignInButton';
