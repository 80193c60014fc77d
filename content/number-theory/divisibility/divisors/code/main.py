# Dzielniki liczby: znajduje je parami, próbując tylko do pierwiastka.
# Wejście: liczba całkowita n od 1 do 10^12.
# Wyjście: dzielniki rosnąco, a pod nimi ich liczba i suma.
import math


def find_divisors(n: int) -> list[int]:
    divisors = []
    cofactors = []
    for d in range(1, math.isqrt(n) + 1):
        if n % d == 0:
            divisors.append(d)
            # Pierwiastek tworzy parę sam ze sobą, więc bierzemy go raz.
            if d * d != n:
                cofactors.append(n // d)
    # Duże dzielniki pojawiały się malejąco.
    divisors.extend(reversed(cofactors))
    return divisors


def main() -> None:
    divisors = find_divisors(int(input()))
    print(*divisors)
    print(len(divisors), sum(divisors))


if __name__ == "__main__":
    main()
