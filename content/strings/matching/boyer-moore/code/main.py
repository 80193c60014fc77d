# Algorytm Boyera-Moore'a z regułami złego znaku, dobrego sufiksu i Galila.
# Wejście: wiersz z tekstem i wiersz z niepustym wzorcem (ASCII).
# Wyjście: liczba wystąpień, a pod nią ich początki liczone od 0.
import sys


def compute_z_function(text: str) -> list[int]:
    n = len(text)
    z = [n] + [0] * (n - 1)
    left = right = 0
    for i in range(1, n):
        if i < right:
            z[i] = min(z[i - left], right - i)
        while i + z[i] < n and text[z[i]] == text[i + z[i]]:
            z[i] += 1
        if i + z[i] > right:
            left, right = i, i + z[i]
    return z


def compute_suffix_shifts(pattern: str) -> list[int]:
    """Element k to skok po dopasowaniu k ostatnich znaków wzorca."""
    m = len(pattern)
    z = compute_z_function(pattern[::-1])
    shifts = [m]
    # Skoki, po których pod dobrym sufiksem zostaje początek wzorca.
    for k in range(1, m + 1):
        is_border = k < m and z[m - k] == k
        shifts.append(m - k if is_border else shifts[-1])
    # Skoki do pełnej kopii sufiksu; krótsze nadpisują dłuższe.
    for shift in reversed(range(1, m)):
        shifts[z[shift]] = shift
    return shifts


def search_boyer_moore(text: str, pattern: str) -> list[int]:
    m = len(pattern)
    last_index = {symbol: j for j, symbol in enumerate(pattern)}
    suffix_shifts = compute_suffix_shifts(pattern)
    period = suffix_shifts[m]
    positions = []
    start = known_length = 0
    while start + m <= len(text):
        j = m - 1
        while j >= known_length and pattern[j] == text[start + j]:
            j -= 1
        if j < known_length:
            positions.append(start)
            start += period
            # Po skoku o okres początek wzorca pasuje bez sprawdzania.
            known_length = m - period
        else:
            symbol_shift = j - last_index.get(text[start + j], -1)
            start += max(symbol_shift, suffix_shifts[m - 1 - j])
            known_length = 0
    return positions


def main() -> None:
    text = sys.stdin.readline().rstrip("\r\n")
    pattern = sys.stdin.readline().rstrip("\r\n")
    positions = search_boyer_moore(text, pattern)
    print(len(positions))
    print(*positions)


if __name__ == "__main__":
    main()
