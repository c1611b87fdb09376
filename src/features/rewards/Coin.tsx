import type { ReactElement } from 'react';

import Svg, { Circle, Path } from 'react-native-svg';

export function Coin({ size }: { size: number }): ReactElement {
  return (
    <Svg aria-hidden viewBox="0 0 100 100" width={size} height={size}>
      <Circle cx={50} cy={53} r={46} fill="#b9730f" />
      <Circle cx={50} cy={48} r={46} fill="#ffd45e" />
      <Circle cx={50} cy={48} r={36} fill="#f5b82e" stroke="#d9931c" strokeWidth={2} />
      {[0, 45, 90, 135, 180, 225, 270, 315].map(degrees => (
        <Path
          key={degrees}
          d="M50 19l5 14h-10z"
          fill="#fff1b8"
          transform={`rotate(${degrees} 50 48)`}
        />
      ))}
      <Circle cx={50} cy={48} r={12} fill="#fff1b8" />
    </Svg>
  );
}
