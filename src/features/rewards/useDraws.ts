import { useNavigation } from '@react-navigation/native';
import {
  Easing,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { rewardRoutes, WHEEL_SEGMENTS, type DrawnItem } from '@diwan/contract';

import spinSound from '../../../assets/sounds/rewards/spin.mp3';
import { callApi } from '../../api';
import { playSound, playTapHaptic, useAsyncAction } from '../../components';
import { refetchRewards, storeRewards } from './queries';
import { useIdempotentRequest } from './useIdempotentRequest';
import { getStopDegrees } from './wheelGeometry';

/** The ticks in `spinSound` follow this duration and a cubic ease-out. */
const SPIN_DURATION_MS = 4000;
const RESULT_PAUSE_MS = 500;

export interface Draws {
  wheelRotation: SharedValue<number>;
  spinWheel(): Promise<void>;
  openBox(): Promise<void>;
  isSpinning: boolean;
  isOpeningBox: boolean;
}

/** A refusal can mean that another device changed the balance or used the spin. */
function refetchAndRethrow(error: unknown): never {
  refetchRewards();
  throw error;
}

/** The two ways to draw a prize. Each ends on the Prize screen. */
export function useDraws(): Draws {
  const navigation = useNavigation();
  const isMotionReduced = useReducedMotion();
  const wheelRotation = useSharedValue(0);
  const requestSpin = useIdempotentRequest(idempotencyKey =>
    callApi(rewardRoutes.spinWheel, { body: { idempotencyKey } }),
  );
  const requestBox = useIdempotentRequest(idempotencyKey =>
    callApi(rewardRoutes.openBox, { body: { idempotencyKey } }),
  );

  function showPrize(prize: number | DrawnItem): void {
    if (navigation.isFocused()) navigation.navigate('Prize', { prize });
  }

  async function rotateToSegment(segmentIndex: number): Promise<void> {
    wheelRotation.set(
      withTiming(getStopDegrees(wheelRotation.get(), segmentIndex), {
        duration: SPIN_DURATION_MS,
        easing: Easing.out(Easing.cubic),
      }),
    );
    if (isMotionReduced) return;
    playSound(spinSound);
    await new Promise(resolve => setTimeout(resolve, SPIN_DURATION_MS + RESULT_PAUSE_MS));
  }

  const [spinWheel, isSpinning] = useAsyncAction(async () => {
    playTapHaptic();
    const { segmentIndex, drawnItem, rewards } = await requestSpin().catch(refetchAndRethrow);
    await rotateToSegment(segmentIndex);
    // Stored only now, since the new balance would reveal the prize.
    storeRewards(rewards);
    showPrize(drawnItem ?? Number(WHEEL_SEGMENTS[segmentIndex]));
  });

  const [openBox, isOpeningBox] = useAsyncAction(async () => {
    playTapHaptic();
    const { drawnItem, rewards } = await requestBox().catch(refetchAndRethrow);
    storeRewards(rewards);
    showPrize(drawnItem);
  });

  return { wheelRotation, spinWheel, openBox, isSpinning, isOpeningBox };
}
