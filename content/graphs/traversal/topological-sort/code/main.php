<?php
// Sortowanie topologiczne algorytmem Kahna: każda krawędź ma biec naprzód.
// Wejście: n i m, a potem m krawędzi skierowanych u v.
// Wyjście: wierzchołki w porządku topologicznym albo BRAK, gdy jest cykl.
declare(strict_types=1);

/**
 * @param list<list<int>> $graph
 * @return ?list<int> null, gdy graf ma cykl
 */
function topologicalSort(array $graph): ?array
{
    $inDegrees = array_fill(0, count($graph), 0);
    foreach ($graph as $neighbors) {
        foreach ($neighbors as $v) {
            $inDegrees[$v]++;
        }
    }
    $order = array_keys($inDegrees, 0, true);
    // Kolejką jest część tablicy $order od indeksu $head do końca.
    for ($head = 0; $head < count($order); $head++) {
        $u = $order[$head];
        foreach ($graph[$u] as $v) {
            $inDegrees[$v]--;
            // Zero oznacza, że wszystkie poprzedniki $v są już w wyniku.
            if ($inDegrees[$v] === 0) {
                $order[] = $v;
            }
        }
    }
    // Wierzchołki cyklu nigdy nie trafiają do kolejki.
    return count($order) === count($graph) ? $order : null;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $numbers = array_map('intval', $tokens);
    [$n, $m] = $numbers;
    $graph = array_fill(0, $n, []);
    for ($i = 1; $i <= $m; $i++) {
        $u = $numbers[2 * $i];
        $graph[$u][] = $numbers[2 * $i + 1];
    }

    $order = topologicalSort($graph);

    echo $order === null ? 'BRAK' : implode(' ', $order), PHP_EOL;
}

main();
