<?php
// Para najdalszych punktów: obraca suwmiarkę wokół otoczki wypukłej.
// Wejście: n (co najmniej 2), a potem n punktów x y.
// Wyjście: kwadrat największej odległości, a pod nim oba punkty.
declare(strict_types=1);

final readonly class Point
{
    public function __construct(public int $x, public int $y) {}
}

/** Podwojone pole trójkąta, dodatnie przy skręcie w lewo. */
function computeTurn(Point $a, Point $b, Point $c): int
{
    return ($b->x - $a->x) * ($c->y - $a->y) -
        ($b->y - $a->y) * ($c->x - $a->x);
}

/**
 * Brzeg otoczki bez ostatniego punktu, który zaczyna drugi brzeg.
 *
 * @param list<Point> $points
 * @return list<Point>
 */
function buildChain(array $points): array
{
    $chain = [];
    $size = 0;
    foreach ($points as $point) {
        while (
            $size >= 2 &&
            computeTurn($chain[$size - 2], $chain[$size - 1], $point) <= 0
        ) {
            $size--;
        }
        $chain[$size++] = $point;
    }
    return array_slice($chain, 0, $size - 1);
}

/**
 * @param list<Point> $points
 * @return list<Point>
 */
function buildHull(array $points): array
{
    usort(
        $points,
        fn(Point $a, Point $b): int => [$a->x, $a->y] <=> [$b->x, $b->y],
    );
    return [...buildChain($points), ...buildChain(array_reverse($points))];
}

/**
 * @param list<Point> $points
 * @return array{int, Point, Point} kwadrat odległości i oba punkty
 */
function findFarthestPair(array $points): array
{
    $hull = buildHull($points);
    $h = count($hull);
    [$maximum, $first, $second] = [0, $hull[0], $hull[0]];
    $j = 1;
    foreach ($hull as $i => $a) {
        $b = $hull[($i + 1) % $h];
        // Wierzchołek najdalszy od boku przesuwa się tylko do przodu.
        while (
            computeTurn($a, $b, $hull[($j + 1) % $h]) >
            computeTurn($a, $b, $hull[$j])
        ) {
            $j = ($j + 1) % $h;
        }
        $c = $hull[$j];
        $squaredDistance = ($c->x - $a->x) ** 2 + ($c->y - $a->y) ** 2;
        if ($squaredDistance > $maximum) {
            [$maximum, $first, $second] = [$squaredDistance, $a, $c];
        }
    }
    return [$maximum, $first, $second];
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $count = (int) $tokens[0];
    $points = [];
    for ($i = 1; $i <= $count; $i++) {
        $points[] = new Point((int) $tokens[2 * $i - 1], (int) $tokens[2 * $i]);
    }
    [$squaredDistance, $first, $second] = findFarthestPair($points);
    echo $squaredDistance, PHP_EOL;
    echo "$first->x $first->y", PHP_EOL;
    echo "$second->x $second->y", PHP_EOL;
}

main();
