# Podpis cyfrowy RSA z ćwiczebną funkcją skrótu, tylko do nauki.
# Wejście: n e d, dokument, liczba weryfikacji i pary: dokument, podpis.
# Wyjście: skrót i podpis, a potem TAK albo NIE dla każdej weryfikacji.
import sys


def sign_document(document: bytes, n: int, d: int) -> int:
    return pow(compute_digest(document, n), d, n)


def verify_signature(document: bytes, signature: int, n: int, e: int) -> bool:
    # Bez tego warunku pasowałby także podpis powiększony o n.
    if not 0 <= signature < n:
        return False
    return pow(signature, e, n) == compute_digest(document, n)


def compute_digest(document: bytes, n: int) -> int:
    """Skrót ćwiczebny: łatwo znaleźć dla niego kolizję."""
    digest = 1
    for byte in document:
        digest = (256 * digest + byte) % n
    return digest


def read_line() -> bytes:
    return sys.stdin.buffer.readline().rstrip(b"\r\n")


def main() -> None:
    n, e, d = map(int, read_line().split())
    document = read_line()
    print(compute_digest(document, n), sign_document(document, n, d))
    for _ in range(int(read_line())):
        received = read_line()
        signature = int(read_line())
        print("TAK" if verify_signature(received, signature, n, e) else "NIE")


if __name__ == "__main__":
    main()
