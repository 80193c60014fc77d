<?php
// Cykl Eulera: algorytm Hierholzera dla grafu nieskierowanego.
// Wejście: n i m, a potem m krawędzi u v.
// Wyjście: m + 1 kolejnych wierzchołków cyklu albo BRAK.
declare(strict_types=1);

/**
 * @param list<int> $ends końce krawędzi i mają indeksy 2i oraz 2i + 1
 * @return list<int>|null
 */
function findEulerCycle(int $n, array $ends): ?array
{
    $m = intdiv(count($ends), 2);
    if ($m === 0) {
        return null;
    }
    $incident = array_fill(0, $n, []);
    foreach ($ends as $endIndex => $v) {
        $incident[$v][] = intdiv($endIndex, 2);
    }
    foreach ($incident as $edgeIndexes) {
        if (count($edgeIndexes) % 2 === 1) {
            return null;
        }
    }

    // Każdą listę czytamy od miejsca, w którym poprzednio skończyliśmy.
    $readCounts = array_fill(0, $n, 0);
    $used = array_fill(0, $m, false);
    $stack = [$ends[0]];
    $cycle = [];
    while ($stack !== []) {
        $u = end($stack);
        if ($readCounts[$u] === count($incident[$u])) {
            $cycle[] = array_pop($stack);
            continue;
        }
        $edgeIndex = $incident[$u][$readCounts[$u]++];
        // Tą krawędzią mogliśmy już przejść z jej drugiego końca.
        if (!$used[$edgeIndex]) {
            $used[$edgeIndex] = true;
            $firstEnd = $ends[2 * $edgeIndex];
            $stack[] = $firstEnd === $u ? $ends[2 * $edgeIndex + 1] : $firstEnd;
        }
    }
    // Krótszy wynik oznacza krawędzie w innej składowej.
    return count($cycle) === $m + 1 ? $cycle : null;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $numbers = array_map('intval', $tokens);
    [$n, $m] = $numbers;

    $cycle = findEulerCycle($n, array_slice($numbers, 2, 2 * $m));

    echo $cycle === null ? 'BRAK' : implode(' ', $cycle), PHP_EOL;
}

main();
