<?php
// Spójne składowe: nadaje wspólny numer wierzchołkom połączonym ścieżką.
// Wejście: n i m, a potem m krawędzi nieskierowanych u v.
// Wyjście: liczba składowych, składowe wierzchołków i rozmiary składowych.
declare(strict_types=1);

const UNASSIGNED = -1;

/**
 * Zwraca numer składowej każdego wierzchołka i rozmiary składowych.
 *
 * @param list<list<int>> $graph
 * @return array{list<int>, list<int>}
 */
function findComponents(array $graph): array
{
    $components = array_fill(0, count($graph), UNASSIGNED);
    $label = 0;
    foreach (array_keys($graph) as $source) {
        if ($components[$source] !== UNASSIGNED) {
            continue;
        }
        $components[$source] = $label;
        $stack = [$source];
        while ($stack !== []) {
            $u = array_pop($stack);
            foreach ($graph[$u] as $v) {
                if ($components[$v] === UNASSIGNED) {
                    // Numer nadajemy od razu, żeby $v trafił na stos tylko raz.
                    $components[$v] = $label;
                    $stack[] = $v;
                }
            }
        }
        $label++;
    }
    // Nowe numery pojawiają się w tablicy rosnąco, więc rozmiary idą po kolei.
    return [$components, array_count_values($components)];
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

    [$components, $sizes] = findComponents($graph);

    echo count($sizes), PHP_EOL;
    echo implode(' ', $components), PHP_EOL;
    echo implode(' ', $sizes), PHP_EOL;
}

main();
