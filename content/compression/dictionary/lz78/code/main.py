# Algorytm LZ78: dzieli tekst na frazy i odtwarza go z ich opisów.
# Wejście: jeden wiersz znaków ASCII.
# Wyjście: pary (numer frazy,znak), a pod nimi zdekodowany tekst.
import sys

# Numer wcześniejszej frazy (0 to fraza pusta) i dopisany do niej znak.
Token = tuple[int, str]


def encode_lz78(text: str) -> list[Token]:
    dictionary: dict[Token, int] = {}
    tokens = []
    prefix = 0
    for i, symbol in enumerate(text):
        token = (prefix, symbol)
        # Ostatni znak zamyka parę nawet wtedy, gdy fraza jest znana.
        if token in dictionary and i < len(text) - 1:
            prefix = dictionary[token]
        else:
            tokens.append(token)
            dictionary[token] = len(tokens)
            prefix = 0
    return tokens


def decode_lz78(tokens: list[Token]) -> str:
    symbols: list[str] = []
    # Frazę pamiętamy jako fragment już odtworzonego tekstu.
    phrases = [slice(0, 0)]
    for prefix, symbol in tokens:
        start = len(symbols)
        symbols.extend(symbols[phrases[prefix]])
        symbols.append(symbol)
        phrases.append(slice(start, len(symbols)))
    return "".join(symbols)


def main() -> None:
    tokens = encode_lz78(sys.stdin.readline().rstrip("\r\n"))
    print(" ".join(f"({prefix},{symbol})" for prefix, symbol in tokens))
    print(decode_lz78(tokens))


if __name__ == "__main__":
    main()
