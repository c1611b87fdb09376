export { createStore } from '../../../src/platform/native/store';
