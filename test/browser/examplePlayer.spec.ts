import AxeBuilder from '@axe-core/playwright';
import {expect, test, type Locator, type Page} from '@playwright/test';
import {getCenter, interpolatePoint, offsetPoint, type Point} from '@kit';
import {buildExamplePage} from '@tools/player/build/buildExamplePage';
import {
  VALID_FIXTURE_IDS,
  getFixtureArticle,
} from '../tools/player/getFixtureArticle';
import {
  getButton,
  getStepSlider,
  openExamplePage,
  readHostMessages,
} from './examplePage';

const DRAG_EVENT_COUNT = 5;

async function openFixture(
  page: Page,
  id: string,
  theme = 'light',
): Promise<void> {
  const {html} = await buildExamplePage(getFixtureArticle(id));
  await openExamplePage(
    page,
    html.replace('data-theme="light"', `data-theme="${theme}"`),
  );
}

async function locateCenter(locator: Locator): Promise<Point> {
  return getCenter(
    await locator.evaluate(element => element.getBoundingClientRect().toJSON()),
  );
}

async function tapPoint(page: Page, {x, y}: Point): Promise<void> {
  await page.touchscreen.tap(x, y);
}

async function dragFinger(page: Page, from: Point, to: Point): Promise<void> {
  const client = await page.context().newCDPSession(page);
  await client.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [from],
  });
  for (let index = 1; index <= DRAG_EVENT_COUNT; index++) {
    await client.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: [interpolatePoint(from, to, index / DRAG_EVENT_COUNT)],
    });
  }
  await client.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}

function getTextBox(page: Page, name: string): Locator {
  return page.getByRole('textbox', {name, exact: true});
}

test.describe('the page', () => {
  for (const id of VALID_FIXTURE_IDS) {
    for (const theme of ['light', 'dark']) {
      test(`${id} passes axe in the ${theme} theme`, async ({page}) => {
        await openFixture(page, id, theme);
        expect((await new AxeBuilder({page}).analyze()).violations).toEqual([]);
      });
    }
  }

  test('has 48-point controls that fit a 320 px screen', async ({page}) => {
    await page.setViewportSize({width: 320, height: 500});
    for (const id of VALID_FIXTURE_IDS) {
      await openFixture(page, id);
      const misfits = await page
        .locator('button, textarea, input')
        .evaluateAll(elements =>
          elements
            .filter(element => {
              const {width, height, right} = (
                element.closest('label') ?? element
              ).getBoundingClientRect();
              return Math.min(width, height) < 48 || right > 320;
            })
            .map(element => element.outerHTML),
        );
      expect(misfits, id).toEqual([]);
    }
  });

  test('reports an exception to the app', async ({page}) => {
    await openFixture(page, 'throwing');
    await page.getByRole('switch').tap();
    await expect.poll(() => readHostMessages(page)).toContain('error');
  });

  test('reports an unhandled rejection to the app', async ({page}) => {
    await openFixture(page, 'maximum');
    await page.addScriptTag({content: 'Promise.reject(new Error())'});
    await expect.poll(() => readHostMessages(page)).toContain('error');
  });

  test('forbids connections', async ({page}) => {
    await openFixture(page, 'maximum');
    await expect(page.evaluate(() => fetch('data:,text'))).rejects.toThrow(
      'Failed to fetch',
    );
  });

  test('supplies the array methods that Safari 15.0 lacks', async ({page}) => {
    await page.addInitScript(() => {
      for (const name of [
        'at',
        'findLast',
        'findLastIndex',
        'toReversed',
        'toSorted',
        'toSpliced',
        'with',
      ]) {
        Reflect.deleteProperty(Array.prototype, name);
      }
    });
    await openFixture(page, 'graph');
    const results = await page.evaluate(() => {
      const values = [2, 3, 1];
      return [
        values.at(-1),
        values.findLast(value => value > 1),
        values.toSorted(),
        values.toReversed(),
        values.with(-1, 9),
        values,
      ];
    });
    expect(results).toEqual([1, 3, [1, 2, 3], [1, 3, 2], [2, 3, 9], [2, 3, 1]]);
  });
});

