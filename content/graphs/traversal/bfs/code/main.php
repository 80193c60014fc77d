<?php
// Przeszukiwanie wszerz: najkrótsze ścieżki ze źródła s w grafie bez wag.
// Wejście: n, m i s, a potem m krawędzi nieskierowanych u v.
// Wyjście: kolejność, odległości (lub INF) i ścieżka do n - 1 (lub BRAK).
declare(strict_types=1);

/**
 * Zwraca kolejność, odległości (null dla nieosiągalnych) i poprzedniki.
 *
 * @param list<list<int>> $graph
 * @return array{list<int>, list<?int>, list<?int>}
 */
function bfs(array $graph, int $source): array
{
    $order = [];
    $distances = array_fill(0, count($graph), null);
    $previous = array_fill(0, count($graph), null);
    $queue = new SplQueue();
    $distances[$source] = 0;
    $queue->enqueue($source);
    while (!$queue->isEmpty()) {
        $u = $queue->dequeue();
        $order[] = $u;
        foreach ($graph[$u] as $v) {
            if ($distances[$v] === null) {
                // Oznaczamy $v od razu, żeby trafił do kolejki tylko raz.
                $distances[$v] = $distances[$u] + 1;
                $previous[$v] = $u;
                $queue->enqueue($v);
            }
        }
    }
    return [$order, $distances, $previous];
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
    for ($i = 0; $i < $m; $i++) {
        $u = $numbers[3 + 2 * $i];
        $v = $numbers[4 + 2 * $i];
        $graph[$u][] = $v;
        $graph[$v][] = $u;
    }

    [$order, $distances, $previous] = bfs($graph, $source);

    echo implode(' ', $order), PHP_EOL;
    $labels = array_map(fn(?int $d) => $d ?? 'INF', $distances);
    echo implode(' ', $labels), PHP_EOL;
    if ($distances[$n - 1] === null) {
        echo 'BRAK', PHP_EOL;
    } else {
        echo implode(' ', restorePath($previous, $n - 1)), PHP_EOL;
    }
}

main();
