<?php
// Algorytm Brona-Kerboscha z wierzchołkiem osiowym: kliki maksymalne.
// Wejście: n (do 64) i m, a potem m krawędzi nieskierowanych u v.
// Wyjście: każda klika maksymalna w osobnym wierszu.
declare(strict_types=1);

/**
 * Zbiór wierzchołków to tablica, w której są one kluczami.
 *
 * @param list<array<int, true>> $graph
 * @return Generator<list<int>>
 */
function bronKerbosch(array $graph): Generator
{
    return extendClique($graph, [], array_fill(0, count($graph), true), []);
}

function extendClique(
    array $graph,
    array $clique,
    array $candidates,
    array $excluded,
): Generator {
    if ($candidates === [] && $excluded === []) {
        yield $clique;
        return;
    }
    $pivot = choosePivot($graph, $candidates, $excluded);
    // Dokładając samych sąsiadów osi, nie dostaniemy kliki maksymalnej.
    $branches = array_diff_key($candidates, $graph[$pivot]);
    foreach (array_keys($branches) as $v) {
        yield from extendClique(
            $graph,
            [...$clique, $v],
            array_intersect_key($candidates, $graph[$v]),
            array_intersect_key($excluded, $graph[$v]),
        );
        unset($candidates[$v]);
        $excluded[$v] = true;
    }
}

function choosePivot(array $graph, array $candidates, array $excluded): int
{
    $counts = [];
    foreach (array_keys($candidates + $excluded) as $u) {
        $counts[$u] = count(array_intersect_key($candidates, $graph[$u]));
    }
    // Przy remisie wygrywa mniejszy numer.
    return min(array_keys($counts, max($counts), true));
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
        // Algorytm wymaga grafu bez pętli.
        if ($u !== $v) {
            $graph[$u][$v] = true;
            $graph[$v][$u] = true;
        }
    }

    foreach (bronKerbosch($graph) as $clique) {
        sort($clique);
        echo implode(' ', $clique), PHP_EOL;
    }
}

main();
