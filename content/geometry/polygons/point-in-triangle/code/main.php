<?php
// Punkt w trójkącie: porównuje znaki trzech iloczynów wektorowych.
// Wejście: q, trzy wierzchołki x y, a potem q badanych punktów x y.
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

function locateInTriangle(Point $a, Point $b, Point $c, Point $p): Location
{
    // Bez tego testu współliniowe wierzchołki miałyby za brzeg całą prostą.
    if (!isInBoundingBox([$a, $b, $c], $p)) {
        return Location::Outside;
    }
    $products = [
        computeCross($a, $b, $p),
        computeCross($b, $c, $p),
        computeCross($c, $a, $p),
    ];
    // Przeciwne znaki wykluczają punkt przy obu kierunkach obiegu.
    if (max($products) > 0 && min($products) < 0) {
        return Location::Outside;
    }
    return in_array(0, $products, true) ? Location::Boundary : Location::Inside;
}

// Wynik jest dodatni, gdy $p leży na lewo od wektora z $a do $b.
function computeCross(Point $a, Point $b, Point $p): int
{
    $dx = $b->x - $a->x;
    $dy = $b->y - $a->y;
    return $dx * ($p->y - $a->y) - $dy * ($p->x - $a->x);
}

function isInBoundingBox(array $vertices, Point $p): bool
{
    $xs = array_column($vertices, 'x');
    $ys = array_column($vertices, 'y');
    $isXInRange = min($xs) <= $p->x && $p->x <= max($xs);
    $isYInRange = min($ys) <= $p->y && $p->y <= max($ys);
    return $isXInRange && $isYInRange;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $numbers = array_map('intval', $tokens);
    $q = array_shift($numbers);
    $pairs = array_chunk($numbers, 2);
    $points = array_map(fn(array $pair) => new Point(...$pair), $pairs);
    [$a, $b, $c] = $points;
    foreach (array_slice($points, 3, $q) as $p) {
        echo locateInTriangle($a, $b, $c, $p)->value, PHP_EOL;
    }
}

main();
