<?php
// Metoda gąsienicy: najdłuższy fragment o sumie nie większej niż limit.
// Wejście: n i limit, a potem n liczb nieujemnych.
// Wyjście: długość tego fragmentu.
declare(strict_types=1);

/**
 * Elementy i limit muszą być nieujemne.
 *
 * @param list<int> $values
 */
function findLongestWindow(array $values, int $limit): int
{
    $bestLength = 0;
    $windowSum = 0;
    $left = 0;
    foreach ($values as $right => $value) {
        $windowSum += $value;
        // Pusty fragment ma sumę 0, więc $left nie przekroczy $right + 1.
        while ($windowSum > $limit) {
            $windowSum -= $values[$left];
            $left++;
        }
        $bestLength = max($bestLength, $right - $left + 1);
    }
    return $bestLength;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $numbers = array_map('intval', $tokens);
    [$count, $limit] = $numbers;
    echo findLongestWindow(array_slice($numbers, 2, $count), $limit), PHP_EOL;
}

main();
