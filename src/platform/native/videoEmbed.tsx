import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import Constants from 'expo-constants';
import { WebView } from 'react-native-webview';

import type { EmbedViewProps, VideoEmbed } from '../videoEmbed';

/** YouTube refuses an embed without an HTTPS referrer (error 153), and expects the app's id in it. */
const BASE_URL = `https://${Constants.expoConfig?.android?.package}/`;
/** A URL outside the list would open in the browser, so `onShouldStartLoadWithRequest` decides alone. */
const ALL_ORIGINS = ['*'];

const styles = StyleSheet.create({ page: { backgroundColor: 'black' } });

function EmbedView({ ref, html, label, onMessage, onError }: EmbedViewProps): ReactElement {
  const webViewRef = useRef<WebView>(null);
  useImperativeHandle(ref, () => ({
    runScript: script => webViewRef.current?.injectJavaScript(`${script}; true;`),
  }));

  return (
    <WebView
      ref={webViewRef}
      aria-label={label}
      source={{ html, baseUrl: BASE_URL }}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={({ url, isTopFrame }) =>
        url === BASE_URL || isTopFrame === false
      }
      // Without a handler, a link that targets a new window would leave the app.
      onOpenWindow={() => undefined}
      incognito
      allowsInlineMediaPlayback
      mediaPlaybackRequiresUserAction={false}
      scrollEnabled={false}
      onMessage={event => onMessage(event.nativeEvent.data)}
      onError={onError}
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
      style={styles.page}
    />
  );
}

export function createVideoEmbed(): VideoEmbed {
  return { View: EmbedView };
}
