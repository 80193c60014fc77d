# Wyszukiwanie lidera: znajduje wartość zajmującą ponad połowę ciągu.
# Wejście: n, a potem n liczb.
# Wyjście: lider albo BRAK.
import sys


def find_majority(values: list[int]) -> int | None:
    candidate = 0
    # Przeczytane liczby to pary różnych wartości i surplus kopii kandydata.
    surplus = 0
    for value in values:
        if surplus == 0:
            candidate = value
        surplus += 1 if value == candidate else -1
    # Jakiś kandydat zostaje także wtedy, gdy lidera nie ma.
    if values.count(candidate) > len(values) // 2:
        return candidate
    return None


def main() -> None:
    count, *numbers = map(int, sys.stdin.read().split())
    majority = find_majority(numbers[:count])
    print("BRAK" if majority is None else majority)


if __name__ == "__main__":
    main()
