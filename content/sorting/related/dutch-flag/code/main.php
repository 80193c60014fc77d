<?php
// Flaga holenderska: dzieli liczby na mniejsze od x, równe x i większe.
// Wejście: n i x, a potem n liczb.
// Wyjście: granice [l, r) liczb równych x, a pod nimi tablica po podziale.
declare(strict_types=1);

/**
 * @param list<int> $values
 * @return array{int, int}
 */
function partitionDutchFlag(array &$values, int $pivot): array
{
    // Mniejsze są przed $left, równe w [$left, $i), a większe od $right.
    $left = 0;
    $i = 0;
    $right = count($values);
    while ($i < $right) {
        if ($values[$i] < $pivot) {
            [$values[$i], $values[$left]] = [$values[$left], $values[$i]];
            $left++;
            $i++;
        } elseif ($values[$i] > $pivot) {
            // Z prawej przychodzi element niezbadany, więc $i nie rośnie.
            $right--;
            [$values[$i], $values[$right]] = [$values[$right], $values[$i]];
        } else {
            $i++;
        }
    }
    return [$left, $right];
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $count = (int) $tokens[0];
    $pivot = (int) $tokens[1];
    $values = array_map('intval', array_slice($tokens, 2, $count));
    [$left, $right] = partitionDutchFlag($values, $pivot);
    echo "$left $right", PHP_EOL;
    echo implode(' ', $values), PHP_EOL;
}

main();
