# Szyfr kolumnowy: czyta kolumny tekstu w kolejności liter hasła.
# Wejście: q, a potem q wierszy: E (szyfruj) albo D (odszyfruj), hasło, tekst.
# Wyjście: wynik każdego polecenia w osobnym wierszu.


def sort_columns(key: str) -> list[int]:
    # Sortowanie jest stabilne, więc przy równych literach wygrywa lewa.
    return sorted(range(len(key)), key=lambda column: key[column])


def encrypt_columnar(plaintext: str, key: str) -> str:
    width = len(key)
    return "".join(plaintext[column::width] for column in sort_columns(key))


def decrypt_columnar(ciphertext: str, key: str) -> str:
    plaintext = [""] * len(ciphertext)
    characters = iter(ciphertext)
    # Odwiedzamy indeksy w tej samej kolejności co przy szyfrowaniu.
    for column in sort_columns(key):
        for i in range(column, len(ciphertext), len(key)):
            plaintext[i] = next(characters)
    return "".join(plaintext)


def main() -> None:
    query_count = int(input())
    for _ in range(query_count):
        command, key, text = input().split()
        if command == "E":
            print(encrypt_columnar(text, key))
        else:
            print(decrypt_columnar(text, key))


if __name__ == "__main__":
    main()
