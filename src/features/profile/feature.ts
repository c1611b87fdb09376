import type { AppFeature } from '../../navigation/AppFeature';
import { EditProfileScreen } from './EditProfileScreen';
import { ProfileScreen } from './ProfileScreen';

export const profileFeature: AppFeature = {
  screens: {
    Profile: { component: ProfileScreen, path: 'profile/:userId' },
    EditProfile: { component: EditProfileScreen },
  },
};
