import {drawBarChart, type Drawing} from '@kit';
import {
  defineChoiceField,
  defineExplorer,
  defineHiddenField,
  defineIntegerListField,
  defineSliderField,
  formatDecimal,
} from '@player';
import {measureSorts} from './algorithm';
import {createInput} from './inputs';

const METRIC_NAMES = {comparisons: 'porównań', writes: 'zapisów do tablic'};

interface State {
  metric: keyof typeof METRIC_NAMES;
  counts: Array<{label: string; value: number}>;
}

function describeState({metric, counts}: State): string {
  const minimum = Math.min(...counts.map(({value}) => value));
  const maximum = Math.max(...counts.map(({value}) => value));
  if (minimum === maximum) {
    return `Dla tych danych liczba ${METRIC_NAMES[metric]} w każdej metodzie wynosi ${minimum}.`;
  }

  function formatResult(count: number): string {
    const labels = counts
      .filter(({value}) => value === count)
      .map(({label}) => label);
    return `${formatDecimal(count)} (${labels.join(', ')})`;
  }

  return `Najmniej ${METRIC_NAMES[metric]}: ${formatResult(minimum)}. Najwięcej: ${formatResult(maximum)}.`;
}

function drawState({metric, counts}: State): Drawing {
  return drawBarChart(counts, {
    horizontal: true,
    title: `liczba ${METRIC_NAMES[metric]}`,
    max: Math.max(1, ...counts.map(({value}) => value)),
  });
}

export default defineExplorer({
  title: 'Porównanie sortowań',
  fields: {
    pattern: defineChoiceField({
      label: 'Dane',
      default: 'random',
      options: {
        random: 'Losowe',
        sorted: 'Posortowane',
        nearlySorted: 'Prawie posortowane',
        reversed: 'Malejące',
        bitonic: 'Rosną, potem maleją',
        equal: 'Jednakowe',
        custom: 'Własne',
      },
    }),
    size: defineSliderField({
      label: 'Liczba elementów',
      default: 100,
      min: 0,
      max: 1000,
      step: 10,
    }),
    values: defineIntegerListField({
      label: 'Liczby',
      default: [5, -2, 9, 1, 7, 4, 1, -6],
      min: -999,
      max: 999,
      minLength: 0,
      maxLength: 100,
    }),
    metric: defineChoiceField({
      label: 'Liczone operacje',
      default: 'comparisons',
      options: {comparisons: 'Porównania', writes: 'Zapisy'},
    }),
    seed: defineHiddenField({
      default: 1,
      random: random => random.integer(1, 1e6),
    }),
  },
  visibleWhen: {
    size: ({pattern}) => pattern !== 'custom',
    values: ({pattern}) => pattern === 'custom',
  },
  run({pattern, size, values, metric, seed}) {
    const input =
      pattern === 'custom' ? values : createInput(pattern, size, seed);
    const counts = measureSorts(input).map(measurement => ({
      label: measurement.label,
      value: measurement[metric],
    }));
    const state: State = {metric, counts};
    return {state, message: describeState(state)};
  },
  draw: drawState,
});
