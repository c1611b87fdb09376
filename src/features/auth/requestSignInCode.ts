import { authRoutes } from '@diwan/contract';

import { callApi } from '../../api';
import { getLanguage } from '../../locale';

export function requestSignInCode(email: string): Promise<void> {
  return callApi(authRoutes.startEmailSignIn, { body: { email, language: getLanguage() } });
}
