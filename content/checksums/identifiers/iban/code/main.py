# Numer IBAN: sprawdza format i cyfry kontrolne liczone modulo 97.
# Wejście: q, a potem q wierszy z numerami (spacje są pomijane).
# Wyjście: TAK albo NIE dla każdego numeru.
import re

POLISH_FORMAT = re.compile("PL[0-9]{26}")
GENERAL_FORMAT = re.compile("[A-Z]{2}[0-9]{2}[A-Z0-9]{11,30}")


def compute_iban_remainder(iban: str) -> int:
    remainder = 0
    for symbol in iban[4:] + iban[:4]:
        # Litera ma wartość od 10 do 35, więc dopisuje dwie cyfry.
        value = int(symbol, 36)
        multiplier = 10 if value < 10 else 100
        remainder = (remainder * multiplier + value) % 97
    return remainder


def is_valid_iban(iban: str) -> bool:
    pattern = POLISH_FORMAT if iban.startswith("PL") else GENERAL_FORMAT
    if not pattern.fullmatch(iban):
        return False
    # Cyfry 00, 01 i 99 mogą dać resztę 1, ale nie są nadawane.
    return 2 <= int(iban[2:4]) <= 98 and compute_iban_remainder(iban) == 1


def main() -> None:
    for _ in range(int(input())):
        iban = input().rstrip("\r").replace(" ", "").upper()
        print("TAK" if is_valid_iban(iban) else "NIE")


if __name__ == "__main__":
    main()
