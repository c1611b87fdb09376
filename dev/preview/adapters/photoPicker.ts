// Expo's picker and manipulator also run in a browser.
export { createPhotoPicker } from '../../../src/platform/native/photoPicker';
