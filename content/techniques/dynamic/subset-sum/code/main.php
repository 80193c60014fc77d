<?php
// Suma podzbioru: wybiera elementy, które dają dokładnie sumę S.
// Wejście: n i S, a potem n nieujemnych liczb całkowitych.
// Wyjście: TAK, a pod nim indeksy wybranych elementów, albo NIE.
declare(strict_types=1);

/**
 * @param list<int> $values
 * @return list<int>|null rosnące indeksy albo null, gdy podzbioru nie ma
 */
function solveSubsetSum(array $values, int $target): ?array
{
    $reachable = array_fill(0, $target + 1, false);
    // Indeks elementu, dzięki któremu suma po raz pierwszy stała się osiągalna.
    $reachedBy = array_fill(0, $target + 1, 0);
    $reachable[0] = true;
    foreach ($values as $i => $value) {
        // Od największej sumy, żeby nie dodać tego elementu dwa razy.
        for ($s = $target; $s >= $value; $s--) {
            if ($reachable[$s - $value] && !$reachable[$s]) {
                $reachable[$s] = true;
                $reachedBy[$s] = $i;
            }
        }
    }
    if (!$reachable[$target]) {
        return null;
    }

    $indexes = [];
    for ($s = $target; $s > 0; $s -= $values[$reachedBy[$s]]) {
        $indexes[] = $reachedBy[$s];
    }
    return array_reverse($indexes);
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $numbers = array_map('intval', $tokens);
    [$count, $target] = $numbers;
    $indexes = solveSubsetSum(array_slice($numbers, 2, $count), $target);
    if ($indexes === null) {
        echo 'NIE', PHP_EOL;
        return;
    }
    echo 'TAK', PHP_EOL;
    echo implode(' ', $indexes), PHP_EOL;
}

main();
