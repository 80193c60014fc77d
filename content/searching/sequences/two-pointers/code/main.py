# Metoda gąsienicy: najdłuższy fragment o sumie nie większej niż limit.
# Wejście: n i limit, a potem n liczb nieujemnych.
# Wyjście: długość tego fragmentu.
import sys


def find_longest_window(values: list[int], limit: int) -> int:
    """Elementy i limit muszą być nieujemne."""
    best_length = 0
    window_sum = 0
    left = 0
    for right, value in enumerate(values):
        window_sum += value
        # Pusty fragment ma sumę 0, więc left nie przekroczy right + 1.
        while window_sum > limit:
            window_sum -= values[left]
            left += 1
        best_length = max(best_length, right - left + 1)
    return best_length


def main() -> None:
    count, limit, *numbers = map(int, sys.stdin.read().split())
    print(find_longest_window(numbers[:count], limit))


if __name__ == "__main__":
    main()