test.describe('playback', () => {
  test('a step shows its sentence, line and counters', async ({page}) => {
    await openFixture(page, 'maximum');
    await getButton(page, 'Dalej').tap();
    await expect(page.getByRole('status')).toHaveText('Porównujemy 9 z 4.');
    await expect(page.locator('[aria-current=step]')).toContainText('jeżeli');
    await expect(page.getByRole('definition')).toHaveText('1');
  });

  test('stops at the last step', async ({page}) => {
    await openFixture(page, 'maximum');
    await getButton(page, 'Tempo 1×').tap();
    await getButton(page, 'Odtwórz').tap();
    await expect(page.getByRole('status')).toHaveText('Maksimum to 9.');
    await expect(getButton(page, 'Odtwórz')).toBeVisible();
  });

  for (const [reducedMotion, isAnimated] of [
    ['no-preference', true],
    ['reduce', false],
  ] as const) {
    test(`animation follows prefers-reduced-motion: ${reducedMotion}`, async ({
      page,
    }) => {
      await page.emulateMedia({reducedMotion});
      await openFixture(page, 'maximum');
      // Steps less than 200 ms apart, the first included, are never animated.
      await page.waitForTimeout(250);
      const animationCount = await getButton(page, 'Dalej').evaluate(
        async (button: HTMLElement) => {
          button.click();
          await Promise.resolve();
          return document.getAnimations().length;
        },
      );
      expect(animationCount > 0).toBe(isAnimated);
    });
  }

  test('the stage keeps its size when the sentence grows', async ({page}) => {
    await openFixture(page, 'polygon');
    const stage = page.getByRole('region', {name: 'Wizualizacja'});
    const initialBox = await stage.boundingBox();
    await getButton(page, 'Na koniec').tap();
    await expect(getStepSlider(page)).toHaveValue('3');
    expect(await stage.boundingBox()).toEqual(initialBox);
  });

  test('a tall drawing leaves the sentence above the controls on a small phone', async ({
    page,
  }) => {
    await page.setViewportSize({width: 360, height: 500});
    await openFixture(page, 'polygon');
    const sentenceBottom = await page
      .getByRole('status')
      .evaluate(element => element.getBoundingClientRect().bottom);
    const controlsTop = await getStepSlider(page).evaluate(
      element => element.getBoundingClientRect().top,
    );
    expect(sentenceBottom).toBeLessThan(controlsTop);
  });
});

test.describe('the form', () => {
  test('Enter runs the typed list', async ({page}) => {
    await openFixture(page, 'maximum');
    await getTextBox(page, 'Liczby').fill('−7; −3, −5');
    await getTextBox(page, 'Liczby').press('Enter');
    await getButton(page, 'Na koniec').tap();
    await expect(page.getByRole('status')).toHaveText('Maksimum to −3.');
  });

  test('an explorer follows typing', async ({page}) => {
    await openFixture(page, 'form');
    await getTextBox(page, 'Ułamek').fill('−2,25');
    await getTextBox(page, 'Macierz').fill('5 6');
    await expect(page.getByRole('status')).toContainText(
      '-2.25 | 13 | left | 5,6',
    );
  });

  test('a rule across fields marks its field and keeps the last good state', async ({
    page,
  }) => {
    await openFixture(page, 'form');
    await page.getByRole('switch').tap();
    await getTextBox(page, 'Tekst').fill('abc');
    await getButton(page, 'Zastosuj').tap();
    await expect(getTextBox(page, 'Tekst')).toHaveAccessibleDescription(
      'To nie jest palindrom.',
    );
    await expect(page.getByRole('status')).toContainText('ABBA');
  });

  test('a choice hides the field that depends on it', async ({page}) => {
    await openFixture(page, 'form');
    await expect(getTextBox(page, 'Wykładnik')).toBeVisible();
    await page.getByRole('radio', {name: 'Prawa'}).tap();
    await expect(getTextBox(page, 'Wykładnik')).toBeHidden();
  });

  test('a preset replaces typed text', async ({page}) => {
    await openFixture(page, 'form');
    await getTextBox(page, 'Tekst').fill('?');
    await getButton(page, 'Krótki').tap();
    await expect(getTextBox(page, 'Tekst')).toHaveValue('C');
  });

  test('its own grid editor erases a tapped cell', async ({page}) => {
    await openFixture(page, 'form');
    const editor = page.getByLabel('Edytor planszy');
    await editor.scrollIntoViewIfNeeded();
    await tapPoint(page, await locateCenter(editor.getByText('X')));
    await expect(page.getByRole('status')).toContainText('........');
  });
});

