/** @jsxImportSource preact */
import {render} from 'preact';
import type {Example} from '../model/definition';
import {Player} from './Player';

interface HostWindow {
  ReactNativeWebView?: {postMessage(message: string): void};
}

export function startPlayer(example: Example): void {
  render(
    <Player example={example} />,
    document.getElementsByTagName('main')[0],
  );
  (window as HostWindow).ReactNativeWebView?.postMessage('ready');
}
