# Algorytm Needlemana-Wunscha: najlepsze globalne dopasowanie sekwencji.
# Wejście: punkty za zgodność, niezgodność i przerwę, potem wiersze a i b.
# Wyjście: ocena, a pod nią dwa wiersze dopasowania.
import sys
from typing import NamedTuple


class Scoring(NamedTuple):
    match: int
    mismatch: int
    gap: int

    def score_pair(self, x: str, y: str) -> int:
        return self.match if x == y else self.mismatch


class Alignment(NamedTuple):
    score: int
    top: str
    bottom: str


def compute_scores(a: str, b: str, scoring: Scoring) -> list[list[int]]:
    """Pole [i][j] to najwyższa ocena dla prefiksów a[:i] oraz b[:j]."""
    gap = scoring.gap
    scores = [[j * gap for j in range(len(b) + 1)]]
    for i, x in enumerate(a, start=1):
        above = scores[-1]
        row = [i * gap]
        for j, y in enumerate(b, start=1):
            diagonal = above[j - 1] + scoring.score_pair(x, y)
            row.append(max(diagonal, above[j] + gap, row[j - 1] + gap))
        scores.append(row)
    return scores


def align_needleman_wunsch(a: str, b: str, scoring: Scoring) -> Alignment:
    scores = compute_scores(a, b, scoring)

    def is_diagonal(i: int, j: int) -> bool:
        pair_score = scoring.score_pair(a[i - 1], b[j - 1])
        return scores[i][j] == scores[i - 1][j - 1] + pair_score

    top = bottom = ""
    i, j = len(a), len(b)
    # Kolumny powstają od końca. Na brzegu tabeli zostają już tylko przerwy.
    while i > 0 or j > 0:
        if i > 0 and j > 0 and is_diagonal(i, j):
            i -= 1
            j -= 1
            top += a[i]
            bottom += b[j]
        elif i > 0 and scores[i][j] == scores[i - 1][j] + scoring.gap:
            i -= 1
            top += a[i]
            bottom += "-"
        else:
            j -= 1
            top += "-"
            bottom += b[j]
    return Alignment(scores[-1][-1], top[::-1], bottom[::-1])


def main() -> None:
    scoring = Scoring(*map(int, sys.stdin.readline().split()))
    a = sys.stdin.readline().strip()
    b = sys.stdin.readline().strip()
    print(*align_needleman_wunsch(a, b, scoring), sep="\n")


if __name__ == "__main__":
    main()
