# Rekurencja liniowa: oblicza odległy wyraz ciągu, potęgując macierz.
# Wejście: k, n i moduł, potem k współczynników i k wyrazów początkowych.
# Wyjście: reszta z dzielenia wyrazu o indeksie n przez moduł.
import sys

Matrix = list[list[int]]


def multiply_matrices(left: Matrix, right: Matrix, modulus: int) -> Matrix:
    product = [[0] * len(right[0]) for _ in left]
    for i, row in enumerate(left):
        for j in range(len(right[0])):
            total = sum(value * right[t][j] for t, value in enumerate(row))
            product[i][j] = total % modulus
    return product


def solve_linear_recurrence(
    coefficients: list[int], initial_terms: list[int], n: int, modulus: int
) -> int:
    k = len(coefficients)
    # Jedynki nad przekątną przesuwają stan, a ostatni wiersz daje nowy wyraz.
    power = [[int(j == i + 1) for j in range(k)] for i in range(k - 1)]
    power.append([value % modulus for value in reversed(coefficients)])
    state = [[term % modulus] for term in initial_terms]
    # Iloczyn `power^n * state` nie zmienia się między obrotami pętli.
    while n > 0:
        if n % 2 == 1:
            state = multiply_matrices(power, state, modulus)
        power = multiply_matrices(power, power, modulus)
        n //= 2
    return state[0][0]


def main() -> None:
    k, n, modulus, *values = map(int, sys.stdin.read().split())
    print(solve_linear_recurrence(values[:k], values[k:], n, modulus))


if __name__ == "__main__":
    main()
