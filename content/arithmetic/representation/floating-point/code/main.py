# IEEE 754: koduje ułamek jako liczbę pojedynczej precyzji.
# Wejście: q, a potem q par: licznik i dodatni mianownik (moduły do 10^18).
# Wyjście: dla każdego ułamka bity znaku, cechy i mantysy.
import sys

MANTISSA_BITS = 23
EXPONENT_BIAS = 127


def encode_float(numerator: int, denominator: int) -> tuple[int, int, int]:
    if numerator == 0:
        return 0, 0, 0
    sign = 1 if numerator < 0 else 0
    numerator = abs(numerator)

    # Normalizacja sprowadza ułamek do przedziału [1, 2).
    exponent = 0
    while numerator >= 2 * denominator:
        denominator *= 2
        exponent += 1
    while numerator < denominator:
        numerator *= 2
        exponent -= 1

    # Pomijamy jedynkę sprzed przecinka. Każde podwojenie daje jeden bit.
    remainder = numerator - denominator
    mantissa = 0
    for _ in range(MANTISSA_BITS):
        bit, remainder = divmod(2 * remainder, denominator)
        mantissa = 2 * mantissa + bit

    # Wybieramy bliższą mantysę, a przy remisie parzystą.
    is_tie = 2 * remainder == denominator
    if 2 * remainder > denominator or (is_tie and mantissa % 2 == 1):
        mantissa += 1
    # Zaokrąglenie w górę mogło dać następną potęgę dwójki.
    if mantissa == 2**MANTISSA_BITS:
        mantissa = 0
        exponent += 1
    return sign, exponent + EXPONENT_BIAS, mantissa


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    fraction_count = next(numbers)
    for _ in range(fraction_count):
        numerator, denominator = next(numbers), next(numbers)
        sign, biased_exponent, mantissa = encode_float(numerator, denominator)
        print(f"{sign} {biased_exponent:08b} {mantissa:023b}")


if __name__ == "__main__":
    main()
