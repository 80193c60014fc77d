<?php
// Algorytm Jarvisa: buduje otoczkę wypukłą bok po boku.
// Wejście: n (co najmniej 1), a potem n punktów x y.
// Wyjście: liczba wierzchołków, a pod nią wierzchołki w kolejności owijania.
declare(strict_types=1);

final readonly class Point
{
    public function __construct(public int $x, public int $y) {}
}

function computeSquaredDistance(Point $p, Point $q): int
{
    return ($q->x - $p->x) ** 2 + ($q->y - $p->y) ** 2;
}

/** Czy z punktu $p widać $r na prawo od $q albo dokładnie za $q? */
function isBetterCandidate(Point $p, Point $q, Point $r): bool
{
    $turn =
        ($q->x - $p->x) * ($r->y - $p->y) - ($q->y - $p->y) * ($r->x - $p->x);
    if ($turn !== 0) {
        return $turn < 0;
    }
    return computeSquaredDistance($p, $r) > computeSquaredDistance($p, $q);
}

/** @param list<Point> $points */
function findNextVertex(array $points, Point $current): Point
{
    // Tego kandydata pokona pierwszy punkt różny od $current.
    $candidate = $current;
    foreach ($points as $point) {
        if (isBetterCandidate($current, $candidate, $point)) {
            $candidate = $point;
        }
    }
    return $candidate;
}

/**
 * @param list<Point> $points
 * @return list<Point>
 */
function jarvisMarch(array $points): array
{
    // Remis rozstrzyga x, bo do punktu ze środka boku nigdy byśmy nie wrócili.
    $start = $points[0];
    foreach ($points as $point) {
        if ([$point->y, $point->x] < [$start->y, $start->x]) {
            $start = $point;
        }
    }

    $hull = [];
    $current = $start;
    do {
        $hull[] = $current;
        $current = findNextVertex($points, $current);
    } while ($current->x !== $start->x || $current->y !== $start->y);
    return $hull;
}

function main(): void
{
    $separators = " \t\r\n";
    $count = (int) strtok(stream_get_contents(STDIN), $separators);
    $points = [];
    for ($i = 0; $i < $count; $i++) {
        $x = (int) strtok($separators);
        $y = (int) strtok($separators);
        $points[] = new Point($x, $y);
    }
    $hull = jarvisMarch($points);
    echo count($hull), PHP_EOL;
    foreach ($hull as $vertex) {
        echo "$vertex->x $vertex->y", PHP_EOL;
    }
}

main();
