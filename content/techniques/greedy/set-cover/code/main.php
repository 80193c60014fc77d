<?php
// Pokrycie zbioru: zachłanny algorytm aproksymacyjny.
// Wejście: n i m, a potem m zbiorów: rozmiar i elementy od 0 do n - 1.
// Wyjście: liczba wybranych zbiorów, a pod nią ich numery, albo BRAK.
declare(strict_types=1);

/**
 * @param list<array<int, true>> $sets elementy zbioru są kluczami tablicy
 * @return list<int>|null
 */
function greedySetCover(int $n, array $sets): ?array
{
    $covered = [];
    $chosen = [];
    while (count($covered) < $n) {
        $bestIndex = -1;
        $bestGain = 0;
        // Poprzedni wybór zmienił zyski, więc liczymy je od nowa.
        foreach ($sets as $index => $set) {
            $gain = count(array_diff_key($set, $covered));
            if ($gain > $bestGain) {
                $bestIndex = $index;
                $bestGain = $gain;
            }
        }
        if ($bestGain === 0) {
            // Pozostałych elementów nie zawiera żaden zbiór.
            return null;
        }
        $chosen[] = $bestIndex;
        $covered += $sets[$bestIndex];
    }
    return $chosen;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $numbers = array_map('intval', $tokens);
    [$n, $m] = $numbers;
    $offset = 2;
    $sets = [];
    for ($i = 0; $i < $m; $i++) {
        $size = $numbers[$offset++];
        $sets[] = array_fill_keys(array_slice($numbers, $offset, $size), true);
        $offset += $size;
    }

    $chosen = greedySetCover($n, $sets);

    if ($chosen === null) {
        echo 'BRAK', PHP_EOL;
    } else {
        echo count($chosen), PHP_EOL;
        echo implode(' ', $chosen), PHP_EOL;
    }
}

main();
