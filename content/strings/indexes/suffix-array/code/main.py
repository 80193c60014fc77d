# Tablica sufiksowa (podwajanie) i tablica LCP (algorytm Kasaiego).
# Wejście: jeden wiersz małych liter od a do z.
# Wyjście: tablica sufiksowa, a w drugim wierszu tablica LCP.
import sys
from collections.abc import Sequence
from itertools import accumulate


def build_suffix_array(text: str) -> list[int]:
    n = len(text)
    rank = [ord(letter) - ord("a") + 1 for letter in text]
    sa = sort_by_rank(range(n), rank)
    k = 1
    while k < n:
        # Kolejność według drugich połówek; puste połówki idą pierwsze.
        order = list(range(n - k, n)) + [i - k for i in sa if i >= k]
        sa = sort_by_rank(order, rank)
        rank = combine_ranks(sa, rank, k)
        if rank[sa[-1]] == n:
            break
        k *= 2
    return sa


def sort_by_rank(order: Sequence[int], rank: list[int]) -> list[int]:
    """Stabilne sortowanie przez zliczanie."""
    counts = [0] * (max(rank, default=0) + 1)
    for r in rank:
        counts[r] += 1
    ends = list(accumulate(counts))
    result = [0] * len(order)
    for i in reversed(order):
        r = rank[i]
        ends[r] -= 1
        result[ends[r]] = i
    return result


def combine_ranks(sa: list[int], rank: list[int], k: int) -> list[int]:
    """Z rang fragmentów długości k tworzy rangi fragmentów długości 2k."""
    second = rank[k:] + [0] * k
    combined = [0] * len(sa)
    previous_key = None
    key_count = 0
    for i in sa:
        key = (rank[i], second[i])
        if key != previous_key:
            key_count += 1
        combined[i] = key_count
        previous_key = key
    return combined


def build_lcp_array(text: str, sa: list[int]) -> list[int]:
    n = len(text)
    row = [0] * n
    for j, i in enumerate(sa):
        row[i] = j
    lcp = [0] * n
    h = 0
    for i, j in enumerate(row):
        if j == 0:
            continue
        p = sa[j - 1]
        limit = n - max(i, p)
        while h < limit and text[i + h] == text[p + h]:
            h += 1
        lcp[j] = h
        # Następny sufiks traci najwyżej jedną wspólną literę.
        h = max(h - 1, 0)
    return lcp


def main() -> None:
    text = sys.stdin.readline().strip()
    sa = build_suffix_array(text)
    print(*sa)
    print(*build_lcp_array(text, sa))


if __name__ == "__main__":
    main()
