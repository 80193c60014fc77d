<?php
// Sprawdzanie dwudzielności: koloruje graf dwoma kolorami, idąc wszerz.
// Wejście: n i m, a potem m krawędzi nieskierowanych u v.
// Wyjście: TAK i kolory wierzchołków albo NIE i cykl nieparzysty.
declare(strict_types=1);

/**
 * @param array<int, int> $parents
 * @return list<int>
 */
function restoreCycle(array $parents, int $u, int $v): array
{
    // Oba końce są tak samo daleko od startu, więc cofamy się równym krokiem.
    $left = [];
    $right = [];
    while ($u !== $v) {
        $left[] = $u;
        $right[] = $v;
        $u = $parents[$u];
        $v = $parents[$v];
    }
    return [...$left, $u, ...array_reverse($right)];
}

/**
 * Zwraca kolory i cykl nieparzysty. Jedna z tych tablic jest pusta.
 *
 * @param list<list<int>> $graph
 * @return array{list<int>, list<int>}
 */
function checkBipartite(array $graph): array
{
    $colors = array_fill(0, count($graph), null);
    $parents = [];
    $queue = new SplQueue();
    foreach (array_keys($graph) as $source) {
        if ($colors[$source] !== null) {
            continue;
        }
        // Pierwszy kolor w składowej jest dowolny, pozostałe są wymuszone.
        $colors[$source] = 0;
        $queue->enqueue($source);
        while (!$queue->isEmpty()) {
            $u = $queue->dequeue();
            foreach ($graph[$u] as $v) {
                if ($colors[$v] === $colors[$u]) {
                    return [[], restoreCycle($parents, $u, $v)];
                }
                if ($colors[$v] === null) {
                    $colors[$v] = 1 - $colors[$u];
                    $parents[$v] = $u;
                    $queue->enqueue($v);
                }
            }
        }
    }
    return [$colors, []];
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $numbers = array_map('intval', $tokens);
    [$n, $m] = $numbers;
    $graph = array_fill(0, $n, []);
    for ($i = 1; $i <= $m; $i++) {
        $u = $numbers[2 * $i];
        $v = $numbers[2 * $i + 1];
        $graph[$u][] = $v;
        $graph[$v][] = $u;
    }

    [$colors, $oddCycle] = checkBipartite($graph);

    $isBipartite = $oddCycle === [];
    echo $isBipartite ? 'TAK' : 'NIE', PHP_EOL;
    echo implode(' ', $isBipartite ? $colors : $oddCycle), PHP_EOL;
}

main();
