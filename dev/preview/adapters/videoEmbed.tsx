import { useImperativeHandle, useRef, type ReactElement } from 'react';

import type { EmbedViewProps, VideoEmbed } from '../../../src/platform/videoEmbed';

type EmbedWindow = Window & typeof globalThis;

const FRAME_STYLE = { width: '100%', height: '100%', border: 0 };

function EmbedView({ ref, html, label, onMessage }: EmbedViewProps): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const getWindow = (): EmbedWindow | undefined =>
    (frameRef.current?.contentWindow ?? undefined) as EmbedWindow | undefined;
  useImperativeHandle(ref, () => ({ runScript: script => getWindow()?.eval(script) }));

  return (
    <iframe
      ref={frameRef}
      title={label}
      srcDoc={html}
      allow="autoplay; encrypted-media"
      onLoad={() =>
        Object.assign(getWindow() ?? {}, { ReactNativeWebView: { postMessage: onMessage } })
      }
      style={FRAME_STYLE}
    />
  );
}

export function createVideoEmbed(): VideoEmbed {
  return { View: EmbedView };
}
