# PageRank: wyznacza rangi stron metodą potęgową.
# Wejście: n, m, współczynnik tłumienia d < 1, a potem m linków u v.
# Wyjście: rangi kolejnych stron w jednym wierszu.
import sys
from collections import Counter

TOLERANCE = 1e-10


def page_rank(
    n: int, links: list[tuple[int, int]], damping: float
) -> list[float]:
    out_degrees = Counter(source for source, _ in links)
    ranks = [1 / n] * n
    while True:
        # Strony bez linków dzielą swoją rangę między wszystkie strony.
        dangling_rank = sum(ranks[u] for u in range(n) if u not in out_degrees)
        next_ranks = [(1 - damping + damping * dangling_rank) / n] * n
        for source, target in links:
            next_ranks[target] += damping * ranks[source] / out_degrees[source]
        change = sum(abs(next_ranks[v] - ranks[v]) for v in range(n))
        # Zmiana maleje geometrycznie, więc dla d < 1 pętla się skończy.
        if change < TOLERANCE:
            return next_ranks
        ranks = next_ranks


def main() -> None:
    tokens = iter(sys.stdin.read().split())
    n = int(next(tokens))
    m = int(next(tokens))
    damping = float(next(tokens))
    links = [(int(next(tokens)), int(next(tokens))) for _ in range(m)]
    print(*(f"{rank:.6f}" for rank in page_rank(n, links, damping)))


if __name__ == "__main__":
    main()
