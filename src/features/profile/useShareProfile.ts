import { Share } from 'react-native';

import type { UserSummary } from '@diwan/contract';

import { showErrorToast } from '../../components';
import { useTranslation } from '../../locale';

export function useShareProfile(): (user: UserSummary) => void {
  const { t } = useTranslation();
  return user => {
    // The link has its own line: the direction marks around an interpolated value would break it.
    const message = `${t('profile.shareText', { name: user.displayName })}\ndiwan://profile/${user.id}`;
    Share.share({ message }).catch(showErrorToast);
  };
}
