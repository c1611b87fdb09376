import type { ReactElement } from 'react';

import { userRoutes } from '@diwan/contract';

import { callApi } from '../../api';
import { showToast } from '../../components';
import { useTranslation } from '../../locale';
import type { ScreenProps } from '../../navigation/AppFeature';
import { saveAccount } from '../../store';
import { ProfileForm } from '../auth';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>): ReactElement {
  const { t } = useTranslation();
  return (
    <ProfileForm
      title={t('profile.edit')}
      submitLabel={t('common.save')}
      onSubmit={async body => {
        await saveAccount(await callApi(userRoutes.updateProfile, { body }));
        showToast(t('profile.saved'));
        navigation.goBack();
      }}
    />
  );
}
