# Liczby Stirlinga i Bella: zliczają podziały zbioru na bloki i na cykle.
# Wejście: liczba n od 0 do 20.
# Wyjście: wiersz liczb S(n, k), liczba B(n) i wiersz liczb c(n, k).


def stirling_second_kind(n: int) -> list[int]:
    row = [1] + [0] * n
    for i in range(1, n + 1):
        # Element i tworzy nowy blok albo dołącza do jednego z k bloków.
        for k in range(i, 0, -1):
            row[k] = row[k - 1] + k * row[k]
        row[0] = 0
    return row


def stirling_first_kind(n: int) -> list[int]:
    row = [1] + [0] * n
    for i in range(1, n + 1):
        # Element i tworzy nowy cykl albo staje za jednym z i - 1 innych.
        for k in range(i, 0, -1):
            row[k] = row[k - 1] + (i - 1) * row[k]
        row[0] = 0
    return row


def bell_number(n: int) -> int:
    return sum(stirling_second_kind(n))


def main() -> None:
    n = int(input())
    print(*stirling_second_kind(n))
    print(bell_number(n))
    print(*stirling_first_kind(n))


if __name__ == "__main__":
    main()
