# Soundex: zamienia nazwisko na kod fonetyczny z litery i trzech cyfr.
# Wejście: q, a potem q niepustych nazwisk z liter A–Z dowolnej wielkości.
# Wyjście: kod każdego nazwiska w osobnym wierszu.
CODE_LENGTH = 4
GROUPS = ("BFPV", "CGJKQSXZ", "DT", "L", "MN", "R")
DIGITS = {
    letter: str(digit)
    for digit, group in enumerate(GROUPS, start=1)
    for letter in group
}


def soundex(name: str) -> str:
    letters = map(str.upper, name)
    code = next(letters)
    previous = DIGITS.get(code, "0")
    for letter in letters:
        # H i W, inaczej niż samogłoski, nie przerywają serii.
        if letter in "HW":
            continue
        digit = DIGITS.get(letter, "0")
        if digit not in ("0", previous):
            code += digit
        if len(code) == CODE_LENGTH:
            break
        previous = digit
    return code.ljust(CODE_LENGTH, "0")


def main() -> None:
    for _ in range(int(input())):
        print(soundex(input().strip()))


if __name__ == "__main__":
    main()
