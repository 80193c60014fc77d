<?php
// Algorytm Kuhna: najliczniejsze skojarzenie w grafie dwudzielnym.
// Wejście: rozmiary stron a i b oraz m, potem m krawędzi u v (lewy, prawy).
// Wyjście: liczba par, a pod nią para każdego prawego wierzchołka lub -1.
declare(strict_types=1);

const FREE = -1;

/**
 * @param list<list<int>> $graph prawi sąsiedzi lewych wierzchołków
 * @return list<int> pary prawych wierzchołków
 */
function findMaximumMatching(array $graph, int $rightCount): array
{
    $partners = array_fill(0, $rightCount, FREE);
    foreach (array_keys($graph) as $u) {
        $visited = [];
        tryAugment($graph, $u, $partners, $visited);
    }
    return $partners;
}

/**
 * @param list<list<int>> $graph
 * @param list<int> $partners
 * @param array<int, true> $visited
 */
function tryAugment(
    array $graph,
    int $u,
    array &$partners,
    array &$visited,
): bool {
    foreach ($graph[$u] as $v) {
        if (isset($visited[$v])) {
            continue;
        }
        $visited[$v] = true;
        // Zajęte $v dostaniemy, jeśli jego para znajdzie inne miejsce.
        if (
            $partners[$v] === FREE ||
            tryAugment($graph, $partners[$v], $partners, $visited)
        ) {
            $partners[$v] = $u;
            return true;
        }
    }
    return false;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $numbers = array_map('intval', $tokens);
    [$leftCount, $rightCount, $m] = $numbers;
    $graph = array_fill(0, $leftCount, []);
    for ($i = 0; $i < $m; $i++) {
        [$u, $v] = array_slice($numbers, 3 + 2 * $i, 2);
        $graph[$u][] = $v;
    }

    $partners = findMaximumMatching($graph, $rightCount);

    echo count(array_filter($partners, fn(int $u) => $u !== FREE)), PHP_EOL;
    echo implode(' ', $partners), PHP_EOL;
}

main();
