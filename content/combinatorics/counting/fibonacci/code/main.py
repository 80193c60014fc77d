# Ciąg Fibonacciego: oblicza wyraz F(n), gdzie F(0) = 0 i F(1) = 1.
# Wejście: liczba n od 0 do 92.
# Wyjście: F(n) z pętli, a niżej z rekurencji ze spamiętywaniem.


def fibonacci(n: int) -> int:
    if n == 0:
        return 0
    previous, current = 0, 1
    # Każdy obrót przesuwa parę sąsiednich wyrazów o jedno miejsce.
    for _ in range(n - 1):
        previous, current = current, previous + current
    return current


def fibonacci_memoized(n: int, memo: dict[int, int]) -> int:
    if n < 2:
        return n
    # Bez słownika memo liczba wywołań rosłaby wykładniczo.
    if n not in memo:
        first = fibonacci_memoized(n - 1, memo)
        second = fibonacci_memoized(n - 2, memo)
        memo[n] = first + second
    return memo[n]


def main() -> None:
    n = int(input())
    print(fibonacci(n))
    print(fibonacci_memoized(n, {}))


if __name__ == "__main__":
    main()
