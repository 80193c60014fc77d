# Algorytm Luhna: sprawdza cyfrę kontrolną, na przykład w numerze karty.
# Wejście: wiersz z numerem (spacje są pomijane).
# Wyjście: TAK, jeśli numer jest poprawny, w przeciwnym razie NIE.
import re
import sys


# Zwraca sumę cyfr podwojonej cyfry: dla 7 jest to 1 + 4, czyli 14 - 9.
def double_digit(digit: int) -> int:
    return 2 * digit if digit < 5 else 2 * digit - 9


def is_luhn_valid(number: str) -> bool:
    digits = number.replace(" ", "")
    if not re.fullmatch("[0-9]{2,}", digits):
        return False
    total = 0
    # Podwajamy co drugą cyfrę od końca, zaczynając od przedostatniej.
    for k, digit in enumerate(map(int, reversed(digits)), start=1):
        total += double_digit(digit) if k % 2 == 0 else digit
    return total % 10 == 0


def main() -> None:
    line = sys.stdin.readline().rstrip("\r\n")
    print("TAK" if is_luhn_valid(line) else "NIE")


if __name__ == "__main__":
    main()
