import {
  addLegend,
  drawArrayRows,
  drawSteps,
  type ArrayRow,
  type CellTone,
  type Drawing,
} from '@kit';

const TEXT = 'abaabab';

/** `center` and `boundary` are the values from before the expansion. */
interface Expansion {
  center: number;
  boundary: number;
  initialRadius: number;
  radius: number;
}

function traceManacher(separated: string): Expansion[] {
  const trace: Expansion[] = [];
  let center = 0;
  let boundary = 0;
  for (let i = 0; i < separated.length; i++) {
    const initialRadius =
      i < boundary ? Math.min(trace[2 * center - i].radius, boundary - i) : 0;
    const maxRadius = Math.min(i, separated.length - 1 - i);
    let radius = initialRadius;
    while (
      radius < maxRadius &&
      separated[i - radius - 1] === separated[i + radius + 1]
    ) {
      radius++;
    }
    trace.push({center, boundary, initialRadius, radius});
    if (i + radius > boundary) {
      center = i;
      boundary = i + radius;
    }
  }
  return trace;
}

const separatedText = `#${[...TEXT].join('#')}#`;
const expansions = traceManacher(separatedText);
const radiusValues = expansions.map(({radius}) => radius);
const longestRadius = Math.max(...radiusValues);
const longestCenter = radiusValues.indexOf(longestRadius);

function getRadiusTone(index: number): CellTone {
  if (index === longestCenter) {
    return 'success';
  }
  const isInRightHalf =
    index > longestCenter && index <= longestCenter + longestRadius;
  const mirror = 2 * longestCenter - index;
  return (
    isInRightHalf && radiusValues[index] !== radiusValues[mirror] && 'warning'
  );
}

export const radii = addLegend(
  drawArrayRows([
    {
      label: 't',
      values: separatedText,
      indexes: true,
      tones: index => index % 2 === 0 && 'muted',
    },
    {
      label: 'r',
      values: radiusValues,
      tones: getRadiusTone,
      ranges: [
        {
          from: longestCenter - longestRadius,
          to: longestCenter + longestRadius,
          label: 'najdłuższy palindrom',
          tone: 'success',
          side: 'bottom',
        },
      ],
    },
  ]),
  [
    {tone: 'success', label: 'największy promień'},
    {tone: 'warning', label: 'inny niż w odbiciu'},
  ],
);

function createPalindromeRow(
  label: string,
  center: number,
  getTone: (distance: number) => 'info' | 'primary' | 'warning',
): ArrayRow {
  const radius = radiusValues[center];
  return {
    label,
    values: separatedText.slice(center - radius, center + radius + 1),
    offset: center - radius,
    tones: index => ({
      tone: getTone(Math.abs(index - radius)),
      solid: index === radius,
    }),
  };
}

function createMirrorStep(i: number): {label: string; drawing: Drawing} {
  const {center, boundary, initialRadius, radius} = expansions[i];
  const mirror = 2 * center - i;
  return {
    label: `r[j] = ${radiusValues[mirror]} oraz g − i = ${boundary - i}; wynik: r[${i}] = ${radius}`,
    drawing: drawArrayRows(
      [
        {
          label: 't',
          values: separatedText,
          indexes: true,
          ranges: [
            {
              from: 2 * center - boundary,
              to: boundary,
              label: `c = ${center}, g = ${boundary}`,
            },
          ],
        },
        createPalindromeRow('j', mirror, () => 'info'),
        createPalindromeRow('i', i, distance =>
          distance <= initialRadius ? 'primary' : 'warning',
        ),
      ],
      {cellHeight: 26, rowGap: 4},
    ),
  };
}

export const mirrorCases = addLegend(
  drawSteps([7, 11, 13].map(createMirrorStep), {columns: 1}),
  [
    {tone: 'info', label: 'wokół j'},
    {tone: 'primary', label: 'z odbicia'},
    {tone: 'warning', label: 'z rozszerzania'},
  ],
);
