export { registerShop } from './register';
