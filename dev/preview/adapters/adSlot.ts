export { createAdSlot } from '../../../src/platform/native/adSlot';
