<?php
// Algorytm Johnsona: odległości między wszystkimi parami przy dowolnych wagach.
// Wejście: n i m, a potem m krawędzi skierowanych u v w.
// Wyjście: macierz odległości (INF to brak ścieżki) albo UJEMNY CYKL.
declare(strict_types=1);

const INFINITY = PHP_INT_MAX;

/**
 * @param list<array<int, int>> $graph tablice sąsiad => waga
 * @return ?list<list<int>> null, gdy graf ma ujemny cykl
 */
function johnson(array $graph): ?array
{
    $h = findPotentials($graph);
    if ($h === null) {
        return null;
    }
    $reweighted = $graph;
    foreach ($graph as $u => $edges) {
        foreach ($edges as $v => $weight) {
            $reweighted[$u][$v] = $weight + $h[$u] - $h[$v];
        }
    }
    $matrix = [];
    foreach (array_keys($graph) as $u) {
        // Każda ścieżka z $u do $v zmieniła długość o $h[$u] - $h[$v].
        foreach (dijkstra($reweighted, $u) as $v => $d) {
            $matrix[$u][$v] = $d < INFINITY ? $d - $h[$u] + $h[$v] : INFINITY;
        }
    }
    return $matrix;
}

/**
 * Algorytm Bellmana-Forda. Początkowe zera zastępują dodatkowe źródło.
 *
 * @param list<array<int, int>> $graph
 * @return ?list<int>
 */
function findPotentials(array $graph): ?array
{
    $h = array_fill(0, count($graph), 0);
    for ($pass = 1; $pass <= count($graph); $pass++) {
        $hasChanged = false;
        foreach ($graph as $u => $edges) {
            foreach ($edges as $v => $weight) {
                if ($h[$u] + $weight < $h[$v]) {
                    $h[$v] = $h[$u] + $weight;
                    $hasChanged = true;
                }
            }
        }
        if (!$hasChanged) {
            return $h;
        }
    }
    return null;
}

/**
 * @param list<array<int, int>> $graph
 * @return list<int>
 */
function dijkstra(array $graph, int $source): array
{
    $distances = array_fill(0, count($graph), INFINITY);
    $queue = new SplMinHeap();
    $distances[$source] = 0;
    $queue->insert([0, $source]);
    while (!$queue->isEmpty()) {
        [$distance, $u] = $queue->extract();
        if ($distance > $distances[$u]) {
            continue;
        }
        foreach ($graph[$u] as $v => $weight) {
            if ($distance + $weight < $distances[$v]) {
                $distances[$v] = $distance + $weight;
                $queue->insert([$distances[$v], $v]);
            }
        }
    }
    return $distances;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $numbers = array_map('intval', $tokens);
    [$n, $m] = $numbers;
    $graph = array_fill(0, $n, []);
    for ($i = 0; $i < $m; $i++) {
        [$u, $v, $weight] = array_slice($numbers, 2 + 3 * $i, 3);
        // Z krawędzi wielokrotnych wystarczy zapamiętać najkrótszą.
        $graph[$u][$v] = min($weight, $graph[$u][$v] ?? INFINITY);
    }

    $matrix = johnson($graph);

    if ($matrix === null) {
        echo 'UJEMNY CYKL', PHP_EOL;
        return;
    }
    foreach ($matrix as $row) {
        $labels = array_map(fn(int $d) => $d < INFINITY ? $d : 'INF', $row);
        echo implode(' ', $labels), PHP_EOL;
    }
}

main();
