export { registerMedia } from './register';
export { selectMedia } from './repository';
export { attachMedia, deleteBlobs, deleteMedia, readMedia, uploadMedia } from './service';
