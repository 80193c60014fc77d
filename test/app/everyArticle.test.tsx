import fs from 'node:fs';
import path from 'node:path';
import {fireEvent, screen} from '@testing-library/react-native';
import {
  openCompiledLibrary,
  queryCompiledLibrary,
} from '../../tools/library/compiledLibrary';
import {CONTENT_OUTPUT_DIRECTORY} from '../../tools/library/paths';
import {
  advanceTime,
  createServices,
  renderScreen,
} from './support/renderScreen';

const contentStore = openCompiledLibrary();
const readBundledText = async (file: string) =>
  fs.readFileSync(path.join(CONTENT_OUTPUT_DIRECTORY, file), 'utf8');
const articles = queryCompiledLibrary<{
  id: string;
  bodyHtml: string;
  costCount: number;
}>(
  'SELECT id, body_html AS bodyHtml, json_array_length(costs) AS costCount FROM article',
);

// The hidden Home screen would double the cost of every render.
jest.mock('@navigation/TabNavigator', () => ({TabNavigator: () => null}));

test.each(articles)(
  '$id draws each figure and formula as a native SVG view',
  async ({id, bodyHtml, costCount}) => {
    const services = createServices();
    await renderScreen(`/article/${id}?resumesReading=true`, {
      ...services,
      contentStore,
      platform: {...services.platform, readBundledText},
    });
    await advanceTime(10);
    screen.getAllByText('Odpowiedź').forEach(button => fireEvent.press(button));
    await advanceTime(10);
    const svgViews = screen.UNSAFE_root.findAll(
      node =>
        typeof node.type === 'string' && node.type.startsWith('RNSVGSvgView'),
    );
    expect(svgViews.length).toBe(
      bodyHtml.match(/data-(formula|asset)=/g)!.length + costCount,
    );
  },
);
