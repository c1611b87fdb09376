export { registerPeople } from './register';
