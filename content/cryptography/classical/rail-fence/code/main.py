# Szyfr płotkowy: zapisuje tekst zygzakiem w k wierszach i czyta wierszami.
# Wejście: q, a potem q wierszy: E (szyfruj) albo D (odszyfruj), k, tekst.
# Wyjście: wynik każdego polecenia w osobnym wierszu.


def build_reading_order(length: int, row_count: int) -> list[int]:
    """Zwraca indeksy tekstu jawnego w kolejności czytania wierszami."""
    period = max(1, 2 * (row_count - 1))
    order = []
    for row in range(min(row_count, length)):
        index = row
        step = period - 2 * row
        while index < length:
            # W skrajnych wierszach co drugi skok ma długość zero.
            if step > 0:
                order.append(index)
            index += step
            step = period - step
    return order


def encrypt_rail_fence(plaintext: str, row_count: int) -> str:
    order = build_reading_order(len(plaintext), row_count)
    return "".join(plaintext[index] for index in order)


def decrypt_rail_fence(ciphertext: str, row_count: int) -> str:
    order = build_reading_order(len(ciphertext), row_count)
    plaintext = [""] * len(ciphertext)
    for position, index in enumerate(order):
        plaintext[index] = ciphertext[position]
    return "".join(plaintext)


def main() -> None:
    query_count = int(input())
    for _ in range(query_count):
        command, row_count, text = input().split()
        if command == "E":
            print(encrypt_rail_fence(text, int(row_count)))
        else:
            print(decrypt_rail_fence(text, int(row_count)))


if __name__ == "__main__":
    main()
