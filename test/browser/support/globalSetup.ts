import {BUNDLE_DIRECTORY} from '@tools/library/paths';
import {buildWebApp} from '@tools/preview/buildWebApp';
import {serveDirectories} from '@tools/preview/serveDirectories';

export default async function startAppServer() {
  const server = await serveDirectories(BUNDLE_DIRECTORY, await buildWebApp());
  process.env.APP_URL = server.url;
  return server.close;
}
