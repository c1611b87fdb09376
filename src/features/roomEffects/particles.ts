export type ParticleShape = 'dot' | 'glow' | 'strip' | 'petal' | 'leaf' | 'flake' | 'star' | 'ring';

export interface ParticleStyle {
  shape: ParticleShape;
  colors: readonly string[];
  count: number;
  /** The smallest and the largest size. */
  sizeRange: readonly [number, number];
  /** `burst` flies outward from the centre, and `twinkle` fades in place. */
  motion: 'fall' | 'rise' | 'drift' | 'burst' | 'twinkle';
  /** Sideways movement, in points. */
  sway?: number;
  turnCount?: number;
}

/** Four fractions from 0 to 1 that make one particle differ from the others. */
export interface ParticleSeed {
  x: number;
  y: number;
  size: number;
  phase: number;
}

export interface ParticlePose {
  x: number;
  y: number;
  rotationDegrees: number;
  opacity: number;
}

/** Multiples of irrational numbers spread evenly, and need no random source. */
export function getParticleSeed(index: number): ParticleSeed {
  const getFraction = (step: number): number => ((index + 1) * step) % 1;
  return {
    x: getFraction(0.618034),
    y: getFraction(0.754878),
    size: getFraction(0.56984),
    phase: getFraction(0.414214),
  };
}

/** Where a particle is at `age`, from 0 (its start) to 1 (its end), in a field of `width` × `height`. */
export function getParticlePose(
  style: ParticleStyle,
  seed: ParticleSeed,
  age: number,
  width: number,
  height: number,
): ParticlePose {
  'worklet';
  const sway = Math.sin((age * 2 + seed.y) * 2 * Math.PI) * (style.sway ?? 0);
  const rotationDegrees =
    (seed.x + age * (style.turnCount ?? 0) * (seed.size > 0.5 ? 1 : -1)) * 360;
  const pose = {
    x: seed.x * width + sway,
    y: seed.y * height,
    rotationDegrees,
    opacity: Math.max(0, Math.min(1, age * 8, (1 - age) * 4)),
  };
  const distance = (0.6 + seed.y * 0.4) * age;

  switch (style.motion) {
    case 'fall':
      return { ...pose, y: distance * height };
    case 'rise':
      return { ...pose, y: (1 - distance) * height };
    case 'drift':
      return { ...pose, x: distance * width, y: pose.y + sway };
    case 'twinkle':
      return { ...pose, opacity: Math.sin(age * Math.PI) };
    case 'burst': {
      const radius = (1 - (1 - age) ** 3) * (0.15 + seed.y * 0.45) * width;
      const angle = seed.x * 2 * Math.PI;
      return {
        ...pose,
        x: width / 2 + Math.cos(angle) * radius,
        y: height * (0.4 + age * age * 0.35) + Math.sin(angle) * radius,
      };
    }
  }
}
