import {
  addLegend,
  addTitle,
  drawFlowchart,
  drawTimeline,
  stackVertically,
  type Drawing,
  type TimelineInterval,
} from '@kit';
import {
  createActivities,
  SAMPLE_INTERVALS,
  selectActivities,
  type Activity,
} from './algorithm';

const activities = createActivities(SAMPLE_INTERVALS);
const decisions = [...selectActivities(activities)];

/** Selects compatible activities in ascending order of `getKey`. */
function drawRule(
  title: string,
  getKey: (activity: Activity) => number,
): Drawing {
  const candidates = activities.toSorted((a, b) => getKey(a) - getKey(b));
  const selected: TimelineInterval[] = [];
  for (const {start, end, name} of candidates) {
    if (selected.every(other => other.end <= start || end <= other.start)) {
      selected.push({start, end, label: name, row: 0, tone: 'success'});
    }
  }
  return addTitle(
    drawTimeline(selected, {min: 8, max: 20}),
    `${title}: ${selected.length} grupy`,
  );
}

export const flowchart = drawFlowchart([
  {input: 'n, p, k'},
  {call: 'sortuj według końców'},
  't ← −∞',
  {
    for: 'i',
    from: 0,
    to: 'n − 1',
    do: [{if: 'p[i] ≥ t', then: [{output: 'p[i], k[i]'}, 't ← k[i]']}],
  },
]);

export const trace = addLegend(
  drawTimeline(
    decisions.map(({activity: {start, end, name}, isSelected}) => ({
      start,
      end,
      row: name,
      label: `${start}–${end}`,
      tone: isSelected ? 'success' : 'danger',
      dashed: !isSelected,
    })),
    {axisLabel: 'godzina'},
  ),
  [
    {tone: 'success', label: 'przyjęte'},
    {tone: 'danger', dashed: true, label: 'odrzucone'},
  ],
);

export const rules = stackVertically([
  drawRule('najwcześniejszy początek', ({start}) => start),
  drawRule('najkrótsze zajęcia', ({start, end}) => end - start),
  drawRule('najwcześniejszy koniec', ({end}) => end),
]);
