# Dopasowanie wzorca, w którym ? zastępuje jeden znak, a * dowolny napis.
# Wejście: q, a potem q par wierszy: tekst i wzorzec.
# Wyjście: dla każdej pary TAK, jeśli pasuje cały tekst, albo NIE.
import sys


def match_wildcard(text: str, pattern: str) -> bool:
    i = j = 0
    star_index = None
    # Od tej pozycji tekstu przykładamy blok stojący za ostatnią gwiazdką.
    block_start = 0
    while i < len(text):
        symbol = pattern[j] if j < len(pattern) else None
        if symbol == "*":
            star_index, block_start = j, i
            j += 1
        elif symbol in ("?", text[i]):
            i += 1
            j += 1
        elif star_index is not None:
            # Nawrót: ostatnia gwiazdka pochłania o jeden znak więcej.
            block_start += 1
            i, j = block_start, star_index + 1
        else:
            return False
    # Do pustej reszty tekstu pasują już tylko gwiazdki.
    return all(symbol == "*" for symbol in pattern[j:])


def read_line() -> str:
    return sys.stdin.readline().rstrip("\r\n")


def main() -> None:
    for _ in range(int(read_line())):
        text = read_line()
        pattern = read_line()
        print("TAK" if match_wildcard(text, pattern) else "NIE")


if __name__ == "__main__":
    main()