test.describe('the graph editor', () => {
  function locateVertex(page: Page, name: string): Promise<Point> {
    return locateCenter(page.getByLabel('Edytor grafu').getByText(name));
  }

  test.beforeEach(async ({page}) => {
    await openFixture(page, 'graph');
    await page
      .getByLabel('Edytor grafu')
      .evaluate(element => element.scrollIntoView({block: 'center'}));
  });

  test('joins two tapped vertices with the chosen weight', async ({page}) => {
    await page.getByLabel('Waga nowej krawędzi').fill('8');
    await tapPoint(page, await locateVertex(page, 'A'));
    await tapPoint(page, await locateVertex(page, 'C'));
    await expect(getTextBox(page, 'Krawędzie')).toHaveValue(
      'A B 4; B C 7; C D 5; A C 8',
    );
  });

  test('removes the edge between two tapped vertices', async ({page}) => {
    await tapPoint(page, await locateVertex(page, 'C'));
    await tapPoint(page, await locateVertex(page, 'B'));
    await expect(getTextBox(page, 'Krawędzie')).toHaveValue('A B 4; C D 5');
  });

  test('adds a vertex on a tap in empty space', async ({page}) => {
    await page.getByLabel('Edytor grafu').tap();
    await expect(getTextBox(page, 'Krawędzie')).toHaveValue(/; E$/);
  });

  test('removes a vertex and renames the later ones', async ({page}) => {
    await tapPoint(page, await locateVertex(page, 'A'));
    await getButton(page, 'Usuń wierzchołek A').tap();
    await expect(getTextBox(page, 'Krawędzie')).toHaveValue('A B 7; B C 5');
  });

  test('keeps a dragged vertex under the finger', async ({page}) => {
    const start = await locateVertex(page, 'A');
    const end = offsetPoint(start, 60, 80);
    await dragFinger(page, start, end);
    expect(await locateVertex(page, 'A')).toEqual({
      x: expect.closeTo(end.x, -0.5),
      y: expect.closeTo(end.y, -0.5),
    });
  });
});

test.describe('points in the drawing', () => {
  function locatePoint(page: Page, index: number): Promise<Point> {
    return locateCenter(
      page.getByLabel('Rysunek').locator('circle').nth(index),
    );
  }

  async function locateDiagonalMidpoint(page: Page): Promise<Point> {
    return interpolatePoint(
      await locatePoint(page, 0),
      await locatePoint(page, 2),
      0.5,
    );
  }

  test.beforeEach(({page}) => openFixture(page, 'polygon'));

  test('a tap in empty space adds one', async ({page}) => {
    await tapPoint(page, await locateDiagonalMidpoint(page));
    await expect(getTextBox(page, 'Punkty')).toHaveValue('2 2; 8 2; 8 8; 5 5');
  });

  test('a tap on one removes it', async ({page}) => {
    await tapPoint(page, await locatePoint(page, 1));
    await expect(getTextBox(page, 'Punkty')).toHaveValue('2 2; 8 8');
  });

  test('a drag moves one', async ({page}) => {
    await dragFinger(
      page,
      await locatePoint(page, 1),
      await locateDiagonalMidpoint(page),
    );
    await expect(getTextBox(page, 'Punkty')).toHaveValue('2 2; 5 5; 8 8');
  });

  test('a drag from empty space scrolls the page', async ({page}) => {
    await page.setViewportSize({width: 360, height: 560});
    const start = await locateDiagonalMidpoint(page);
    await dragFinger(page, start, offsetPoint(start, 0, -120));
    await expect.poll(() => page.evaluate(() => scrollY)).toBeGreaterThan(0);
  });
});

