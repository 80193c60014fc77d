# Całkowity pierwiastek kwadratowy: największe k, dla którego k * k <= n.
# Wejście: q, a potem q nieujemnych liczb całkowitych.
# Wyjście: dla każdej liczby wynik połowienia i wynik metody Herona.
import sys


def integer_sqrt(n: int) -> int:
    if n < 2:
        return n
    # Niezmiennik: left * left <= n < right * right.
    left, right = 1, n
    while right - left > 1:
        middle = (left + right) // 2
        # Liczby całkowite w Pythonie się nie przepełniają, więc można mnożyć.
        if middle * middle <= n:
            left = middle
        else:
            right = middle
    return left


def integer_sqrt_heron(n: int) -> int:
    if n < 2:
        return n
    x = n // 2
    # Przybliżenia maleją, dopóki x jest większe od wyniku.
    while (y := (x + n // x) // 2) < x:
        x = y
    return x


def main() -> None:
    _, *queries = map(int, sys.stdin.read().split())
    for n in queries:
        print(integer_sqrt(n), integer_sqrt_heron(n))


if __name__ == "__main__":
    main()
