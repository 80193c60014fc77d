<?php
// Algorytm Dijkstry: najkrótsze ścieżki ze źródła s przy nieujemnych wagach.
// Wejście: n, m i s, a potem m krawędzi skierowanych u v w.
// Wyjście: odległości od s (lub INF), a pod nimi ścieżka do n - 1 (lub BRAK).
declare(strict_types=1);

const INFINITY = PHP_INT_MAX;

/**
 * @param list<array<int, int>> $graph tablice sąsiad => waga
 * @return array{list<int>, list<?int>} odległości i poprzedniki
 */
function dijkstra(array $graph, int $source): array
{
    $distances = array_fill(0, count($graph), INFINITY);
    $previous = array_fill(0, count($graph), null);
    $queue = new SplMinHeap();
    $distances[$source] = 0;
    $queue->insert([0, $source]);
    while (!$queue->isEmpty()) {
        [$distance, $u] = $queue->extract();
        // Nieaktualny wpis: do $u znaleźliśmy już krótszą ścieżkę.
        if ($distance > $distances[$u]) {
            continue;
        }
        foreach ($graph[$u] as $v => $weight) {
            $candidate = $distance + $weight;
            if ($candidate < $distances[$v]) {
                $distances[$v] = $candidate;
                $previous[$v] = $u;
                $queue->insert([$candidate, $v]);
            }
        }
    }
    return [$distances, $previous];
}

/**
 * Cel musi być osiągalny ze źródła.
 *
 * @param list<?int> $previous
 * @return list<int>
 */
function restorePath(array $previous, int $target): array
{
    $path = [];
    for ($v = $target; $v !== null; $v = $previous[$v]) {
        $path[] = $v;
    }
    return array_reverse($path);
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $numbers = array_map('intval', $tokens);
    [$n, $m, $source] = $numbers;
    $graph = array_fill(0, $n, []);
    for ($i = 1; $i <= $m; $i++) {
        [$u, $v, $weight] = array_slice($numbers, 3 * $i, 3);
        // Z krawędzi wielokrotnych wystarczy zapamiętać najkrótszą.
        $graph[$u][$v] = min($weight, $graph[$u][$v] ?? INFINITY);
    }

    [$distances, $previous] = dijkstra($graph, $source);

    $labels = array_map(fn(int $d) => $d < INFINITY ? $d : 'INF', $distances);
    echo implode(' ', $labels), PHP_EOL;
    if ($distances[$n - 1] === INFINITY) {
        echo 'BRAK', PHP_EOL;
    } else {
        echo implode(' ', restorePath($previous, $n - 1)), PHP_EOL;
    }
}

main();
