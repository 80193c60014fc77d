<?php
// Punkt w wielokącie: liczy przecięcia brzegu z półprostą biegnącą w prawo.
// Wejście: n i q, n kolejnych wierzchołków x y, a potem q punktów x y.
// Wyjście: dla każdego punktu TAK (wnętrze), BRZEG albo NIE.
declare(strict_types=1);

final class Point
{
    public function __construct(public int $x, public int $y) {}
}

enum Location: string
{
    case Inside = 'TAK';
    case Boundary = 'BRZEG';
    case Outside = 'NIE';
}

/** @param list<Point> $polygon */
function locateInPolygon(array $polygon, Point $p): Location
{
    $crossingCount = 0;
    foreach ($polygon as $i => $u) {
        $v = $polygon[$i + 1] ?? $polygon[0];
        $cross = computeCross($u, $v, $p);
        if ($cross === 0 && isBetween($u, $v, $p)) {
            return Location::Boundary;
        }
        // Wierzchołek na wysokości $p traktujemy jak leżący pod półprostą.
        $isUpward = $u->y <= $p->y && $p->y < $v->y;
        $isDownward = $v->y <= $p->y && $p->y < $u->y;
        if (($isUpward && $cross > 0) || ($isDownward && $cross < 0)) {
            $crossingCount++;
        }
    }
    return $crossingCount % 2 === 1 ? Location::Inside : Location::Outside;
}

function computeCross(Point $u, Point $v, Point $p): int
{
    $dx = $v->x - $u->x;
    $dy = $v->y - $u->y;
    return $dx * ($p->y - $u->y) - $dy * ($p->x - $u->x);
}

function isBetween(Point $u, Point $v, Point $p): bool
{
    // Punkt prostej leży poza odcinkiem, gdy ma oba końce po jednej stronie.
    $xProduct = ($u->x - $p->x) * ($v->x - $p->x);
    $yProduct = ($u->y - $p->y) * ($v->y - $p->y);
    return $xProduct + $yProduct <= 0;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $pairs = array_chunk(array_map('intval', $tokens), 2);
    [$n, $q] = array_shift($pairs);
    $points = array_map(fn(array $pair) => new Point(...$pair), $pairs);
    $polygon = array_slice($points, 0, $n);
    foreach (array_slice($points, $n, $q) as $p) {
        echo locateInPolygon($polygon, $p)->value, PHP_EOL;
    }
}

main();
