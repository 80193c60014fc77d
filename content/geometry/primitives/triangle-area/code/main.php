<?php
// Pole trójkąta: z boków wzorem Herona, z wierzchołków wyznacznikiem.
// Wejście: n i m, potem n trójek boków oraz m trójek punktów (pary x y).
// Wyjście: dla każdej trójki pole albo BRAK, gdy nie tworzy ona trójkąta.
declare(strict_types=1);

final readonly class Point
{
    public function __construct(public int $x, public int $y) {}
}

function isTriangle(int $a, int $b, int $c): bool
{
    // Z tych trzech nierówności wynika też, że boki są dodatnie.
    return $a + $b > $c && $a + $c > $b && $b + $c > $a;
}

// Wzór Herona. Boki muszą spełniać warunek trójkąta.
function computeAreaFromSides(int $a, int $b, int $c): float
{
    $p = ($a + $b + $c) / 2.0;
    return sqrt($p * ($p - $a) * ($p - $b) * ($p - $c));
}

// Dla punktów współliniowych zwraca dokładnie zero.
function computeAreaFromVertices(Point $a, Point $b, Point $c): float
{
    $crossProduct =
        ($b->x - $a->x) * ($c->y - $a->y) - ($b->y - $a->y) * ($c->x - $a->x);
    return abs($crossProduct) / 2;
}

function printArea(float $area): void
{
    echo $area > 0 ? sprintf('%.4F', $area) : 'BRAK', PHP_EOL;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $numbers = array_map('intval', $tokens);
    [$sideQueryCount, $vertexQueryCount] = array_splice($numbers, 0, 2);
    $sides = array_splice($numbers, 0, 3 * $sideQueryCount);
    $coordinates = array_splice($numbers, 0, 6 * $vertexQueryCount);
    foreach (array_chunk($sides, 3) as [$a, $b, $c]) {
        $area = isTriangle($a, $b, $c) ? computeAreaFromSides($a, $b, $c) : 0;
        printArea($area);
    }
    foreach (array_chunk($coordinates, 6) as [$ax, $ay, $bx, $by, $cx, $cy]) {
        $area = computeAreaFromVertices(
            new Point($ax, $ay),
            new Point($bx, $by),
            new Point($cx, $cy),
        );
        printArea($area);
    }
}

main();
