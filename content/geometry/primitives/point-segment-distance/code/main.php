<?php
// Odległość punktu od odcinka i od prostej.
// Wejście: q, a potem q trójek punktów A, B, P (całkowite pary x y).
// Wyjście: odległość P od odcinka AB i od prostej AB (BRAK, gdy A = B).
declare(strict_types=1);

final readonly class Point
{
    public function __construct(public int $x, public int $y) {}
}

function computeCrossProduct(Point $a, Point $b, Point $p): int
{
    return ($b->x - $a->x) * ($p->y - $a->y) -
        ($b->y - $a->y) * ($p->x - $a->x);
}

function computeDotProduct(Point $a, Point $b, Point $p): int
{
    return ($b->x - $a->x) * ($p->x - $a->x) +
        ($b->y - $a->y) * ($p->y - $a->y);
}

function getDistance(Point $a, Point $b): float
{
    return hypot($b->x - $a->x, $b->y - $a->y);
}

// Dzieli pole równoległoboku przez podstawę. Wymaga różnych $a i $b.
function getLineDistance(Point $a, Point $b, Point $p): float
{
    return abs(computeCrossProduct($a, $b, $p)) / getDistance($a, $b);
}

function getSegmentDistance(Point $a, Point $b, Point $p): float
{
    $dotProduct = computeDotProduct($a, $b, $p);
    $squaredLength = computeDotProduct($a, $b, $b);
    // Rzut wypada w $a lub przed nim. Tu trafia też odcinek o długości zero.
    if ($dotProduct <= 0) {
        return getDistance($p, $a);
    }
    if ($dotProduct >= $squaredLength) {
        return getDistance($p, $b);
    }
    return getLineDistance($a, $b, $p);
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $coordinates = array_map('intval', array_slice($tokens, 1));
    foreach (array_chunk($coordinates, 6) as [$ax, $ay, $bx, $by, $px, $py]) {
        $a = new Point($ax, $ay);
        $b = new Point($bx, $by);
        $p = new Point($px, $py);
        printf('%.4F ', getSegmentDistance($a, $b, $p));
        if ($ax === $bx && $ay === $by) {
            echo "BRAK\n";
        } else {
            printf("%.4F\n", getLineDistance($a, $b, $p));
        }
    }
}

main();
