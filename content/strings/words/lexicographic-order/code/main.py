# Porządek leksykograficzny: porównuje napisy według kodów znaków.
# Wejście: q, a potem q par napisów, każdy napis w osobnym wierszu.
# Wyjście: znak <, = albo > dla każdej pary.
import sys

RELATION_SYMBOLS = {-1: "<", 0: "=", 1: ">"}


def compare_texts(first: str, second: str) -> int:
    """Zwraca -1, gdy first < second, 1, gdy first > second, a inaczej 0."""
    for first_character, second_character in zip(first, second):
        if first_character != second_character:
            return -1 if first_character < second_character else 1
    # Jeden napis jest prefiksem drugiego, więc rozstrzyga długość.
    if len(first) == len(second):
        return 0
    return -1 if len(first) < len(second) else 1


def main() -> None:
    sys.stdin.reconfigure(encoding="utf-8")
    pair_count = int(sys.stdin.readline())
    for _ in range(pair_count):
        first = sys.stdin.readline().rstrip("\r\n")
        second = sys.stdin.readline().rstrip("\r\n")
        print(RELATION_SYMBOLS[compare_texts(first, second)])


if __name__ == "__main__":
    main()
