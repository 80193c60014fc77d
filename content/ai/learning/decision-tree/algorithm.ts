export interface Sample {
  features: number[];
  label: number;
}

export interface Feature {
  index: number;
  name: string;
  values: string[];
}

export interface DecisionNode {
  /** The majority label, inherited from the parent by an empty branch. */
  label: number;
  sampleCount: number;
  /** Absent in a leaf. */
  split?: {feature: Feature; children: DecisionNode[]};
}

const LABELS = [0, 1];

function countLabels(samples: Sample[]): number[] {
  return LABELS.map(
    label => samples.filter(sample => sample.label === label).length,
  );
}

function computeEntropy(samples: Sample[]): number {
  return countLabels(samples)
    .filter(count => count > 0)
    .map(count => count / samples.length)
    .reduce((entropy, share) => entropy - share * Math.log2(share), 0);
}

export function splitSamples(samples: Sample[], feature: Feature): Sample[][] {
  return feature.values.map((_, value) =>
    samples.filter(({features}) => features[feature.index] === value),
  );
}

export function computeGain(samples: Sample[], feature: Feature): number {
  return splitSamples(samples, feature).reduce(
    (gain, part) =>
      gain - (part.length / samples.length) * computeEntropy(part),
    computeEntropy(samples),
  );
}

export function buildDecisionTree(
  samples: Sample[],
  features: Feature[],
): DecisionNode {
  const counts = countLabels(samples);
  const label = counts.indexOf(Math.max(...counts));
  const sampleCount = samples.length;
  if (counts[label] === sampleCount || features.length === 0) {
    return {label, sampleCount};
  }
  const gains = features.map(candidate => computeGain(samples, candidate));
  const feature = features[gains.indexOf(Math.max(...gains))];
  const remaining = features.filter(other => other !== feature);
  const children = splitSamples(samples, feature).map(part =>
    part.length === 0
      ? {label, sampleCount: 0}
      : buildDecisionTree(part, remaining),
  );
  return {label, sampleCount, split: {feature, children}};
}
