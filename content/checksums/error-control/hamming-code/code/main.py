# Kod Hamminga: dodaje bity kontrolne i naprawia pojedyncze przekłamanie.
# Wejście: q, a potem q poleceń: „K dane” (koduj) albo „D słowo” (dekoduj).
# Wyjście: dla K słowo kodowe, dla D dane i syndrom albo BRAK.
import sys


def is_check_position(position: int) -> bool:
    """Pozycje liczymy od 1; bity kontrolne stoją na potęgach dwójki."""
    return position.bit_count() == 1


def compute_syndrome(word: list[int]) -> int:
    syndrome = 0
    for position, bit in enumerate(word, start=1):
        if bit:
            syndrome ^= position
    return syndrome


def encode_hamming(data: list[int]) -> list[int]:
    word: list[int] = []
    for bit in data:
        while is_check_position(len(word) + 1):
            word.append(0)
        word.append(bit)
    # Jedynka na pozycji 2^i zeruje w syndromie bit o wadze 2^i.
    syndrome = compute_syndrome(word)
    for i in range(syndrome.bit_length()):
        word[2**i - 1] = (syndrome >> i) & 1
    return word


def decode_hamming(word: list[int]) -> tuple[list[int], int] | None:
    """Zwraca dane i syndrom albo None, gdy syndrom wskazuje poza słowo."""
    syndrome = compute_syndrome(word)
    if syndrome > len(word):
        return None
    data = [
        1 - bit if position == syndrome else bit
        for position, bit in enumerate(word, start=1)
        if not is_check_position(position)
    ]
    return data, syndrome


def format_bits(bits: list[int]) -> str:
    return "".join(map(str, bits))


def main() -> None:
    tokens = iter(sys.stdin.read().split())
    for _ in range(int(next(tokens))):
        command = next(tokens)
        bits = [int(digit) for digit in next(tokens)]
        if command == "K":
            print(format_bits(encode_hamming(bits)))
        elif decoded := decode_hamming(bits):
            data, syndrome = decoded
            print(format_bits(data), syndrome)
        else:
            print("BRAK")


if __name__ == "__main__":
    main()
