export { registerActivity } from './register';
export { deleteActivities } from './repository';
export { createActivity, publishActivityChange } from './service';
