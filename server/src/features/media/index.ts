export { registerMedia } from './register';
export { selectMedia } from './repository';
export { attachMedia, deleteBlobs, deleteMedia, uploadMedia } from './service';
