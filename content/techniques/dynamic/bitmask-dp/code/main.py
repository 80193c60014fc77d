# Programowanie dynamiczne na maskach bitowych: najtańszy przydział zadań.
# Wejście: n (najwyżej 20), a potem koszty n zadań dla każdej z n osób.
# Wyjście: najmniejszy łączny koszt, a pod nim zadania kolejnych osób.
import sys


def assign_tasks(costs: list[list[int]]) -> tuple[int, list[int]]:
    """Zwraca najmniejszy koszt i zadania kolejnych osób."""
    n = len(costs)
    full_mask = (1 << n) - 1
    best_costs = [0] * (full_mask + 1)
    last_tasks = [0] * (full_mask + 1)
    for mask in range(1, full_mask + 1):
        # Zadania z maski dostało tyle pierwszych osób, ile ma ona jedynek.
        person = mask.bit_count() - 1
        best_costs[mask], last_tasks[mask] = min(
            (best_costs[mask ^ (1 << task)] + cost, task)
            for task, cost in enumerate(costs[person])
            if mask & (1 << task)
        )

    # Cofamy zapamiętane wybory, od ostatniej osoby do pierwszej.
    tasks = [0] * n
    remaining = full_mask
    for person in reversed(range(n)):
        tasks[person] = last_tasks[remaining]
        remaining ^= 1 << tasks[person]
    return best_costs[full_mask], tasks


def main() -> None:
    numbers = map(int, sys.stdin.read().split())
    n = next(numbers)
    costs = [[next(numbers) for _ in range(n)] for _ in range(n)]
    cost, tasks = assign_tasks(costs)
    print(cost)
    print(*tasks)


if __name__ == "__main__":
    main()
