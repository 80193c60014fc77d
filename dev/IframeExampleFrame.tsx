import {useEffect, useRef, type ReactElement} from 'react';
import type {ExampleFrameProps} from '@platform/Platform';

// The object through which a page talks to react-native-webview.
const MESSAGE_BRIDGE =
  '<script>window.ReactNativeWebView = {postMessage: data => parent.postMessage(data, "*")}</script>';
const FRAME_STYLE = {flex: 1, width: '100%', border: 0};

/** The frame-src policy in index.html keeps the frame from navigating away. */
export function IframeExampleFrame({
  html,
  title,
  backgroundColor,
  onError,
}: ExampleFrameProps): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  useEffect(() => {
    function handleMessage(event: MessageEvent): void {
      if (
        event.source === frameRef.current?.contentWindow &&
        event.data === 'error'
      ) {
        onError();
      }
    }
    addEventListener('message', handleMessage);
    return () => removeEventListener('message', handleMessage);
  }, [onError]);
  return (
    <iframe
      ref={frameRef}
      title={title}
      sandbox="allow-scripts"
      srcDoc={html.replace(/<html[^>]*>/, tag => tag + MESSAGE_BRIDGE)}
      style={{...FRAME_STYLE, backgroundColor}}
    />
  );
}
