import { useImperativeHandle } from 'react';
import { View } from 'react-native';

/** A test sends the page's messages with `fireEvent(view, 'message', text)`. */
export function createVideoEmbed() {
  const runScript = jest.fn();
  function EmbedView({ ref, label, ...props }) {
    useImperativeHandle(ref, () => ({ runScript }));
    return <View accessible aria-label={label} {...props} />;
  }
  return { View: EmbedView, runScript };
}
