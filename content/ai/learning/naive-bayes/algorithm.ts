export interface Message {
  label: number;
  words: string[];
}

export interface ClassModel {
  prior: number;
  /** Every word occurrence in the messages of this class. */
  words: string[];
}

export interface Model {
  vocabulary: string[];
  classes: ClassModel[];
}

export function trainModel(messages: Message[], classCount: number): Model {
  const classes = Array.from({length: classCount}, (_, label) => {
    const members = messages.filter(message => message.label === label);
    return {
      prior: members.length / messages.length,
      words: members.flatMap(({words}) => words),
    };
  });
  const vocabulary = [...new Set(messages.flatMap(({words}) => words))].sort();
  return {vocabulary, classes};
}

export function countOccurrences({words}: ClassModel, word: string): number {
  return words.filter(other => other === word).length;
}

/** `text` holds only words of the vocabulary. */
export function computePosteriors(model: Model, text: string[]): number[] {
  const scores = model.classes.map(classModel => {
    const denominator = classModel.words.length + model.vocabulary.length;
    return text
      .map(word => (countOccurrences(classModel, word) + 1) / denominator)
      .reduce((product, factor) => product * factor, classModel.prior);
  });
  const total = scores.reduce((sum, score) => sum + score);
  return scores.map(score => score / total);
}
