# Metoda Otsu: dobiera próg i zamienia obraz na czarno-biały.
# Wejście: obraz w tekstowym formacie PGM (P2).
# Wyjście: czarno-biały obraz PGM z progiem t w komentarzu.
import re
import sys
from collections import Counter


def find_otsu_threshold(pixels: list[int], max_value: int) -> int:
    histogram = Counter(pixels)
    total_sum = sum(pixels)
    dark_count = dark_sum = 0
    threshold = 0
    best_score = 0.0
    for t in range(max_value):
        # Klasa ciemna obejmuje jasności od 0 do t włącznie.
        dark_count += histogram[t]
        dark_sum += t * histogram[t]
        light_count = len(pixels) - dark_count
        light_sum = total_sum - dark_sum
        if dark_count == 0 or light_count == 0:
            continue
        difference = dark_count * light_sum - light_count * dark_sum
        score = difference**2 / (dark_count * light_count)
        # Ostra nierówność zostawia najmniejszy z równie dobrych progów.
        if score > best_score:
            best_score = score
            threshold = t
    return threshold


def main() -> None:
    # Komentarz w pliku PGM trwa od znaku # do końca wiersza.
    _signature, *tokens = re.sub(r"#.*", "", sys.stdin.read()).split()
    width, height, max_value, *pixels = map(int, tokens)
    threshold = find_otsu_threshold(pixels, max_value)
    binary = [0 if value <= threshold else max_value for value in pixels]
    print(f"P2\n# t = {threshold}\n{width} {height}\n{max_value}")
    for start in range(0, len(binary), width):
        print(*binary[start : start + width])


if __name__ == "__main__":
    main()
