<?php
// Obcinanie uszu: dzieli wielokąt prosty na trójkąty.
// Wejście: n, a potem n kolejnych wierzchołków x y.
// Wyjście: n - 2 trójek numerów wierzchołków albo BRAK, gdy zabraknie uszu.
declare(strict_types=1);

final class Point
{
    public function __construct(public int $x, public int $y) {}
}

// Zwraca pustą tablicę, gdy zabraknie uszu.
function clipEars(array $polygon): array
{
    $indexes = array_keys($polygon);
    $remaining = isClockwise($polygon) ? array_reverse($indexes) : $indexes;
    // Flaga $ears[$i] dotyczy wierzchołka $remaining[$i].
    $ears = array_map(fn(int $i) => isEar($polygon, $remaining, $i), $indexes);
    $triangles = [];
    while (count($remaining) >= 3) {
        $i = array_search(true, $ears, true);
        if ($i === false) {
            return [];
        }
        $triangles[] = getTriangle($remaining, $i);
        array_splice($remaining, $i, 1);
        array_splice($ears, $i, 1);
        // Wynik testu mógł się zmienić tylko u sąsiadów obciętego ucha.
        $count = count($remaining);
        foreach ([($i + $count - 1) % $count, $i % $count] as $neighbor) {
            $ears[$neighbor] = isEar($polygon, $remaining, $neighbor);
        }
    }
    return $triangles;
}

function isEar(array $polygon, array $remaining, int $i): bool
{
    $triangle = getTriangle($remaining, $i);
    [$a, $b, $c] = array_map(fn(int $v) => $polygon[$v], $triangle);
    if (computeCross($a, $b, $c) <= 0) {
        return false;
    }
    foreach (array_diff($remaining, $triangle) as $v) {
        if (isInTriangle($a, $b, $c, $polygon[$v])) {
            return false;
        }
    }
    return true;
}

function getTriangle(array $remaining, int $i): array
{
    $count = count($remaining);
    $previous = $remaining[($i + $count - 1) % $count];
    return [$previous, $remaining[$i], $remaining[($i + 1) % $count]];
}

function isInTriangle(Point $a, Point $b, Point $c, Point $p): bool
{
    // Brzeg też się liczy: cięcie nie może przejść przez wierzchołek.
    return computeCross($a, $b, $p) >= 0 &&
        computeCross($b, $c, $p) >= 0 &&
        computeCross($c, $a, $p) >= 0;
}

function isClockwise(array $polygon): bool
{
    $doubledArea = 0;
    $origin = $polygon[0];
    for ($i = 2; $i < count($polygon); $i++) {
        $doubledArea += computeCross($origin, $polygon[$i - 1], $polygon[$i]);
    }
    return $doubledArea < 0;
}

function computeCross(Point $a, Point $b, Point $p): int
{
    $dx = $b->x - $a->x;
    $dy = $b->y - $a->y;
    return $dx * ($p->y - $a->y) - $dy * ($p->x - $a->x);
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $numbers = array_map('intval', $tokens);
    $pairs = array_chunk(array_slice($numbers, 1, 2 * $numbers[0]), 2);
    $polygon = array_map(fn(array $pair) => new Point(...$pair), $pairs);
    $triangles = clipEars($polygon);
    if ($triangles === []) {
        echo 'BRAK', PHP_EOL;
    }
    foreach ($triangles as $triangle) {
        echo implode(' ', $triangle), PHP_EOL;
    }
}

main();
