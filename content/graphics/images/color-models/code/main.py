# Modele barw: przelicza barwę z RGB na HSV i CMYK oraz z powrotem.
# Wejście: q, a potem q wierszy: RGB r g b, HSV h s v albo CMYK c m y k.
# Wyjście: dla barwy RGB jej zapis w HSV i CMYK, dla pozostałych w RGB.
Rgb = tuple[int, int, int]
Hsv = tuple[float, float, float]
Cmyk = tuple[float, float, float, float]


def convert_rgb_to_hsv(r: int, g: int, b: int) -> Hsv:
    high = max(r, g, b)
    delta = high - min(r, g, b)
    # Szarość nie ma odcienia, więc umownie przyjmujemy 0.
    if delta == 0:
        return 0, 0, high / 255
    if high == r:
        hue = 60 * (g - b) / delta
    elif high == g:
        hue = 120 + 60 * (b - r) / delta
    else:
        hue = 240 + 60 * (r - g) / delta
    return hue % 360, delta / high, high / 255


def round_channels(r: float, g: float, b: float) -> Rgb:
    return int(r + 0.5), int(g + 0.5), int(b + 0.5)


def convert_hsv_to_rgb(h: float, s: float, v: float) -> Rgb:
    high = 255 * v
    low = high * (1 - s)
    # W każdym wycinku koła barw zmienia się tylko środkowa składowa.
    sector = int(h / 60)
    offset = (high - low) * (h / 60 - sector)
    channels_by_sector = [
        (high, low + offset, low),
        (high - offset, high, low),
        (low, high, low + offset),
        (low, high - offset, high),
        (low + offset, low, high),
        (high, low, high - offset),
    ]
    return round_channels(*channels_by_sector[sector % 6])


def convert_rgb_to_cmyk(r: int, g: int, b: int) -> Cmyk:
    high = max(r, g, b)
    if high == 0:
        return 0, 0, 0, 1
    return 1 - r / high, 1 - g / high, 1 - b / high, 1 - high / 255


def convert_cmyk_to_rgb(c: float, m: float, y: float, k: float) -> Rgb:
    high = 255 * (1 - k)
    return round_channels(high * (1 - c), high * (1 - m), high * (1 - y))


def main() -> None:
    for _ in range(int(input())):
        model, *components = input().split()
        if model == "RGB":
            r, g, b = map(int, components)
            print("HSV", *(f"{x:.3f}" for x in convert_rgb_to_hsv(r, g, b)))
            print("CMYK", *(f"{x:.3f}" for x in convert_rgb_to_cmyk(r, g, b)))
        elif model == "HSV":
            print("RGB", *convert_hsv_to_rgb(*map(float, components)))
        else:
            print("RGB", *convert_cmyk_to_rgb(*map(float, components)))


if __name__ == "__main__":
    main()
