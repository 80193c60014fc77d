<?php
// Położenie punktu względem prostej: bada znak iloczynu wektorowego.
// Wejście: różne punkty A i B, liczba n, a potem n punktów (pary x y).
// Wyjście: dla każdego punktu LEWO, PRAWO albo NA PROSTEJ.
declare(strict_types=1);

final readonly class Point
{
    public function __construct(public int $x, public int $y) {}
}

enum Orientation: string
{
    case Left = 'LEWO';
    case Right = 'PRAWO';
    case Collinear = 'NA PROSTEJ';
}

// Dla współrzędnych od -10^9 do 10^9 wynik mieści się w 64 bitach.
function computeCrossProduct(Point $a, Point $b, Point $p): int
{
    return ($b->x - $a->x) * ($p->y - $a->y) -
        ($b->y - $a->y) * ($p->x - $a->x);
}

// Podaje stronę, po której leży $p, gdy patrzymy z $a na $b.
function getOrientation(Point $a, Point $b, Point $p): Orientation
{
    $crossProduct = computeCrossProduct($a, $b, $p);
    return match (true) {
        $crossProduct > 0 => Orientation::Left,
        $crossProduct < 0 => Orientation::Right,
        default => Orientation::Collinear,
    };
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $numbers = array_map('intval', $tokens);
    $a = new Point($numbers[0], $numbers[1]);
    $b = new Point($numbers[2], $numbers[3]);
    $pointCount = $numbers[4];
    $coordinates = array_slice($numbers, 5, 2 * $pointCount);
    foreach (array_chunk($coordinates, 2) as [$x, $y]) {
        echo getOrientation($a, $b, new Point($x, $y))->value, PHP_EOL;
    }
}

main();
