# Mnożenie pisemne dużych liczb w blokach po 4 cyfry, od najmłodszego.
# Wejście: nieujemne liczby całkowite a i b w osobnych wierszach.
# Wyjście: iloczyn a * b.
import sys

BLOCK_WIDTH = 4
BASE = 10**BLOCK_WIDTH


def multiply_big(a: list[int], b: list[int]) -> list[int]:
    product = [0] * (len(a) + len(b))
    for j, b_block in enumerate(b):
        carry = 0
        for i, a_block in enumerate(a):
            # Ta suma jest zawsze mniejsza od BASE * BASE.
            column = product[i + j] + a_block * b_block + carry
            carry, product[i + j] = divmod(column, BASE)
        product[len(a) + j] = carry
    while len(product) > 1 and product[-1] == 0:
        product.pop()
    return product


def parse_number(text: str) -> list[int]:
    return [
        int(text[max(0, end - BLOCK_WIDTH) : end])
        for end in range(len(text), 0, -BLOCK_WIDTH)
    ]


def format_number(blocks: list[int]) -> str:
    # Wszystkie bloki poza najstarszym dopełniamy zerami.
    highest, *rest = map(str, reversed(blocks))
    return highest + "".join(block.zfill(BLOCK_WIDTH) for block in rest)


def main() -> None:
    a, b = map(parse_number, sys.stdin.read().split())
    print(format_number(multiply_big(a, b)))


if __name__ == "__main__":
    main()
