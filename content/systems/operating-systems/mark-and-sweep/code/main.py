# Sterta z odśmiecaniem metodą „oznacz i zamieć”.
# Wejście: c, r, q, a potem q poleceń: new, root i b, field a i b lub gc.
# Wyjście: dla new adres obiektu albo -1, dla gc liczba zwolnionych obiektów.
NULL_ADDRESS = -1


class Cell:
    def __init__(self) -> None:
        self.fields = [NULL_ADDRESS, NULL_ADDRESS]
        self.marked = False


class MarkSweepHeap:
    def __init__(self, capacity: int, root_count: int) -> None:
        self._cells = [Cell() for _ in range(capacity)]
        self._roots = [NULL_ADDRESS] * root_count
        self._free_list: list[int] = []
        self._sweep_cells()

    def set_root(self, index: int, target: int) -> None:
        self._roots[index] = target

    def set_field(self, address: int, index: int, target: int) -> None:
        self._cells[address].fields[index] = target

    def allocate_object(self) -> int:
        """Zwraca NULL_ADDRESS, gdy całą stertę zajmują żywe obiekty."""
        if not self._free_list and self.collect_garbage() == 0:
            return NULL_ADDRESS
        address = self._free_list.pop()
        self._cells[address] = Cell()
        return address

    def collect_garbage(self) -> int:
        """Zwraca liczbę zwolnionych obiektów."""
        free_before = len(self._free_list)
        self._mark_reachable()
        self._sweep_cells()
        return len(self._free_list) - free_before

    def _mark_reachable(self) -> None:
        stack: list[Cell] = []
        self._mark_targets(self._roots, stack)
        while stack:
            self._mark_targets(stack.pop().fields, stack)

    def _mark_targets(self, targets: list[int], stack: list[Cell]) -> None:
        for address in targets:
            # Bit sprawia, że nawet obiekt z cyklu trafia na stos tylko raz.
            if address != NULL_ADDRESS and not self._cells[address].marked:
                self._cells[address].marked = True
                stack.append(self._cells[address])

    def _sweep_cells(self) -> None:
        # Przydzielamy z końca listy, więc tam ma leżeć najmniejszy adres.
        self._free_list.clear()
        for address in reversed(range(len(self._cells))):
            if not self._cells[address].marked:
                self._free_list.append(address)
            self._cells[address].marked = False


def main() -> None:
    capacity, root_count, command_count = map(int, input().split())
    heap = MarkSweepHeap(capacity, root_count)
    for _ in range(command_count):
        match input().split():
            case ["new"]:
                print(heap.allocate_object())
            case ["root", index, target]:
                heap.set_root(int(index), int(target))
            case ["field", address, index, target]:
                heap.set_field(int(address), int(index), int(target))
            case ["gc"]:
                print(heap.collect_garbage())


if __name__ == "__main__":
    main()
