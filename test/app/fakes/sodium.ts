export { createSodium } from '../../../dev/preview/adapters/sodium';
