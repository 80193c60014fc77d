<?php
// Podziały liczby: zlicza i wypisuje rozkłady n na dodatnie składniki.
// Wejście: liczba n od 0 do 405.
// Wyjście: p(n), a dla n od 1 do 20 także podziały, po jednym w wierszu.
declare(strict_types=1);

const MAX_LISTED_N = 20;

function countPartitions(int $n): int
{
    $ways = array_pad([1], $n + 1, 0);
    for ($part = 1; $part <= $n; $part++) {
        // Sumy rosną, więc składnik $part może wystąpić wiele razy.
        for ($total = $part; $total <= $n; $total++) {
            $ways[$total] += $ways[$total - $part];
        }
    }
    return $ways[$n];
}

// Zamienia niepusty podział w następny. Dla samych jedynek zwraca fałsz.
function advancePartition(array &$parts): bool
{
    if ($parts[0] === 1) {
        return false;
    }
    // Ostatni składnik większy od 1 i jedynki za nim rozkładamy od nowa.
    $remaining = 0;
    do {
        $removed = array_pop($parts);
        $remaining += $removed;
    } while ($removed === 1);
    $maxPart = $removed - 1;
    while ($remaining > 0) {
        $part = min($maxPart, $remaining);
        $parts[] = $part;
        $remaining -= $part;
    }
    return true;
}

function main(): void
{
    $n = (int) trim(stream_get_contents(STDIN));
    echo countPartitions($n), PHP_EOL;
    if ($n >= 1 && $n <= MAX_LISTED_N) {
        $parts = [$n];
        do {
            echo implode(' ', $parts), PHP_EOL;
        } while (advancePartition($parts));
    }
}

main();
