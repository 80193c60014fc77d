# Liczby rzymskie: zamienia liczby na zapis rzymski i z powrotem.
# Wejście: q, a potem q wierszy z liczbą albo zapisem rzymskim.
# Wyjście: wynik każdej zamiany albo BRAK dla błędnych danych.
import sys

# Kolejność od największej wartości jest potrzebna w to_roman.
SYMBOL_VALUES = {
    "M": 1000,
    "CM": 900,
    "D": 500,
    "CD": 400,
    "C": 100,
    "XC": 90,
    "L": 50,
    "XL": 40,
    "X": 10,
    "IX": 9,
    "V": 5,
    "IV": 4,
    "I": 1,
}


def to_roman(n: int) -> str | None:
    if not 1 <= n <= 3999:
        return None
    numeral = ""
    for symbol, value in SYMBOL_VALUES.items():
        while n >= value:
            numeral += symbol
            n -= value
    return numeral


def from_roman(numeral: str) -> int | None:
    values = [SYMBOL_VALUES.get(letter, 0) for letter in numeral]
    total = 0
    for i, value in enumerate(values):
        if i + 1 < len(values) and value < values[i + 1]:
            total -= value
        else:
            total += value
    # Zamiana powrotna odrzuca obce litery i zapisy takie jak IC.
    return total if to_roman(total) == numeral else None


def main() -> None:
    for query in sys.stdin.read().split()[1:]:
        result = from_roman(query) if query.isalpha() else to_roman(int(query))
        print("BRAK" if result is None else result)


if __name__ == "__main__":
    main()
