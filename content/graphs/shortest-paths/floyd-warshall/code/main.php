<?php
// Algorytm Floyda-Warshalla: najkrótsze ścieżki między wszystkimi parami.
// Wejście: n i m, a potem m krawędzi skierowanych u v w.
// Wyjście: UJEMNY CYKL albo macierz odległości i ścieżka z 0 do n - 1.
declare(strict_types=1);

const INFINITY = PHP_INT_MAX;

/**
 * Zwraca null, gdy graf ma ujemny cykl.
 *
 * @param list<list<int>> $weights
 * @return ?array{list<list<int>>, list<list<int>>} odległości i następniki
 */
function floydWarshall(array $weights): ?array
{
    $n = count($weights);
    $distances = $weights;
    // Na ścieżce o jednej krawędzi następnikiem jest sam cel.
    $successors = array_fill(0, $n, range(0, $n - 1));
    for ($k = 0; $k < $n; $k++) {
        // Znamy już najlepsze ścieżki przez wierzchołki mniejsze niż $k.
        if ($distances[$k][$k] < 0) {
            return null;
        }
        for ($i = 0; $i < $n; $i++) {
            $toK = $distances[$i][$k];
            if ($toK === INFINITY) {
                continue;
            }
            foreach ($distances[$k] as $j => $fromK) {
                if ($fromK !== INFINITY && $toK + $fromK < $distances[$i][$j]) {
                    $distances[$i][$j] = $toK + $fromK;
                    $successors[$i][$j] = $successors[$i][$k];
                }
            }
        }
    }
    return [$distances, $successors];
}

/**
 * Cel musi być osiągalny ze źródła.
 *
 * @param list<list<int>> $successors
 * @return list<int>
 */
function restorePath(array $successors, int $source, int $target): array
{
    $path = [];
    for ($v = $source; $v !== $target; $v = $successors[$v][$target]) {
        $path[] = $v;
    }
    return [...$path, $target];
}

/** @return list<list<int>> */
function readWeights(): array
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $numbers = array_map('intval', $tokens);
    [$n, $m] = $numbers;
    $weights = array_fill(0, $n, array_fill(0, $n, INFINITY));
    for ($v = 0; $v < $n; $v++) {
        $weights[$v][$v] = 0;
    }
    for ($i = 0; $i < $m; $i++) {
        [$u, $v, $weight] = array_slice($numbers, 2 + 3 * $i, 3);
        $weights[$u][$v] = min($weights[$u][$v], $weight);
    }
    return $weights;
}

function main(): void
{
    $paths = floydWarshall(readWeights());

    if ($paths === null) {
        echo 'UJEMNY CYKL', PHP_EOL;
        return;
    }
    [$distances, $successors] = $paths;
    foreach ($distances as $row) {
        $labels = array_map(fn(int $d) => $d < INFINITY ? $d : 'INF', $row);
        echo implode(' ', $labels), PHP_EOL;
    }
    $target = count($distances) - 1;
    if ($distances[0][$target] === INFINITY) {
        echo 'BRAK', PHP_EOL;
    } else {
        echo implode(' ', restorePath($successors, 0, $target)), PHP_EOL;
    }
}

main();
