# Algorytm LZW z kodami 12-bitowymi: kompresja i dekompresja.
# Wejście: jeden wiersz znaków ASCII.
# Wyjście: kody fraz, a pod nimi zdekodowany tekst.
import sys

ALPHABET_SIZE = 256
MAX_CODE_COUNT = 4096


def encode_lzw(text: str) -> list[int]:
    if not text:
        return []
    # Kodowi frazy i znakowi przypisuje kod frazy o ten znak dłuższej.
    dictionary: dict[tuple[int, str], int] = {}
    codes = []
    current = ord(text[0])
    for symbol in text[1:]:
        if (current, symbol) in dictionary:
            current = dictionary[current, symbol]
            continue
        codes.append(current)
        next_code = ALPHABET_SIZE + len(dictionary)
        if next_code < MAX_CODE_COUNT:
            dictionary[current, symbol] = next_code
        current = ord(symbol)
    codes.append(current)
    return codes


def decode_lzw(codes: list[int]) -> str:
    phrases = [chr(code) for code in range(ALPHABET_SIZE)]
    parts = []
    previous = ""
    for code in codes:
        # Nieznany kod to poprzednia fraza i jej pierwszy znak.
        is_known = code < len(phrases)
        phrase = phrases[code] if is_known else previous + previous[0]
        parts.append(phrase)
        if previous and len(phrases) < MAX_CODE_COUNT:
            phrases.append(previous + phrase[0])
        previous = phrase
    return "".join(parts)


def main() -> None:
    codes = encode_lzw(sys.stdin.readline().rstrip("\r\n"))
    print(*codes)
    print(decode_lzw(codes))


if __name__ == "__main__":
    main()
