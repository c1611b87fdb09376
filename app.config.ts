// Lets this file import other TypeScript files.
import 'tsx/cjs';

import { createExpoConfig } from './environments/createExpoConfig';
import { readProductionEnvironment } from './environments/production';

export default createExpoConfig(readProductionEnvironment());
