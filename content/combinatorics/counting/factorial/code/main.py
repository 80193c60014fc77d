# Silnia: oblicza iloczyn liczb od 1 do n.
# Wejście: liczba n od 0 do 20.
# Wyjście: n! z wersji iteracyjnej, a niżej z rekurencyjnej.


def factorial(n: int) -> int:
    product = 1
    # Po każdym obrocie iloczyn jest równy i!.
    for i in range(2, n + 1):
        product *= i
    return product


def factorial_recursive(n: int) -> int:
    if n == 0:
        return 1
    return n * factorial_recursive(n - 1)


def main() -> None:
    n = int(input())
    print(factorial(n))
    print(factorial_recursive(n))


if __name__ == "__main__":
    main()
