<?php
// Przecinanie się odcinków: znajduje punkt wspólny odcinków AB i CD.
// Wejście: q, a potem q czwórek punktów A, B, C, D (całkowite pary x y).
// Wyjście: dla każdej czwórki TAK i punkt wspólny albo NIE.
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

function haveOppositeSigns(int $first, int $second): bool
{
    return ($first < 0 && $second > 0) || ($first > 0 && $second < 0);
}

function isBetween(int $a, int $b, int $value): bool
{
    return min($a, $b) <= $value && $value <= max($a, $b);
}

function isOnSegment(Point $a, Point $b, Point $p): bool
{
    return computeCrossProduct($a, $b, $p) === 0 &&
        isBetween($a->x, $b->x, $p->x) &&
        isBetween($a->y, $b->y, $p->y);
}

/** @return array{float, float}|null współrzędne punktu wspólnego */
function intersectSegments(Point $a, Point $b, Point $c, Point $d): ?array
{
    $detA = computeCrossProduct($c, $d, $a);
    $detB = computeCrossProduct($c, $d, $b);
    $detC = computeCrossProduct($a, $b, $c);
    $detD = computeCrossProduct($a, $b, $d);
    if (haveOppositeSigns($detA, $detB) && haveOppositeSigns($detC, $detD)) {
        // Wzdłuż AB wyznacznik zmienia się liniowo i zeruje się dla $t.
        $t = $detA / ($detA - $detB);
        return [$a->x + $t * ($b->x - $a->x), $a->y + $t * ($b->y - $a->y)];
    }
    // Odcinki, które się nie krzyżują, mogą się jeszcze stykać lub nakładać.
    foreach ([$a, $b, $c, $d] as $p) {
        if (isOnSegment($a, $b, $p) && isOnSegment($c, $d, $p)) {
            return [(float) $p->x, (float) $p->y];
        }
    }
    return null;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $coordinates = array_map('intval', array_slice($tokens, 1));
    foreach (array_chunk($coordinates, 8) as $query) {
        $endpoints = array_map(
            fn(array $pair): Point => new Point(...$pair),
            array_chunk($query, 2),
        );
        $intersection = intersectSegments(...$endpoints);
        if ($intersection === null) {
            echo "NIE\n";
        } else {
            printf("TAK %.4F %.4F\n", ...$intersection);
        }
    }
}

main();
