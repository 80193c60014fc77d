<?php
// BFS 0-1: odległości od źródła s w grafie o wagach 0 i 1.
// Wejście: n, m i s, a potem m krawędzi skierowanych u v w.
// Wyjście: odległości kolejnych wierzchołków (lub INF) w jednym wierszu.
declare(strict_types=1);

const INFINITY = PHP_INT_MAX;

/**
 * @param list<array<int, int>> $graph tablice sąsiad => waga
 * @return list<int>
 */
function zeroOneBfs(array $graph, int $source): array
{
    $distances = array_fill(0, count($graph), INFINITY);
    $distances[$source] = 0;
    // Odległości w kolejce nie maleją i różnią się najwyżej o 1.
    $queue = new SplDoublyLinkedList();
    $queue->push([0, $source]);
    while (!$queue->isEmpty()) {
        [$distance, $u] = $queue->shift();
        // Ten wpis wyprzedziła już para z mniejszą odległością.
        if ($distance > $distances[$u]) {
            continue;
        }
        foreach ($graph[$u] as $v => $weight) {
            $candidate = $distance + $weight;
            if ($candidate < $distances[$v]) {
                $distances[$v] = $candidate;
                if ($weight === 0) {
                    $queue->unshift([$candidate, $v]);
                } else {
                    $queue->push([$candidate, $v]);
                }
            }
        }
    }
    return $distances;
}

const WHITESPACE = " \t\r\n";

function main(): void
{
    $n = (int) strtok(stream_get_contents(STDIN), WHITESPACE);
    $m = (int) strtok(WHITESPACE);
    $source = (int) strtok(WHITESPACE);
    $graph = array_fill(0, $n, []);
    for ($i = 0; $i < $m; $i++) {
        $u = (int) strtok(WHITESPACE);
        $v = (int) strtok(WHITESPACE);
        $weight = (int) strtok(WHITESPACE);
        // Z krawędzi wielokrotnych zostaje najlżejsza.
        $graph[$u][$v] = min($weight, $graph[$u][$v] ?? INFINITY);
    }

    $distances = zeroOneBfs($graph, $source);

    $labels = array_map(fn(int $d) => $d < INFINITY ? $d : 'INF', $distances);
    echo implode(' ', $labels), PHP_EOL;
}

main();
