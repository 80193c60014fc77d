# Soundex: zamienia nazwisko na kod fonetyczny z litery i trzech cyfr.
# Wejście: q, a potem q wierszy z nazwiskami; liczą się tylko A–Z i a–z.
# Wyjście: kod każdego nazwiska w osobnym wierszu.
CODE_LENGTH = 4
GROUPS = ("BFPV", "CGJKQSXZ", "DT", "L", "MN", "R")
DIGITS = {
    letter: str(digit)
    for digit, group in enumerate(GROUPS, start=1)
    for letter in group
}


def soundex(name: str) -> str:
    code = ""
    previous = "0"
    for symbol in name:
        if not (symbol.isascii() and symbol.isalpha()):
            continue
        letter = symbol.upper()
        digit = DIGITS.get(letter, "0")
        if not code:
            code += letter
        elif digit not in ("0", previous):
            code += digit
        if len(code) == CODE_LENGTH:
            break
        # H i W, inaczej niż samogłoski, nie przerywają serii.
        if letter not in "HW":
            previous = digit
    return code.ljust(CODE_LENGTH, "0")


def main() -> None:
    for _ in range(int(input())):
        print(soundex(input().strip()))


if __name__ == "__main__":
    main()
