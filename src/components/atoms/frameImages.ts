import type { FrameId } from '@diwan/contract';

import amber from '../../../assets/frames/amber.webp';
import coins from '../../../assets/frames/coins.webp';
import flame from '../../../assets/frames/flame.webp';
import kilim from '../../../assets/frames/kilim.webp';
import narcissus from '../../../assets/frames/narcissus.webp';
import oak from '../../../assets/frames/oak.webp';
import peaks from '../../../assets/frames/peaks.webp';
import pomegranate from '../../../assets/frames/pomegranate.webp';
import river from '../../../assets/frames/river.webp';
import simurgh from '../../../assets/frames/simurgh.webp';
import starlight from '../../../assets/frames/starlight.webp';
import sun from '../../../assets/frames/sun.webp';
import turquoise from '../../../assets/frames/turquoise.webp';
import wheat from '../../../assets/frames/wheat.webp';

export const FRAME_IMAGES: Record<FrameId, number> = {
  amber,
  coins,
  flame,
  kilim,
  narcissus,
  oak,
  peaks,
  pomegranate,
  river,
  simurgh,
  starlight,
  sun,
  turquoise,
  wheat,
};
