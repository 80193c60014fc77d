# Kodowanie Huffmana: buduje optymalny kod prefiksowy, koduje i dekoduje.
# Wejście: wiersz znaków ASCII.
# Wyjście: k, potem k wierszy „znak słowo”, bity i odczytany z nich tekst.
import heapq
import itertools
import sys
from collections import Counter

# Liść to znak, a węzeł wewnętrzny to para poddrzew: dla bitu 0 i dla bitu 1.
Tree = str | tuple["Tree", "Tree"]


def build_huffman_tree(text: str) -> Tree:
    """Tekst nie może być pusty."""
    # Remis wag rozstrzyga numer węzła, więc samych drzew nie porównujemy.
    order = itertools.count()
    heap: list[tuple[int, int, Tree]] = [
        (count, next(order), symbol)
        for symbol, count in sorted(Counter(text).items())
    ]
    heapq.heapify(heap)
    while len(heap) > 1:
        left_weight, _, left = heapq.heappop(heap)
        right_weight, _, right = heapq.heappop(heap)
        weight = left_weight + right_weight
        heapq.heappush(heap, (weight, next(order), (left, right)))
    _, _, root = heap[0]
    return root


def collect_codes(node: Tree, prefix: str = "") -> dict[str, str]:
    if isinstance(node, str):
        # Korzeń będący liściem miałby puste słowo, więc dostaje 0.
        return {node: prefix or "0"}
    left, right = node
    left_codes = collect_codes(left, prefix + "0")
    return left_codes | collect_codes(right, prefix + "1")


def encode_text(text: str, codes: dict[str, str]) -> str:
    return "".join(codes[symbol] for symbol in text)


def decode_bits(bits: str, root: Tree) -> str:
    symbols = []
    node = root
    for bit in bits:
        if isinstance(node, tuple):
            node = node[int(bit)]
        if isinstance(node, str):
            symbols.append(node)
            node = root
    return "".join(symbols)


def main() -> None:
    text = sys.stdin.readline().rstrip("\r\n")
    if not text:
        print(0)
        return
    root = build_huffman_tree(text)
    codes = collect_codes(root)
    bits = encode_text(text, codes)
    print(len(codes))
    for symbol, codeword in sorted(codes.items()):
        print(symbol, codeword)
    print(bits)
    print(decode_bits(bits, root))


if __name__ == "__main__":
    main()
