<?php
// Przynależność punktu do odcinka: dokładny test na liczbach całkowitych.
// Wejście: q, a potem q trójek punktów A, B, P (pary x y).
// Wyjście: dla każdej trójki TAK, jeśli P należy do odcinka AB, albo NIE.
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

// Granice $a i $b mogą być podane w dowolnej kolejności.
function isBetween(int $a, int $b, int $value): bool
{
    return min($a, $b) <= $value && $value <= max($a, $b);
}

function isOnSegment(Point $a, Point $b, Point $p): bool
{
    if (computeCrossProduct($a, $b, $p) !== 0) {
        return false;
    }
    // Badamy obie współrzędne, bo odcinek może być pionowy albo poziomy.
    return isBetween($a->x, $b->x, $p->x) && isBetween($a->y, $b->y, $p->y);
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $coordinates = array_map('intval', array_slice($tokens, 1));
    foreach (array_chunk($coordinates, 6) as [$ax, $ay, $bx, $by, $px, $py]) {
        $a = new Point($ax, $ay);
        $b = new Point($bx, $by);
        $p = new Point($px, $py);
        echo isOnSegment($a, $b, $p) ? 'TAK' : 'NIE', PHP_EOL;
    }
}

main();
