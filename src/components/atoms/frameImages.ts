import type { FrameId } from '@diwan/contract';

import flame from '../../../assets/frames/flame.webp';
import kilim from '../../../assets/frames/kilim.webp';
import narcissus from '../../../assets/frames/narcissus.webp';
import oak from '../../../assets/frames/oak.webp';
import sun from '../../../assets/frames/sun.webp';
import turquoise from '../../../assets/frames/turquoise.webp';

export const FRAME_IMAGES: Record<FrameId, number> = {
  flame,
  kilim,
  narcissus,
  oak,
  sun,
  turquoise,
};
