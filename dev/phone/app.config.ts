// Lets this file import other TypeScript files.
import 'tsx/cjs';

import { createExpoConfig } from '../../environments/createExpoConfig';
import { DEVELOPMENT_ENVIRONMENT } from '../../environments/development';

export default createExpoConfig(DEVELOPMENT_ENVIRONMENT);
