export { CodeScreen } from './CodeScreen';
export { EmailScreen } from './EmailScreen';
export { ProfileForm } from './ProfileForm';
export { ProfileSetupScreen } from './ProfileSetupScreen';
export { WelcomeScreen } from './WelcomeScreen';
