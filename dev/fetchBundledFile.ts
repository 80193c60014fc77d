import {CONTENT_DIRECTORY} from '@core/content/bundleLayout';

export async function fetchBundledFile(path: string): Promise<Response> {
  // Without this Accept header, the dev server answers a missing file with index.html.
  const response = await fetch(`/${CONTENT_DIRECTORY}/${path}`, {
    headers: {Accept: 'application/octet-stream'},
  });
  if (!response.ok) {
    throw new Error(`Fetching ${path} failed with status ${response.status}.`);
  }
  return response;
}
