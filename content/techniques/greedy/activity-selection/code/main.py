# Wybór zajęć: najliczniejszy zbiór rozłącznych przedziałów [początek, koniec).
# Wejście: n, a potem n par „początek koniec”.
# Wyjście: liczba wybranych zajęć, a pod nią ich przedziały.
import math
import sys
from typing import NamedTuple


class Activity(NamedTuple):
    start: int
    end: int


def select_activities(activities: list[Activity]) -> list[Activity]:
    selected = []
    last_end = -math.inf
    # Najwcześniejszy koniec zostawia najwięcej czasu następnym zajęciom.
    for activity in sorted(activities, key=lambda activity: activity.end):
        # Równość jest dozwolona: koniec nie należy do przedziału.
        if activity.start >= last_end:
            selected.append(activity)
            last_end = activity.end
    return selected


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    count = next(numbers)
    activities = [Activity(next(numbers), next(numbers)) for _ in range(count)]
    selected = select_activities(activities)
    print(len(selected))
    for start, end in selected:
        print(start, end)


if __name__ == "__main__":
    main()
