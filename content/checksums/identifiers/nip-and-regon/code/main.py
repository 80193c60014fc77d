# Numery NIP i REGON: sprawdza cyfry kontrolne liczone modulo 11.
# Wejście: q, a potem q wierszy z numerami (spacje i kreski są pomijane).
# Wyjście: NIP, REGON albo NIE dla każdego wiersza.
import re

NIP_WEIGHTS = (6, 5, 7, 2, 3, 4, 5, 6, 7)
REGON_WEIGHTS = (8, 9, 2, 3, 4, 5, 6, 7)
LOCAL_WEIGHTS = (2, 4, 8, 5, 0, 9, 7, 3, 6, 1, 2, 4, 8)


def compute_remainder(digits: str, weights: tuple[int, ...]) -> int:
    return sum(weight * int(digits[i]) for i, weight in enumerate(weights)) % 11


def is_valid_nip(nip: str) -> bool:
    if not re.fullmatch("[0-9]{10}", nip):
        return False
    # Reszta 10 nie jest równa żadnej cyfrze, więc taki numer odpada.
    return compute_remainder(nip, NIP_WEIGHTS) == int(nip[-1])


def has_regon_check_digit(regon: str, weights: tuple[int, ...]) -> bool:
    # REGON zapisuje resztę 10 jako 0.
    return compute_remainder(regon, weights) % 10 == int(regon[len(weights)])


def is_valid_regon(regon: str) -> bool:
    if not re.fullmatch("[0-9]{9}|[0-9]{14}", regon):
        return False
    # Numer jednostki lokalnej zaczyna się od pełnego numeru podmiotu.
    if not has_regon_check_digit(regon, REGON_WEIGHTS):
        return False
    return len(regon) == 9 or has_regon_check_digit(regon, LOCAL_WEIGHTS)


def main() -> None:
    for _ in range(int(input())):
        number = re.sub(r"[ \r-]", "", input())
        if is_valid_nip(number):
            print("NIP")
        elif is_valid_regon(number):
            print("REGON")
        else:
            print("NIE")


if __name__ == "__main__":
    main()
