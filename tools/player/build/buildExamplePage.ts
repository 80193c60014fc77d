import type {ArticleDirectory} from '@tools/library/articleDirectories';
import {bundlePage} from './bundlePage';
import {embedFonts} from './embedFonts';
import {getExampleFile, loadExample} from './loadExample';
import {createThemeStyles} from './themeStyles';

const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "script-src 'unsafe-inline'",
  "style-src 'unsafe-inline'",
  'img-src data:',
  'font-src data:',
  "form-action 'none'",
  "base-uri 'none'",
].join('; ');

// A separate ES5 script, so that it also reports a syntax error in the bundle.
const ERROR_REPORTER = `['error', 'unhandledrejection'].forEach(function (type) {
  addEventListener(type, function () {
    if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage('error');
  });
});`;

export interface ExamplePage {
  html: string;
  title: string;
}

export async function buildExamplePage(
  article: ArticleDirectory,
): Promise<ExamplePage> {
  const {script, styles} = await bundlePage(getExampleFile(article));
  const {title} = loadExample(article);
  const html = [
    '<!doctype html><html lang="pl" data-theme="light"><head>',
    '<meta charset="utf-8">',
    `<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">`,
    '<meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">',
    '<meta name="format-detection" content="telephone=no">',
    `<title>${title.replaceAll('&', '&amp;').replaceAll('<', '&lt;')}</title>`,
    `<style>${createThemeStyles()}${styles}${await embedFonts(script)}</style>`,
    '</head><body><main></main>',
    `<script>${ERROR_REPORTER}</script>`,
    `<script>${script}</script>`,
    '</body></html>',
  ].join('');
  return {html, title};
}
