# Programowanie dynamiczne po cyfrach: liczby od a do b o sumie cyfr s.
# Wejście: q, a potem q zapytań a b s k, w których 0 <= a <= b < 10^18.
# Wyjście: ile jest takich liczb i która stoi na miejscu k (lub BRAK).
import sys

MAX_DIGITS = 18
MAX_SUM = 9 * MAX_DIGITS


class DigitSumTable:
    def __init__(self) -> None:
        self._counts = [[0] * (MAX_SUM + 1) for _ in range(MAX_DIGITS + 1)]
        self._counts[0][0] = 1
        for length in range(1, MAX_DIGITS + 1):
            for digit_sum in range(MAX_SUM + 1):
                self._counts[length][digit_sum] = sum(
                    self._get_count(length - 1, digit_sum - digit)
                    for digit in range(10)
                )

    def count_below(self, limit: int, digit_sum: int) -> int:
        count = 0
        length = len(str(limit))
        for limit_digit in map(int, str(limit)):
            length -= 1
            # Po cyfrze mniejszej niż w granicy dalsze mogą być dowolne.
            for digit in range(limit_digit):
                count += self._get_count(length, digit_sum - digit)
            digit_sum -= limit_digit
        return count

    def find_by_rank(self, rank: int, digit_sum: int) -> int:
        """Liczba o numerze rank, liczonym od zera, musi istnieć."""
        number = 0
        for length in reversed(range(MAX_DIGITS)):
            # Pomijamy całe bloki liczb mniejszych od szukanej.
            digit = 0
            while rank >= self._get_count(length, digit_sum - digit):
                rank -= self._get_count(length, digit_sum - digit)
                digit += 1
            number = 10 * number + digit
            digit_sum -= digit
        return number

    def _get_count(self, length: int, digit_sum: int) -> int:
        """Zwraca liczbę ciągów cyfr o danej długości i sumie."""
        if 0 <= digit_sum <= MAX_SUM:
            return self._counts[length][digit_sum]
        return 0


def main() -> None:
    table = DigitSumTable()
    query_count, *numbers = map(int, sys.stdin.read().split())
    for i in range(query_count):
        a, b, s, k = numbers[4 * i : 4 * i + 4]
        skipped = table.count_below(a, s)
        count = table.count_below(b + 1, s) - skipped
        if k <= count:
            print(count, table.find_by_rank(skipped + k - 1, s))
        else:
            print(count, "BRAK")


if __name__ == "__main__":
    main()
