import type { ComponentType, Ref } from 'react';

export interface EmbedHandle {
  /** Evaluates `script` in the page. */
  runScript(script: string): void;
}

export interface EmbedViewProps {
  ref: Ref<EmbedHandle>;
  html: string;
  /** What a screen reader calls the page. */
  label: string;
  /** Receives what the page passes to `window.ReactNativeWebView.postMessage`. */
  onMessage: (message: string) => void;
  /** The page could not be shown, or its process ended. */
  onError: () => void;
}

export interface VideoEmbed {
  /** Shows a page that may play media without a tap. It fills its parent. */
  View: ComponentType<EmbedViewProps>;
}
