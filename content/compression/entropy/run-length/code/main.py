# Kodowanie długości serii (RLE): koduje napis i odtwarza go z kodu.
# Wejście: jeden wiersz znaków ASCII.
# Wyjście: pary (długość,znak), a pod nimi zdekodowany napis.
import sys

# Długość serii ma się zmieścić w jednym bajcie.
MAX_RUN_LENGTH = 255

Run = tuple[int, str]


def encode_run_length(text: str) -> list[Run]:
    runs = []
    start = 0
    while start < len(text):
        limit = min(len(text), start + MAX_RUN_LENGTH)
        end = start + 1
        while end < limit and text[end] == text[start]:
            end += 1
        runs.append((end - start, text[start]))
        # Znak, który nie wszedł do serii, rozpoczyna następną.
        start = end
    return runs


def decode_run_length(runs: list[Run]) -> str:
    return "".join(symbol * count for count, symbol in runs)


def main() -> None:
    text = sys.stdin.readline().rstrip("\r\n")
    runs = encode_run_length(text)
    print(" ".join(f"({count},{symbol})" for count, symbol in runs))
    print(decode_run_length(runs))


if __name__ == "__main__":
    main()
