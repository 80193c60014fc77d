import {
  addCaption,
  addLegend,
  drawArray,
  drawSteps,
  drawTree,
  stackHorizontally,
  type Drawing,
  type TreeData,
} from '@kit';
import {
  buildDecisionTree,
  computeGain,
  splitSamples,
  type DecisionNode,
  type Feature,
  type Sample,
} from './algorithm';

const FEATURES: Feature[] = [
  {index: 0, name: 'pogoda', values: ['sucho', 'deszcz', 'śnieg']},
  {index: 1, name: 'pora', values: ['wieczór', 'rano']},
  {index: 2, name: 'pojazd', values: ['tramwaj', 'autobus']},
];
const TRIPS: Sample[] = [
  {features: [0, 0, 0], label: 0},
  {features: [0, 1, 0], label: 0},
  {features: [0, 1, 1], label: 0},
  {features: [1, 0, 0], label: 0},
  {features: [1, 0, 1], label: 0},
  {features: [1, 1, 0], label: 1},
  {features: [1, 1, 1], label: 1},
  {features: [2, 0, 0], label: 0},
  {features: [2, 0, 1], label: 1},
  {features: [2, 1, 1], label: 1},
];
const QUERY = [2, 1, 0];
const LABEL_STYLES = [
  {name: 'nie', letter: 'N', tone: 'success'},
  {name: 'tak', letter: 'T', tone: 'danger'},
] as const;

function drawSplit(feature: Feature): Drawing {
  return stackHorizontally(
    splitSamples(TRIPS, feature).map((part, value) => {
      const styles = part
        .toSorted((a, b) => a.label - b.label)
        .map(({label}) => LABEL_STYLES[label]);
      const cells = drawArray(
        styles.map(({letter}) => letter),
        {
          indexes: false,
          cellWidth: 26,
          cellHeight: 28,
          tones: styles.map(({tone}) => tone),
        },
      );
      return addCaption(cells, feature.values[value]);
    }),
    {gap: 18, align: 'start'},
  );
}

function toTreeData(
  node: DecisionNode,
  id: string,
  isOnPath: boolean,
): TreeData {
  if (!node.split) {
    const {name, tone} = LABEL_STYLES[node.label];
    return {id, label: name, tone, note: node.sampleCount};
  }
  const {feature, children} = node.split;
  return {
    id,
    label: `${feature.name}?`,
    shape: 'box',
    tone: isOnPath ? 'primary' : 'neutral',
    children: children.map((child, value): TreeData => {
      const isChosen = isOnPath && QUERY[feature.index] === value;
      return {
        ...toTreeData(child, `${id}.${value}`, isChosen),
        edge: {
          label: feature.values[value],
          tone: isChosen ? 'primary' : undefined,
        },
      };
    }),
  };
}

export const splits = addLegend(
  drawSteps(
    FEATURES.map(feature => {
      const gain = computeGain(TRIPS, feature).toFixed(2).replace('.', ',');
      return {
        label: `${feature.name}: przyrost ${gain} bita`,
        drawing: drawSplit(feature),
      };
    }),
    {numbered: false},
  ),
  [
    {tone: 'danger', label: 'T: spóźniony'},
    {tone: 'success', label: 'N: punktualny'},
  ],
);

export const tree = drawTree(
  toTreeData(buildDecisionTree(TRIPS, FEATURES), 'root', true),
  {levelGap: 56},
);
