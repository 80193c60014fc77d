# Potęgowanie modularne: oblicza resztę z dzielenia potęgi.
# Wejście: podstawa a, wykładnik b >= 0 i moduł m >= 1.
# Wyjście: a^b mod m.
import sys


def modular_power(base: int, exponent: int, modulus: int) -> int:
    # Modulo 1 nawet zerowa potęga daje resztę 0.
    result = 1 % modulus
    base %= modulus
    # Reszta iloczynu result * base^exponent jest po każdym obrocie ta sama.
    while exponent > 0:
        if exponent % 2 == 1:
            result = result * base % modulus
        base = base * base % modulus
        exponent //= 2
    return result


def main() -> None:
    base, exponent, modulus = map(int, sys.stdin.read().split())
    print(modular_power(base, exponent, modulus))


if __name__ == "__main__":
    main()
