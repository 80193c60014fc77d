# Wyszukiwanie idola: osoby znanej wszystkim, która sama nie zna nikogo.
# Wejście: n, a potem macierz n na n; 1 w wierszu i, kolumnie j: i zna j.
# Wyjście: numer idola (od zera) albo BRAK.
import sys


def find_celebrity(knows: list[list[bool]]) -> int | None:
    candidate = 0
    for person in range(1, len(knows)):
        # Kandydat odpada, jeśli zna tę osobę; inaczej odpada ona.
        if knows[candidate][person]:
            candidate = person
    # Eliminacja wykluczyła pozostałych, ale nie potwierdziła kandydata.
    return candidate if is_celebrity(knows, candidate) else None


def is_celebrity(knows: list[list[bool]], candidate: int) -> bool:
    return all(
        not knows[candidate][person] and knows[person][candidate]
        for person in range(len(knows))
        if person != candidate
    )


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    count = next(numbers)
    knows = [[next(numbers) == 1 for _ in range(count)] for _ in range(count)]
    celebrity = find_celebrity(knows)
    print("BRAK" if celebrity is None else celebrity)


if __name__ == "__main__":
    main()
