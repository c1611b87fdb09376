export { passkeysFeature } from './feature';
export { schedulePasskeyOffer } from './PasskeyOffer';
export { PasskeySignInButton } from './PasskeySignInButton';
