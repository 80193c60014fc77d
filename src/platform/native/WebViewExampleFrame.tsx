import type {ReactElement} from 'react';
import {WebView} from 'react-native-webview';
import type {ExampleFrameProps} from '../Platform';

// A URL outside originWhitelist would open in the system browser, so every
// URL passes it, and the navigation guard refuses all but the page itself.
const ALL_ORIGINS = ['*'];

export function WebViewExampleFrame({
  html,
  title,
  backgroundColor,
  onError,
}: ExampleFrameProps): ReactElement {
  return (
    <WebView
      accessibilityLabel={title}
      source={{html}}
      style={{backgroundColor}}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={request => request.url === 'about:blank'}
      onMessage={event => event.nativeEvent.data === 'error' && onError()}
      onError={onError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
      javaScriptEnabled
      allowFileAccess={false}
      allowsLinkPreview={false}
      domStorageEnabled={false}
      setSupportMultipleWindows={false}
      incognito
    />
  );
}
