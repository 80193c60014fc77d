# Kodowanie Shannona-Fano: kod z podziałów znaków na grupy o bliskich sumach.
# Wejście: wiersz znaków ASCII.
# Wyjście: k, potem k wierszy „znak słowo”, bity i odczytany z nich tekst.
import sys
from collections import Counter

# Pary (znak, licznik), od najczęstszego znaku.
Group = list[tuple[str, int]]


def build_shannon_fano_codes(text: str) -> dict[str, str]:
    group = sorted(Counter(text).items(), key=lambda pair: (-pair[1], pair[0]))
    return assign_codes(group, "") if group else {}


def assign_codes(group: Group, prefix: str) -> dict[str, str]:
    if len(group) == 1:
        symbol, _ = group[0]
        # Jedyny znak tekstu nie przechodzi żadnego podziału i dostaje 0.
        return {symbol: prefix or "0"}
    split = find_split([count for _, count in group])
    left_codes = assign_codes(group[:split], prefix + "0")
    return left_codes | assign_codes(group[split:], prefix + "1")


def find_split(counts: list[int]) -> int:
    total = sum(counts)
    left_sum = counts[0]
    split = 1
    # Przesuwamy granicę, dopóki zmniejsza to różnicę sum obu części.
    while 2 * left_sum + counts[split] < total:
        left_sum += counts[split]
        split += 1
    return split


def encode_text(text: str, codes: dict[str, str]) -> str:
    return text.translate(str.maketrans(codes))


def decode_bits(bits: str, codes: dict[str, str]) -> str:
    symbols = {codeword: symbol for symbol, codeword in codes.items()}
    text = []
    prefix = ""
    for bit in bits:
        prefix += bit
        # W kodzie prefiksowym pierwsze pasujące słowo jest jedynym.
        if prefix in symbols:
            text.append(symbols[prefix])
            prefix = ""
    return "".join(text)


def main() -> None:
    text = sys.stdin.readline().rstrip("\r\n")
    codes = build_shannon_fano_codes(text)
    bits = encode_text(text, codes)
    print(len(codes))
    for symbol, codeword in codes.items():
        print(symbol, codeword)
    print(bits)
    print(decode_bits(bits, codes))


if __name__ == "__main__":
    main()
