# Haszowanie spójne: pierścień, na którym każdy serwer ma v punktów.
# Wejście: v i q, a potem q poleceń: + serwer, - serwer lub ? klucz.
# Wyjście: dla każdego klucza jego serwer albo BRAK.
from bisect import bisect_left

FNV_OFFSET = 2166136261
FNV_PRIME = 16777619
MIX_MULTIPLIER = 0x45D9F3B
RING_SIZE = 2**32


class HashRing:
    def __init__(self, points_per_server: int) -> None:
        self._points_per_server = points_per_server
        # Punkty są uporządkowane według pozycji, a przy remisie według nazwy.
        self._points: list[tuple[int, str]] = []

    def add_server(self, server: str) -> None:
        # Ponowne dodanie serwera nie powinno powielić jego punktów.
        self.remove_server(server)
        for i in range(self._points_per_server):
            self._points.append((hash_text(f"{server}:{i}"), server))
        self._points.sort()

    def remove_server(self, server: str) -> None:
        self._points = [
            (position, owner)
            for position, owner in self._points
            if owner != server
        ]

    def find_server(self, key: str) -> str | None:
        if not self._points:
            return None
        # Pusta nazwa poprzedza każdy serwer stojący na tej samej pozycji.
        index = bisect_left(self._points, (hash_text(key), ""))
        _, server = self._points[index % len(self._points)]
        return server


def hash_text(text: str) -> int:
    value = FNV_OFFSET
    for byte in text.encode():
        value = (value ^ byte) * FNV_PRIME % RING_SIZE
    # Bez mieszania punkty jednego serwera leżałyby blisko siebie.
    value = (value ^ (value >> 16)) * MIX_MULTIPLIER % RING_SIZE
    value = (value ^ (value >> 16)) * MIX_MULTIPLIER % RING_SIZE
    return value ^ (value >> 16)


def main() -> None:
    points_per_server, command_count = map(int, input().split())
    ring = HashRing(points_per_server)
    for _ in range(command_count):
        match input().split():
            case ["+", server]:
                ring.add_server(server)
            case ["-", server]:
                ring.remove_server(server)
            case ["?", key]:
                print(ring.find_server(key) or "BRAK")


if __name__ == "__main__":
    main()
