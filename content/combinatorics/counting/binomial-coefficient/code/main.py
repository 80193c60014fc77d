# Symbol Newtona: liczy sposoby wybrania k elementów spośród n.
# Wejście: liczba n od 0 do 66 i liczba k.
# Wyjście: symbol „n po k”, a pod nim wiersz n trójkąta Pascala.
import sys


def binomial_coefficient(n: int, k: int) -> int:
    if not 0 <= k <= n:
        return 0
    value = 1
    for i in range(1, min(k, n - k) + 1):
        # Iloraz to „n po i”, więc dzielenie nie zostawia reszty.
        value = value * (n - i + 1) // i
    return value


def build_pascal_row(n: int) -> list[int]:
    row = [1] * (n + 1)
    for i in range(2, n + 1):
        # Od prawej, żeby lewy sąsiad pochodził z poprzedniego wiersza.
        for j in reversed(range(1, i)):
            row[j] += row[j - 1]
    return row


def main() -> None:
    n, k = map(int, sys.stdin.read().split())
    print(binomial_coefficient(n, k))
    print(*build_pascal_row(n))


if __name__ == "__main__":
    main()
