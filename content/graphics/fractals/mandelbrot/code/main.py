# Zbiory Mandelbrota i Julii: oblicza czas ucieczki dla każdego piksela.
# Wejście: wymiary i limit; lewy górny punkt i odstęp; M albo J a b.
# Wyjście: obraz PGM z czasami ucieczki (0 oznacza brak ucieczki).


def compute_escape_time(z: complex, c: complex, limit: int) -> int:
    for k in range(1, limit + 1):
        z = z * z + c
        # Orbita, która opuści koło o promieniu 2, już do niego nie wróci.
        if z.real * z.real + z.imag * z.imag > 4:
            return k
    return 0


def main() -> None:
    width, height, limit = map(int, input().split())
    left, top, step = map(float, input().split())
    fractal, *constant_parts = input().split()
    c = complex(*map(float, constant_parts))

    print(f"P2\n{width} {height}\n{limit}")
    for row in range(height):
        y = top - row * step
        points = (complex(left + column * step, y) for column in range(width))
        if fractal == "J":
            print(*(compute_escape_time(point, c, limit) for point in points))
        else:
            print(*(compute_escape_time(0j, point, limit) for point in points))


if __name__ == "__main__":
    main()
