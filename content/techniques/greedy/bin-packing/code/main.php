<?php
// Pakowanie do pojemników metodą FFD: wynik bliski najmniejszemu możliwemu.
// Wejście: n i pojemność, a potem n dodatnich rozmiarów.
// Wyjście: liczba pojemników i zawartość każdego z nich albo BRAK.
declare(strict_types=1);

/**
 * Zwraca null, gdy któryś przedmiot przekracza pojemność.
 *
 * @param list<int> $sizes
 * @return list<list<int>>|null
 */
function packFirstFitDecreasing(array $sizes, int $capacity): ?array
{
    // Małe przedmioty zostają na koniec, żeby wypełnić luki po dużych.
    rsort($sizes);
    $bins = [];
    $freeSpace = [];
    foreach ($sizes as $size) {
        if ($size > $capacity) {
            return null;
        }
        $j = 0;
        while ($j < count($bins) && $freeSpace[$j] < $size) {
            $j++;
        }
        if ($j === count($bins)) {
            $bins[] = [];
            $freeSpace[] = $capacity;
        }
        $bins[$j][] = $size;
        $freeSpace[$j] -= $size;
    }
    return $bins;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $numbers = array_map('intval', $tokens);
    [$count, $capacity] = $numbers;
    $bins = packFirstFitDecreasing(array_slice($numbers, 2, $count), $capacity);
    if ($bins === null) {
        echo 'BRAK', PHP_EOL;
        return;
    }
    echo count($bins), PHP_EOL;
    foreach ($bins as $sizes) {
        echo implode(' ', $sizes), PHP_EOL;
    }
}

main();
