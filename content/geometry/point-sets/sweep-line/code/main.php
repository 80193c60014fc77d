<?php
// Zamiatanie: liczy przecięcia odcinków poziomych z pionowymi.
// Wejście: n, a potem n odcinków x1 y1 x2 y2.
// Wyjście: liczba par (poziomy, pionowy), które mają punkt wspólny.
declare(strict_types=1);

// Ta kolejność przy równych x sprawia, że liczą się też końce odcinków.
enum EventKind: int
{
    case Insert = 0;
    case Query = 1;
    case Remove = 2;
}

final class SweepEvent
{
    public function __construct(
        public readonly int $x,
        public readonly EventKind $kind,
        public readonly int $low,
        public readonly int $high,
    ) {}
}

final class FenwickTree
{
    /** @var list<int> */
    private array $sums;

    public function __construct(int $size)
    {
        $this->sums = array_fill(0, $size + 1, 0);
    }

    public function addValue(int $index, int $delta): void
    {
        for ($i = $index + 1; $i < count($this->sums); $i += $i & -$i) {
            $this->sums[$i] += $delta;
        }
    }

    public function sumPrefix(int $length): int
    {
        $total = 0;
        for ($i = $length; $i > 0; $i -= $i & -$i) {
            $total += $this->sums[$i];
        }
        return $total;
    }
}

/** @return list<SweepEvent> */
function createEvents(array $segments): array
{
    $events = [];
    foreach ($segments as [$x1, $y1, $x2, $y2]) {
        [$left, $right] = [min($x1, $x2), max($x1, $x2)];
        [$low, $high] = [min($y1, $y2), max($y1, $y2)];
        if ($left === $right) {
            $events[] = new SweepEvent($left, EventKind::Query, $low, $high);
        } else {
            $events[] = new SweepEvent($left, EventKind::Insert, $low, $high);
            $events[] = new SweepEvent($right, EventKind::Remove, $low, $high);
        }
    }
    usort($events, function (SweepEvent $a, SweepEvent $b): int {
        return $a->x <=> $b->x ?: $a->kind->value <=> $b->kind->value;
    });
    return $events;
}

/** Kompresja współrzędnych: różne y dostają rosnąco numery od 0. */
function compressHeights(array $events): array
{
    $heights = array_unique([
        ...array_column($events, 'low'),
        ...array_column($events, 'high'),
    ]);
    sort($heights);
    return array_flip($heights);
}

/** @param list<array{int, int, int, int}> $segments */
function countIntersections(array $segments): int
{
    $events = createEvents($segments);
    $ranks = compressHeights($events);
    $active = new FenwickTree(count($ranks));
    $total = 0;
    foreach ($events as $event) {
        $low = $ranks[$event->low];
        if ($event->kind === EventKind::Query) {
            $high = $ranks[$event->high];
            $total += $active->sumPrefix($high + 1) - $active->sumPrefix($low);
        } else {
            $delta = $event->kind === EventKind::Insert ? 1 : -1;
            $active->addValue($low, $delta);
        }
    }
    return $total;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $coordinates = array_map(intval(...), array_slice($tokens, 1));
    echo countIntersections(array_chunk($coordinates, 4)), PHP_EOL;
}

main();
