import { describeSfuContract } from '../../../test/support/media/describeSfuContract';
import { InProcessSfu } from './InProcessSfu';

describeSfuContract('InProcessSfu', () => new InProcessSfu());
