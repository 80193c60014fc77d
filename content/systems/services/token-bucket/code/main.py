# Wiadro z żetonami: mieści b żetonów i dostaje r nowych na sekundę.
# Wejście: b, r i q, a potem q żądań: czas w milisekundach oraz koszt.
# Wyjście: dla każdego żądania TAK albo NIE z czasem oczekiwania.

# Przez milisekundę przybywa dokładnie r tysięcznych części żetonu.
UNITS_PER_TOKEN = 1000


class TokenBucket:
    """Czasy żądań nie mogą maleć, a koszt przekraczać pojemności."""

    def __init__(self, capacity: int, rate: int) -> None:
        self._max_units = capacity * UNITS_PER_TOKEN
        self._rate = rate
        self._units = self._max_units
        self._last_refill_ms = 0

    def try_acquire(self, now_ms: int, cost: int) -> bool:
        self._refill_tokens(now_ms)
        cost_units = cost * UNITS_PER_TOKEN
        if self._units < cost_units:
            return False
        self._units -= cost_units
        return True

    def get_wait_ms(self, cost: int) -> int:
        """Liczy czas od ostatniego żądania i zaokrągla go w górę."""
        missing_units = max(0, cost * UNITS_PER_TOKEN - self._units)
        return (missing_units + self._rate - 1) // self._rate

    def _refill_tokens(self, now_ms: int) -> None:
        new_units = (now_ms - self._last_refill_ms) * self._rate
        self._units = min(self._max_units, self._units + new_units)
        self._last_refill_ms = now_ms


def main() -> None:
    capacity, rate, request_count = map(int, input().split())
    bucket = TokenBucket(capacity, rate)
    for _ in range(request_count):
        now_ms, cost = map(int, input().split())
        if bucket.try_acquire(now_ms, cost):
            print("TAK")
        else:
            print("NIE", bucket.get_wait_ms(cost))


if __name__ == "__main__":
    main()
