<?php
// Triangulacja Delaunaya: algorytm Bowyera-Watsona na liczbach całkowitych.
// Wejście: n, a potem n punktów x y o współrzędnych od -10000 do 10000.
// Wyjście: liczba trójkątów, a potem numery wierzchołków każdego z nich.
declare(strict_types=1);

// Trójkąt to trzy numery punktów, przeciwnie do ruchu wskazówek zegara.
// Wierzchołek w nieskończoności stoi zawsze na końcu.
const INFINITE_VERTEX = -1;

final readonly class Point
{
    public function __construct(public int $x, public int $y) {}
}

function computeCross(Point $a, Point $b, Point $c): int
{
    return ($b->x - $a->x) * ($c->y - $a->y) -
        ($b->y - $a->y) * ($c->x - $a->x);
}

function getSquaredDistance(Point $a, Point $b): int
{
    return ($a->x - $b->x) ** 2 + ($a->y - $b->y) ** 2;
}

function hasConflict(array $points, array $triangle, Point $p): bool
{
    $a = $points[$triangle[0]];
    $b = $points[$triangle[1]];
    $pa = getSquaredDistance($p, $a);
    $pb = getSquaredDistance($p, $b);
    $side = computeCross($p, $a, $b);
    if ($triangle[2] === INFINITE_VERTEX) {
        // Punkt leży za krawędzią otoczki albo na niej, między końcami.
        return $side === 0 ? $pa + $pb < getSquaredDistance($a, $b) : $side > 0;
    }
    $c = $points[$triangle[2]];
    $determinant =
        $pa * computeCross($p, $b, $c) +
        $pb * computeCross($p, $c, $a) +
        getSquaredDistance($p, $c) * $side;
    return $determinant > 0;
}

function insertPoint(array $points, array $triangles, int $index): array
{
    $result = [];
    $edges = [];
    foreach ($triangles as $triangle) {
        if (hasConflict($points, $triangle, $points[$index])) {
            [$a, $b, $c] = $triangle;
            $edges["$a $b"] = [$a, $b];
            $edges["$b $c"] = [$b, $c];
            $edges["$c $a"] = [$c, $a];
        } else {
            $result[] = $triangle;
        }
    }
    foreach ($edges as [$u, $v]) {
        // Krawędź brzegu wnęki występuje tylko w jednym kierunku.
        if (!isset($edges["$v $u"])) {
            $result[] =
                $u === INFINITE_VERTEX ? [$v, $index, $u] : [$index, $u, $v];
        }
    }
    return $result;
}

/**
 * @param list<Point> $points
 * @return list<array{int, int, int}>
 */
function triangulateDelaunay(array $points): array
{
    $n = count($points);
    // Na start potrzeba trzech punktów, które nie leżą na jednej prostej.
    $second = 1;
    while ($second < $n && $points[$second] == $points[0]) {
        $second++;
    }
    $third = $second + 1;
    while (
        $third < $n &&
        computeCross($points[0], $points[$second], $points[$third]) === 0
    ) {
        $third++;
    }
    if ($third >= $n) {
        return [];
    }

    $triangles = [[0, $second, INFINITE_VERTEX], [$second, 0, INFINITE_VERTEX]];
    // Ponowne wstawienie punktu niczego nie zmienia.
    foreach ([$third, ...array_keys($points)] as $index) {
        $triangles = insertPoint($points, $triangles, $index);
    }
    $isFinite = fn(array $triangle): bool => $triangle[2] !== INFINITE_VERTEX;
    return array_values(array_filter($triangles, $isFinite));
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $points = [];
    foreach (array_chunk(array_slice($tokens, 1), 2) as [$x, $y]) {
        $points[] = new Point((int) $x, (int) $y);
    }
    $rows = [];
    foreach (triangulateDelaunay($points) as $vertices) {
        sort($vertices);
        $rows[] = $vertices;
    }
    sort($rows);
    echo count($rows), PHP_EOL;
    foreach ($rows as $row) {
        echo implode(' ', $row), PHP_EOL;
    }
}

main();
