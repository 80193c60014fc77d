# Pamięć podręczna LRU: przechowuje c ostatnio używanych kluczy.
# Wejście: c i q, a potem q poleceń: put k x (zapisz) lub get k (odczytaj).
# Wyjście: dla każdego odczytu wartość albo BRAK.


class Node:
    def __init__(self, key: int, value: int) -> None:
        self.key = key
        self.value = value
        self.previous = self
        self.next = self


class LruCache:
    def __init__(self, capacity: int) -> None:
        self._capacity = capacity
        self._nodes: dict[int, Node] = {}
        # Za wartownikiem stoi najnowszy wpis, a przed nim najstarszy.
        self._sentinel = Node(0, 0)

    def get(self, key: int) -> int | None:
        node = self._nodes.get(key)
        if node is None:
            return None
        self._unlink_node(node)
        self._push_front(node)
        return node.value

    def put(self, key: int, value: int) -> None:
        node = self._nodes.get(key)
        if node is not None:
            node.value = value
            self._unlink_node(node)
        else:
            if len(self._nodes) == self._capacity:
                self._evict_oldest()
            node = Node(key, value)
            self._nodes[key] = node
        self._push_front(node)

    def _evict_oldest(self) -> None:
        oldest = self._sentinel.previous
        self._unlink_node(oldest)
        # Tylko do tego węzeł potrzebuje własnego klucza.
        del self._nodes[oldest.key]

    def _push_front(self, node: Node) -> None:
        node.previous = self._sentinel
        node.next = self._sentinel.next
        node.next.previous = node
        self._sentinel.next = node

    @staticmethod
    def _unlink_node(node: Node) -> None:
        node.previous.next = node.next
        node.next.previous = node.previous


def main() -> None:
    capacity, command_count = map(int, input().split())
    cache = LruCache(capacity)
    for _ in range(command_count):
        match input().split():
            case ["put", key, value]:
                cache.put(int(key), int(value))
            case ["get", key]:
                cached = cache.get(int(key))
                print("BRAK" if cached is None else cached)


if __name__ == "__main__":
    main()
