# Bit parzystości: zabezpiecza i sprawdza wiersze oraz kolumny bloku bitów.
# Wejście: r, potem r słów danych i r + 1 wierszy odebranego bloku.
# Wyjście: blok do wysłania, potem nieparzyste wiersze i kolumny odebranego.
import sys


def compute_parity(bits: str) -> int:
    parity = 0
    # Każda jedynka odwraca wynik, a zero go nie zmienia.
    for bit in bits:
        parity ^= int(bit)
    return parity


def get_columns(rows: list[str]) -> list[str]:
    return ["".join(column) for column in zip(*rows, strict=True)]


def encode_block(words: list[str]) -> list[str]:
    rows = [f"{word}{compute_parity(word)}" for word in words]
    # Ostatni wiersz obejmuje też kolumnę dopisanych bitów.
    parity_row = [str(compute_parity(column)) for column in get_columns(rows)]
    return [*rows, "".join(parity_row)]


def find_odd_indexes(words: list[str]) -> list[int]:
    return [i for i, word in enumerate(words) if compute_parity(word) == 1]


def print_indexes(indexes: list[int]) -> None:
    print(" ".join(map(str, indexes)) if indexes else "BRAK")


def main() -> None:
    header, *tokens = sys.stdin.read().split()
    word_count = int(header)
    received = tokens[word_count:]
    print("\n".join(encode_block(tokens[:word_count])))
    print_indexes(find_odd_indexes(received))
    print_indexes(find_odd_indexes(get_columns(received)))


if __name__ == "__main__":
    main()
