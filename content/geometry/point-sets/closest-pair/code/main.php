<?php
// Para najbliższych punktów metodą dziel i zwyciężaj.
// Wejście: n (co najmniej 2), a potem n punktów x y.
// Wyjście: kwadrat najmniejszej odległości, a pod nim oba punkty.
declare(strict_types=1);

final readonly class Point
{
    public function __construct(public int $x, public int $y) {}
}

final readonly class Pair
{
    public function __construct(
        public int $squaredDistance,
        public Point $first,
        public Point $second,
    ) {}
}

/**
 * @param list<Point> $left
 * @param list<Point> $right
 * @return list<Point>
 */
function mergeByY(array $left, array $right): array
{
    $merged = [];
    $i = 0;
    $j = 0;
    while ($i < count($left) && $j < count($right)) {
        $merged[] = $left[$i]->y <= $right[$j]->y ? $left[$i++] : $right[$j++];
    }
    return [...$merged, ...array_slice($left, $i), ...array_slice($right, $j)];
}

/** @param list<Point> $strip */
function scanStrip(array $strip, Pair $best): Pair
{
    foreach ($strip as $i => $a) {
        // Ta pętla zmierzy najwyżej siedem odległości.
        for ($j = $i + 1; $j < count($strip); $j++) {
            $b = $strip[$j];
            if (($b->y - $a->y) ** 2 >= $best->squaredDistance) {
                break;
            }
            $squaredDistance = ($b->x - $a->x) ** 2 + ($b->y - $a->y) ** 2;
            if ($squaredDistance < $best->squaredDistance) {
                $best = new Pair($squaredDistance, $a, $b);
            }
        }
    }
    return $best;
}

/**
 * Dostaje punkty ułożone według x, a zostawia ułożone według y.
 *
 * @param list<Point> $points
 */
function searchHalves(array &$points): Pair
{
    if (count($points) === 1) {
        return new Pair(PHP_INT_MAX, $points[0], $points[0]);
    }
    $middle = intdiv(count($points), 2);
    $middleX = $points[$middle]->x;
    $left = array_slice($points, 0, $middle);
    $right = array_slice($points, $middle);
    $best = searchHalves($left);
    $rightPair = searchHalves($right);
    if ($rightPair->squaredDistance < $best->squaredDistance) {
        $best = $rightPair;
    }

    $points = mergeByY($left, $right);
    $strip = array_filter(
        $points,
        fn(Point $p): bool => ($p->x - $middleX) ** 2 < $best->squaredDistance,
    );
    return scanStrip(array_values($strip), $best);
}

/** @param list<Point> $points */
function findClosestPair(array $points): Pair
{
    usort($points, fn(Point $a, Point $b): int => $a->x <=> $b->x);
    return searchHalves($points);
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $count = (int) $tokens[0];
    $points = [];
    for ($i = 1; $i <= $count; $i++) {
        $points[] = new Point((int) $tokens[2 * $i - 1], (int) $tokens[2 * $i]);
    }
    $pair = findClosestPair($points);
    echo $pair->squaredDistance, PHP_EOL;
    echo "{$pair->first->x} {$pair->first->y}", PHP_EOL;
    echo "{$pair->second->x} {$pair->second->y}", PHP_EOL;
}

main();