test.describe('a grid in the drawing', () => {
  function locateCell(page: Page, symbol: string): Promise<Point> {
    return locateCenter(page.getByLabel('Rysunek').getByText(symbol));
  }

  test.beforeEach(({page}) => openFixture(page, 'board'));

  test('a drag paints every cell on its way', async ({page}) => {
    await dragFinger(
      page,
      await locateCell(page, '1'),
      await locateCell(page, '2'),
    );
    await expect(page.getByRole('status')).toContainText('S.###');
  });

  test('a drag moves a unique cell', async ({page}) => {
    await dragFinger(
      page,
      await locateCell(page, 'S'),
      await locateCell(page, '2'),
    );
    await expect(page.getByRole('status')).toContainText('..1.S');
  });

  test('a tap paints with the selected brush', async ({page}) => {
    await page.getByRole('radio', {name: 'Woda'}).tap();
    await tapPoint(page, await locateCell(page, '1'));
    await expect(page.getByRole('status')).toContainText('S.2.2');
  });
});

test.describe('operations', () => {
  test.beforeEach(({page}) => openFixture(page, 'tree'));

  test('a new operation starts at its own first step', async ({page}) => {
    await getTextBox(page, 'Klucz').fill('60');
    const message = await getButton(page, 'Wstaw').evaluate(
      async (button: HTMLElement) => {
        button.click();
        await Promise.resolve();
        return document.querySelector('[role=status]')?.textContent;
      },
    );
    expect(message).toBe('Porównujemy 60 z 50.');
  });

  test('a new operation plays to its end', async ({page}) => {
    await getButton(page, 'Szukaj').tap();
    await expect(page.getByRole('status')).toHaveText('Wynik: brak.');
  });

  test('a bad argument is refused with its name', async ({page}) => {
    await getTextBox(page, 'Klucz').fill('100');
    await getButton(page, 'Wstaw').tap();
    await expect(page.getByRole('alert')).toContainText(
      'Klucz: liczba 100 jest za duża.',
    );
  });

  test('undo removes the last operation', async ({page}) => {
    await getButton(page, 'Cofnij operację').tap();
    await expect(page.getByRole('status')).toHaveText('Wynik: 30.');
  });

  test('clearing leaves the empty structure', async ({page}) => {
    await getButton(page, 'Wyczyść').tap();
    await expect(page.getByRole('status')).toHaveText('Drzewo jest puste.');
  });
});

test.describe('an explorer', () => {
  test.beforeEach(({page}) => openFixture(page, 'pixels'));

  test('a slider repaints the pixels', async ({page}) => {
    const initialPixels = await page.getByLabel('Rysunek').screenshot();
    await page.getByRole('slider', {name: 'Okres'}).fill('12');
    expect(
      (await page.getByLabel('Rysunek').screenshot()).equals(initialPixels),
    ).toBe(false);
  });

  test('a button in the drawing changes the input', async ({page}) => {
    await getButton(page, 'Zmień fazę').tap();
    await expect(page.getByRole('status')).toContainText('faza 1');
  });

  test('a drag is measured from the input at its start', async ({page}) => {
    const image = page.locator('image');
    const center = await locateCenter(image);
    const width = await image.evaluate(
      element => element.getBoundingClientRect().width,
    );
    await dragFinger(page, center, offsetPoint(center, width / 4, 0));
    await expect(page.getByRole('status')).toContainText('środek 120');
  });

  test('an action changes the input', async ({page}) => {
    await getButton(page, 'Do lewej').tap();
    await expect(page.getByRole('status')).toContainText('środek 0');
  });
});
