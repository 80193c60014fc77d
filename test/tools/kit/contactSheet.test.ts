import sharp from 'sharp';
import {ORIGIN, drawRect, drawText, type FontName} from '@kit';
import {renderContactSheets} from '@tools/kit/preview/contactSheet';

const tallFigure = {
  name: 'tall',
  drawing: drawRect({...ORIGIN, width: 50, height: 400}),
};

test('a sheet shows the light surface beside the dark one', async () => {
  const [png] = renderContactSheets([tallFigure]);
  const readPixel = async (left: number): Promise<string> =>
    (
      await sharp(png)
        .extract({left, top: 100, width: 1, height: 1})
        .removeAlpha()
        .raw()
        .toBuffer()
    ).toString('hex');
  expect([await readPixel(10), await readPixel(1000)]).toEqual([
    'ffffff',
    '162033',
  ]);
});

test('figures that exceed one sheet continue on the next', () => {
  expect(
    renderContactSheets([tallFigure, tallFigure, tallFigure]),
  ).toHaveLength(2);
});

test('each font is drawn with its own face', () => {
  const fonts: FontName[] = ['regular', 'semibold', 'mono'];
  const sheets = fonts.flatMap(font =>
    renderContactSheets([
      {name: 'text', drawing: drawText('Żółw', ORIGIN, {font})},
    ]),
  );
  expect(new Set(sheets.map(png => png.toString('base64'))).size).toBe(3);
});
