# Zamiana systemów liczbowych: przelicza zapis między podstawami 2–36.
# Wejście: q, a potem q razy: zapis, jego podstawa i nowa podstawa.
# Wyjście: w każdym wierszu wynik wersji iteracyjnej i rekurencyjnej.
import sys

DIGITS = "0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ"


def convert_from_base(numeral: str, base: int) -> int:
    value = 0
    for symbol in numeral.removeprefix("-").upper():
        # Nowa cyfra przesuwa poprzednie o jedną pozycję w lewo.
        value = value * base + DIGITS.index(symbol)
    return -value if numeral.startswith("-") else value


def convert_to_base(value: int, base: int) -> str:
    symbols = []
    magnitude = abs(value)
    while True:
        magnitude, remainder = divmod(magnitude, base)
        symbols.append(DIGITS[remainder])
        if magnitude == 0:
            break
    if value < 0:
        symbols.append("-")
    # Reszty to cyfry od ostatniej, więc odwracamy ich kolejność.
    return "".join(reversed(symbols))


def convert_to_base_recursive(value: int, base: int) -> str:
    if value < 0:
        return "-" + convert_to_base_recursive(-value, base)
    if value < base:
        return DIGITS[value]
    return convert_to_base_recursive(value // base, base) + DIGITS[value % base]


def main() -> None:
    tokens = iter(sys.stdin.read().split())
    query_count = int(next(tokens))
    for _ in range(query_count):
        numeral = next(tokens)
        source_base = int(next(tokens))
        target_base = int(next(tokens))
        value = convert_from_base(numeral, source_base)
        iterative = convert_to_base(value, target_base)
        recursive = convert_to_base_recursive(value, target_base)
        print(iterative, recursive)


if __name__ == "__main__":
    main()
