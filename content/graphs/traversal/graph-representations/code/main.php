<?php
// Reprezentacje grafu: zamienia listę krawędzi na macierz i listy sąsiedztwa.
// Wejście: n, m, rodzaj (0: nieskierowany, 1: skierowany) i m krawędzi u v.
// Wyjście: n wierszy macierzy, a pod nimi n list w postaci „u: sąsiedzi”.
declare(strict_types=1);

/**
 * Komórka [$u][$v] to liczba krawędzi z $u do $v.
 *
 * @param list<array{int, int}> $edges
 * @return list<list<int>>
 */
function buildAdjacencyMatrix(int $n, array $edges, bool $isDirected): array
{
    $matrix = array_fill(0, $n, array_fill(0, $n, 0));
    foreach ($edges as [$u, $v]) {
        $matrix[$u][$v]++;
        if (!$isDirected) {
            $matrix[$v][$u]++;
        }
    }
    return $matrix;
}

/**
 * Pętla nieskierowana trafia na listę dwa razy: długość listy to stopień.
 *
 * @param list<array{int, int}> $edges
 * @return list<list<int>>
 */
function buildAdjacencyLists(int $n, array $edges, bool $isDirected): array
{
    $lists = array_fill(0, $n, []);
    foreach ($edges as [$u, $v]) {
        $lists[$u][] = $v;
        if (!$isDirected) {
            $lists[$v][] = $u;
        }
    }
    return $lists;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $numbers = array_map('intval', $tokens);
    [$n, $m, $directedFlag] = $numbers;
    $isDirected = $directedFlag === 1;
    $edges = array_chunk(array_slice($numbers, 3, 2 * $m), 2);

    foreach (buildAdjacencyMatrix($n, $edges, $isDirected) as $row) {
        echo implode(' ', $row), PHP_EOL;
    }
    foreach (buildAdjacencyLists($n, $edges, $isDirected) as $u => $neighbors) {
        echo implode(' ', ["$u:", ...$neighbors]), PHP_EOL;
    }
}

main();
