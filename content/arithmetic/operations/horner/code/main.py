# Schemat Hornera: oblicza W(c) i dzieli wielomian W przez x - c.
# Wejście: stopień n, n + 1 współczynników od najwyższej potęgi, punkt c.
# Wyjście: W(c) iteracyjnie, W(c) rekurencyjnie, współczynniki ilorazu.
import sys


def horner(coefficients: list[int], x: int) -> int:
    value = coefficients[0]
    for i in range(1, len(coefficients)):
        # Mnożenie podnosi o jeden wykładniki wcześniejszych wyrazów.
        value = value * x + coefficients[i]
    return value


def horner_recursive(coefficients: list[int], degree: int, x: int) -> int:
    if degree == 0:
        return coefficients[0]
    value = horner_recursive(coefficients, degree - 1, x)
    return value * x + coefficients[degree]


def divide_by_binomial(coefficients: list[int], c: int) -> list[int]:
    # Wyniki pośrednie schematu, bez ostatniego, tworzą iloraz.
    quotient = coefficients[:-1]
    for i in range(1, len(quotient)):
        quotient[i] += quotient[i - 1] * c
    return quotient


def main() -> None:
    degree, *coefficients, c = map(int, sys.stdin.read().split())
    print(horner(coefficients, c))
    print(horner_recursive(coefficients, degree, c))
    print(*divide_by_binomial(coefficients, c))


if __name__ == "__main__":
    main()
