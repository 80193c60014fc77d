import {addLegend, drawBuckets, drawFlowchart, type Drawing} from '@kit';
import {bucketSort} from './algorithm';

function drawDistribution(values: number[]): Drawing {
  const [{buckets, minimum, rangeSize}] = [...bucketSort(values)].filter(
    ({distributedCount}) => distributedCount === values.length,
  );
  const getLowerBound = (index: number) =>
    minimum + Math.ceil((index * rangeSize) / values.length);
  return addLegend(
    drawBuckets(buckets, {
      labels: buckets.map(
        (_, index) =>
          `K[${index}]: ${getLowerBound(index)}–${getLowerBound(index + 1) - 1}`,
      ),
      tones: index => buckets[index].length > 1 && 'warning',
    }),
    [{tone: 'warning', label: 'do posortowania'}],
  );
}

export const flowchart = drawFlowchart([
  {input: 'n, a'},
  {if: 'n = 0', then: [{stop: true}]},
  'm ← min(a)\nr ← max(a) − m + 1\nutwórz n kubełków',
  {
    for: 'i',
    from: 0,
    to: 'n − 1',
    do: ['j ← ((a[i] − m) · n) div r\ndopisz a[i] do K[j]'],
  },
  {for: 'j', from: 0, to: 'n − 1', do: [{call: 'posortuj K[j]'}]},
  'a ← połączone kubełki',
  {output: 'a'},
]);

export const distribution = drawDistribution([57, 23, 89, 52, 10, 74, 28, 55]);

export const outlier = drawDistribution([57, 23, 890, 52, 10, 74, 28, 55]);
