declare module '*.svg' {
  import type { FC } from 'react';
  import type { SvgProps } from 'react-native-svg';

  const Component: FC<SvgProps>;
  export default Component;
}

declare module '*.webp' {
  const assetId: number;
  export default assetId;
}

declare module '*.mp3' {
  const assetId: number;
  export default assetId;
}
