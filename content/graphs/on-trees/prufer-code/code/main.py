# Kod Prüfera: zamienia drzewo na ciąg i ciąg na drzewo w czasie liniowym.
# Wejście: n, n - 1 krawędzi do zakodowania i n - 2 liczby do zdekodowania.
# Wyjście: kod drzewa, a pod nim krawędzie odczytane z podanego kodu.
import sys

Edge = tuple[int, int]


def encode_prufer(edges: list[Edge]) -> list[int]:
    n = len(edges) + 1
    degrees = [0] * n
    # XOR numerów sąsiadów: w liściu jest to numer jedynego sąsiada.
    neighbor_xor = [0] * n
    for u, v in edges:
        degrees[u] += 1
        degrees[v] += 1
        neighbor_xor[u] ^= v
        neighbor_xor[v] ^= u
    leaves = LeafQueue(degrees)
    code = []
    for _ in range(n - 2):
        neighbor = neighbor_xor[leaves.smallest]
        code.append(neighbor)
        neighbor_xor[neighbor] ^= leaves.smallest
        leaves.remove_smallest(neighbor)
    return code


def decode_prufer(code: list[int]) -> list[Edge]:
    n = len(code) + 2
    degrees = [1] * n
    for v in code:
        degrees[v] += 1
    leaves = LeafQueue(degrees)
    edges = []
    for neighbor in code:
        edges.append((leaves.smallest, neighbor))
        leaves.remove_smallest(neighbor)
    edges.append((leaves.smallest, n - 1))
    return edges


class LeafQueue:
    """Wskazuje najmniejszy liść drzewa, z którego odrywamy liście."""

    def __init__(self, degrees: list[int]) -> None:
        self._degrees = degrees
        self._scan_index = degrees.index(1)
        self.smallest = self._scan_index

    def remove_smallest(self, neighbor: int) -> None:
        self._degrees[neighbor] -= 1
        # Nowy liść na lewo od indeksu jest mniejszy od wszystkich innych.
        if self._degrees[neighbor] == 1 and neighbor < self._scan_index:
            self.smallest = neighbor
        else:
            self._scan_index = self._degrees.index(1, self._scan_index + 1)
            self.smallest = self._scan_index


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    n = next(numbers)
    edges = [(next(numbers), next(numbers)) for _ in range(n - 1)]
    code = [next(numbers) for _ in range(n - 2)]

    print(*encode_prufer(edges))
    for leaf, neighbor in decode_prufer(code):
        print(leaf, neighbor)


if __name__ == "__main__":
    main()
