# Podziały liczby: zlicza i wypisuje rozkłady n na dodatnie składniki.
# Wejście: liczba n od 0 do 405.
# Wyjście: p(n), a dla n od 1 do 20 także podziały, po jednym w wierszu.
MAX_LISTED_N = 20


def count_partitions(n: int) -> int:
    ways = [1] + [0] * n
    for part in range(1, n + 1):
        # Sumy rosną, więc składnik part może wystąpić wiele razy.
        for total in range(part, n + 1):
            ways[total] += ways[total - part]
    return ways[n]


def advance_partition(parts: list[int]) -> bool:
    """Zamienia niepusty podział w następny, o ile taki istnieje."""
    if parts[0] == 1:
        return False
    # Ostatni składnik większy od 1 i jedynki za nim rozkładamy od nowa.
    remaining = 0
    while parts[-1] == 1:
        remaining += parts.pop()
    max_part = parts[-1] - 1
    remaining += parts.pop()
    while remaining > 0:
        part = min(max_part, remaining)
        parts.append(part)
        remaining -= part
    return True


def main() -> None:
    n = int(input())
    print(count_partitions(n))
    if 1 <= n <= MAX_LISTED_N:
        parts = [n]
        print(*parts)
        while advance_partition(parts):
            print(*parts)


if __name__ == "__main__":
    main()
