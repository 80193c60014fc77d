# Naiwny klasyfikator Bayesa: rozpoznaje klasę tekstu po częstości słów.
# Wejście: n, c, q, n par (klasa, tekst) i q tekstów (liczba słów, słowa).
# Wyjście: dla każdego z q tekstów klasa i prawdopodobieństwa wszystkich klas.
import math
import sys
from collections import Counter
from collections.abc import Iterator
from itertools import islice


class NaiveBayes:
    def __init__(self, class_count: int) -> None:
        self._text_counts = [0] * class_count
        self._word_totals = [0] * class_count
        self._word_counts = [Counter[str]() for _ in range(class_count)]
        self._vocabulary: set[str] = set()

    def add_text(self, words: list[str], label: int) -> None:
        self._text_counts[label] += 1
        self._word_totals[label] += len(words)
        self._word_counts[label].update(words)
        self._vocabulary.update(words)

    def compute_probabilities(self, words: list[str]) -> list[float]:
        labels = range(len(self._text_counts))
        scores = [self._compute_log_score(words, label) for label in labels]
        # Po odjęciu maksimum największa potęga to 1, więc suma nie jest zerem.
        best_score = max(scores)
        weights = [math.exp(score - best_score) for score in scores]
        total = sum(weights)
        return [weight / total for weight in weights]

    def _compute_log_score(self, words: list[str], label: int) -> float:
        counts = self._word_counts[label]
        denominator = self._word_totals[label] + len(self._vocabulary)
        # Dzielenie przez n pomijamy, bo jest wspólne dla wszystkich klas.
        return math.log(self._text_counts[label]) + sum(
            math.log((counts[word] + 1) / denominator)
            for word in words
            if word in self._vocabulary
        )


def read_text(tokens: Iterator[str]) -> list[str]:
    length = int(next(tokens))
    return list(islice(tokens, length))


def main() -> None:
    tokens = iter(sys.stdin.read().split())
    count, class_count, query_count = map(int, islice(tokens, 3))
    model = NaiveBayes(class_count)
    for _ in range(count):
        label = int(next(tokens))
        model.add_text(read_text(tokens), label)

    for _ in range(query_count):
        probabilities = model.compute_probabilities(read_text(tokens))
        best_label = probabilities.index(max(probabilities))
        print(best_label, *(f"{value:.4f}" for value in probabilities))


if __name__ == "__main__":
    main()
