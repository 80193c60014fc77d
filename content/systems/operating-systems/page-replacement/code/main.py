# Zastępowanie stron: liczy braki stron dla czterech reguł wyboru ofiary.
# Wejście: n i liczba ramek k, a potem n numerów stron.
# Wyjście: liczby braków dla FIFO, LRU, OPT i algorytmu zegarowego.
import sys
from enum import Enum, auto


class Policy(Enum):
    FIFO = auto()
    LRU = auto()
    OPT = auto()


def find_next_use(pages: list[int], time: int) -> int:
    try:
        return pages.index(pages[time], time + 1)
    except ValueError:
        return len(pages)


def count_page_faults(
    pages: list[int], frame_count: int, policy: Policy
) -> int:
    frames: list[int | None] = [None] * frame_count
    # Ofiarę wskazuje najmniejszy klucz, więc puste ramki idą pierwsze.
    keys = [-1] * frame_count
    fault_count = 0
    for time, page in enumerate(pages):
        if page in frames:
            frame = frames.index(page)
        else:
            fault_count += 1
            frame = keys.index(min(keys))
            frames[frame] = page
            keys[frame] = time
        if policy is Policy.LRU:
            keys[frame] = time
        elif policy is Policy.OPT:
            keys[frame] = len(pages) - find_next_use(pages, time)
    return fault_count


def count_clock_faults(pages: list[int], frame_count: int) -> int:
    frames: list[int | None] = [None] * frame_count
    referenced = [False] * frame_count
    hand = 0
    fault_count = 0
    for page in pages:
        if page not in frames:
            fault_count += 1
            # Najpóźniej po pełnym obiegu wskazówka trafi na wyzerowany bit.
            while referenced[hand]:
                referenced[hand] = False
                hand = (hand + 1) % frame_count
            frames[hand] = page
            hand = (hand + 1) % frame_count
        referenced[frames.index(page)] = True
    return fault_count


def main() -> None:
    _, frame_count, *pages = map(int, sys.stdin.read().split())
    for policy in Policy:
        print(count_page_faults(pages, frame_count, policy), end=" ")
    print(count_clock_faults(pages, frame_count))


if __name__ == "__main__":
    main()
