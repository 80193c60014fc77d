import fs from 'node:fs';
import path from 'node:path';
import vm from 'node:vm';
import {buildSync} from 'esbuild';
import type {parse, XmlAST} from 'react-native-svg';
import svgpath from 'svgpath';
import {DATABASE_FILE} from '@core/content/bundleLayout';
import {loadFormulas} from '@core/content/loadFormulas';
import type {SqlDatabase} from '@platform/Platform';
import {applyFigurePalette} from '@shared/theme/figurePalette';
import {FONTS} from '@shared/theme/fonts';
import {openNodeDatabase} from '@tools/library/openNodeDatabase';
import {CONTENT_OUTPUT_DIRECTORY, PROJECT_ROOT} from '@tools/library/paths';

const NUMBER = /^-?\d*\.?\d+$/;
const LENGTH = /^\d*\.?\d+$/;
const NUMBER_LIST = /^[-\d., ]+$/;
const PAINT = /^(none|#[\da-f]{3,8})$/i;

// What react-native-svg draws alike on Android and iOS.
const NATIVE_TAGS = [
  'svg',
  'g',
  'rect',
  'circle',
  'ellipse',
  'line',
  'polyline',
  'polygon',
  'path',
  'text',
  'tspan',
  'image',
];
const NATIVE_PROPS: Record<string, RegExp | undefined> = {
  xmlns: /svg$/,
  viewBox: NUMBER_LIST,
  preserveAspectRatio: /^none$/,
  transform: /^((translate|scale|rotate)\([-\d., ]+\) ?)+$/,
  x: NUMBER,
  y: NUMBER,
  x1: NUMBER,
  y1: NUMBER,
  x2: NUMBER,
  y2: NUMBER,
  cx: NUMBER,
  cy: NUMBER,
  r: LENGTH,
  rx: LENGTH,
  ry: LENGTH,
  width: LENGTH,
  height: LENGTH,
  points: NUMBER_LIST,
  d: /^M/,
  href: /^data:image\/(png|jpeg);base64,/,
  fill: PAINT,
  fillOpacity: LENGTH,
  stroke: PAINT,
  strokeWidth: LENGTH,
  strokeDasharray: NUMBER_LIST,
  strokeLinecap: /^(butt|round|square)$/,
  strokeLinejoin: /^(miter|round|bevel)$/,
  fontFamily: new RegExp(`^(${Object.values(FONTS).join('|')})$`),
  fontSize: LENGTH,
  textAnchor: /^(start|middle|end)$/,
};

/** Loads the package's web build, which runs in Node and has the same parser. */
function loadSvgParser(): typeof parse {
  const {outputFiles} = buildSync({
    stdin: {
      contents: "export {parse} from 'react-native-svg';",
      resolveDir: PROJECT_ROOT,
    },
    alias: {'react-native': 'react-native-web'},
    resolveExtensions: ['.web.js', '.js'],
    bundle: true,
    globalName: 'svg',
    write: false,
  });
  return vm.runInNewContext(`${outputFiles[0].text}; svg.parse`);
}

const parseSvg = loadSvgParser();

function findNodeFaults(node: XmlAST | string): string[] {
  if (typeof node === 'string') {
    return /&(#\w+|amp|lt|gt|quot|apos|nbsp);/.test(node)
      ? [`undecoded entity in "${node}"`]
      : [];
  }
  const faults = Object.entries(node.props)
    .filter(([name, value]) => !NATIVE_PROPS[name]?.test(String(value)))
    .map(([name, value]) => `<${node.tag} ${name}="${value}">`);
  if (!NATIVE_TAGS.includes(node.tag)) {
    faults.push(`<${node.tag}>`);
  }
  const pathError = node.tag === 'path' && svgpath(String(node.props.d)).err;
  if (pathError) {
    faults.push(pathError);
  }
  return [...faults, ...node.children.flatMap(findNodeFaults)];
}

function findSvgFaults(name: string, svg: string): string[] {
  let faults = ['no root element'];
  parseSvg(svg, root => {
    faults = findNodeFaults(root);
    return root;
  });
  return faults.map(fault => `${name}: ${fault}`);
}

test.each([
  '<style>text {fill: red}</style>',
  '<text dominant-baseline="middle">a</text>',
  '<text>a &lt; b</text>',
  '<rect fill="var(--primary)"/>',
  '<path d="M0 0LNaN 1"/>',
])('the allow-list refuses %s', markup => {
  expect(findSvgFaults('sample', `<svg>${markup}</svg>`)).toHaveLength(1);
});

describe('in the library that `npm run content` built', () => {
  let database: SqlDatabase;

  beforeAll(() => {
    database = openNodeDatabase(
      path.join(CONTENT_OUTPUT_DIRECTORY, DATABASE_FILE),
      {readonly: true},
    );
  });

  afterAll(() => database.close());

  test('every figure can be drawn natively', async () => {
    const assets = await database.query<{id: string; path: string}>(
      'SELECT id, path FROM asset',
    );
    const faults = assets.flatMap(asset => {
      const svg = fs.readFileSync(
        path.join(CONTENT_OUTPUT_DIRECTORY, asset.path),
        'utf8',
      );
      return findSvgFaults(asset.id, applyFigurePalette(svg, 'light'));
    });
    expect(assets.length).toBeGreaterThan(0);
    expect(faults).toEqual([]);
  });

  test('every formula can be drawn natively', async () => {
    const articles = await database.query<{id: string}>(
      'SELECT id FROM article',
    );
    const formulas = (
      await Promise.all(articles.map(({id}) => loadFormulas(database, id)))
    ).flat();
    const faults = formulas.flatMap(formula =>
      findSvgFaults(
        formula.text,
        `<svg width="${formula.width}" height="${formula.height}"><path d="${formula.path}"/></svg>`,
      ),
    );
    expect(formulas.length).toBeGreaterThan(0);
    expect(faults).toEqual([]);
  });
});
