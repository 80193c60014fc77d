<?php
// Algorytm Stoera-Wagnera: minimalny przekrój grafu nieskierowanego.
// Wejście: n >= 2 i m, a potem m krawędzi u v w o nieujemnych wagach.
// Wyjście: waga przekroju, a pod nią wierzchołki jednej z jego stron.
declare(strict_types=1);

/**
 * @param list<list<int>> $weights symetryczna macierz wag
 * @return array{int, list<int>} waga przekroju i jedna z jego stron
 */
function stoerWagner(array $weights): array
{
    // Pierwotne wierzchołki zawarte w każdym z tych, które pozostały.
    $groups = array_map(fn(int $v) => [$v], array_keys($weights));
    $bestWeight = PHP_INT_MAX;
    $bestSide = [];
    while (count($groups) > 1) {
        [$s, $t, $cutWeight] = runPhase($weights, array_keys($groups));
        if ($cutWeight < $bestWeight) {
            $bestWeight = $cutWeight;
            $bestSide = $groups[$t];
        }
        // Lżejszy przekrój nie rozdziela $s i $t, więc wolno je skleić.
        array_push($groups[$s], ...$groups[$t]);
        unset($groups[$t]);
        foreach (array_keys($groups) as $v) {
            $weights[$s][$v] += $weights[$t][$v];
            $weights[$v][$s] = $weights[$s][$v];
        }
    }
    sort($bestSide);
    return [$bestWeight, $bestSide];
}

/**
 * Zwraca dwa ostatnio wybrane wierzchołki i wagę przekroju fazy.
 *
 * @param list<list<int>> $weights
 * @param list<int> $vertices
 * @return array{int, int, int}
 */
function runPhase(array $weights, array $vertices): array
{
    $attachments = array_fill_keys($vertices, 0);
    do {
        $s = array_search(max($attachments), $attachments, true);
        unset($attachments[$s]);
        foreach (array_keys($attachments) as $v) {
            $attachments[$v] += $weights[$s][$v];
        }
    } while (count($attachments) > 1);
    $t = array_key_first($attachments);
    return [$s, $t, $attachments[$t]];
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $numbers = array_map('intval', $tokens);
    [$n, $m] = $numbers;
    $graph = array_fill(0, $n, array_fill(0, $n, 0));
    for ($i = 0; $i < $m; $i++) {
        [$u, $v, $weight] = array_slice($numbers, 2 + 3 * $i, 3);
        $graph[$u][$v] += $weight;
        $graph[$v][$u] += $weight;
    }

    [$cutWeight, $side] = stoerWagner($graph);

    echo $cutWeight, PHP_EOL;
    echo implode(' ', $side), PHP_EOL;
}

main();
