# Najmniejsza wspólna wielokrotność: oblicza NWW za pomocą NWD.
# Wejście: n, a potem n liczb całkowitych.
# Wyjście: NWW wszystkich liczb.
import math
import sys


def compute_lcm(a: int, b: int) -> int:
    if a == 0 or b == 0:
        return 0
    # Operator / dałby liczbę zmiennoprzecinkową i zaokrąglił duży wynik.
    return abs(a // math.gcd(a, b) * b)


def compute_lcm_of_all(values: list[int]) -> int:
    result = 1
    for value in values:
        result = compute_lcm(result, value)
    return result


def main() -> None:
    count, *values = map(int, sys.stdin.read().split())
    print(compute_lcm_of_all(values[:count]))


if __name__ == "__main__":
    main()
