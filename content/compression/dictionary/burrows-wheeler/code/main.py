# Transformata Burrowsa-Wheelera i transformata odwrotna.
# Wejście: jeden wiersz znaków ASCII.
# Wyjście: ostatnia kolumna, numer wiersza z oryginałem, odtworzony tekst.
import sys
from itertools import groupby

ALPHABET_SIZE = 256


def sort_rotations(text: str) -> list[int]:
    """Zwraca początki posortowanych przesunięć; przy remisie rosnąco."""
    n = len(text)
    order = list(range(n))
    rank = [ord(symbol) for symbol in text]
    h = 1
    while h < n:
        # Z rang fragmentów długości h powstają rangi dla długości 2h.
        keys = [(rank[i], rank[(i + h) % n]) for i in range(n)]
        order.sort(key=keys.__getitem__)
        groups = groupby(order, key=keys.__getitem__)
        for new_rank, (_, starts) in enumerate(groups):
            for start in starts:
                rank[start] = new_rank
        h *= 2
    return order


def encode_bwt(text: str) -> tuple[str, int]:
    if not text:
        return "", 0
    order = sort_rotations(text)
    return "".join(text[start - 1] for start in order), order.index(0)


def decode_bwt(last_column: str, primary_index: int) -> str:
    # Sortowanie stabilne: równe znaki zachowują kolejność wierszy.
    buckets: list[list[int]] = [[] for _ in range(ALPHABET_SIZE)]
    for row, symbol in enumerate(last_column):
        buckets[ord(symbol)].append(row)
    next_rows = [row for bucket in buckets for row in bucket]

    symbols = []
    row = primary_index
    for _ in last_column:
        row = next_rows[row]
        symbols.append(last_column[row])
    return "".join(symbols)


def main() -> None:
    text = sys.stdin.readline().rstrip("\r\n")
    last_column, primary_index = encode_bwt(text)
    print(last_column)
    print(primary_index)
    print(decode_bwt(last_column, primary_index))


if __name__ == "__main__":
    main()
