# Liczby Catalana: zliczają poprawne nawiasowania z n par nawiasów.
# Wejście: liczba n od 0 do 35.
# Wyjście: liczby od C(0) do C(n) w jednym wierszu.


def catalan_numbers(n: int) -> list[int]:
    catalan = [1] + [0] * n
    for pairs in range(1, n + 1):
        # W napisie (A)B część A ma inner par, a część B pozostałe.
        for inner in range(pairs):
            catalan[pairs] += catalan[inner] * catalan[pairs - 1 - inner]
    return catalan


def main() -> None:
    n = int(input())
    print(*catalan_numbers(n))


if __name__ == "__main__":
    main()
