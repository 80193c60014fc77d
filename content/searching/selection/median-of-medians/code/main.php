<?php
// Magiczne piątki: wybiera liczbę o indeksie k w kolejności niemalejącej.
// Wejście: n i q, potem n liczb oraz q indeksów k, 0 <= k < n.
// Wyjście: wybrana liczba dla każdego k, w osobnym wierszu.
declare(strict_types=1);

const GROUP_SIZE = 5;

/** @param list<int> $values */
function selectByMedians(array $values, int $k): int
{
    if (count($values) <= GROUP_SIZE) {
        sort($values);
        return $values[$k];
    }
    $pivot = findMedianOfMedians($values);
    // Kopie elementu osiowego nie trafiają do żadnej z części.
    $smaller = [];
    $larger = [];
    foreach ($values as $value) {
        if ($value < $pivot) {
            $smaller[] = $value;
        } elseif ($value > $pivot) {
            $larger[] = $value;
        }
    }
    if ($k < count($smaller)) {
        return selectByMedians($smaller, $k);
    }
    $largerStart = count($values) - count($larger);
    if ($k >= $largerStart) {
        return selectByMedians($larger, $k - $largerStart);
    }
    return $pivot;
}

/**
 * Po każdej stronie wyniku leży najwyżej 7n/10 + 2 spośród n liczb.
 *
 * @param list<int> $values
 */
function findMedianOfMedians(array $values): int
{
    $medians = [];
    foreach (array_chunk($values, GROUP_SIZE) as $group) {
        sort($group);
        $medians[] = $group[intdiv(count($group), 2)];
    }
    // Sortowanie wszystkich median zepsułoby czas liniowy.
    return selectByMedians($medians, intdiv(count($medians), 2));
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $numbers = array_map('intval', $tokens);
    [$count, $queryCount] = $numbers;
    $values = array_slice($numbers, 2, $count);
    foreach (array_slice($numbers, 2 + $count, $queryCount) as $k) {
        echo selectByMedians($values, $k), PHP_EOL;
    }
}

main();
