<?php
// Minimum i maksimum: znajduje oba naraz, porównując liczby parami.
// Wejście: n >= 1, a potem n liczb.
// Wyjście: minimum i maksimum z pętli, a pod nimi z rekurencji.
declare(strict_types=1);

/**
 * @param non-empty-list<int> $values
 * @return array{int, int}
 */
function findMinMax(array $values): array
{
    $count = count($values);
    // Zaczynamy tak, żeby reszta tablicy dzieliła się na pełne pary.
    if ($count % 2 === 0) {
        [$min, $max] = orderPair($values[0], $values[1]);
        $start = 2;
    } else {
        $min = $max = $values[0];
        $start = 1;
    }
    for ($i = $start; $i < $count; $i += 2) {
        [$smaller, $larger] = orderPair($values[$i], $values[$i + 1]);
        // Jedna para może poprawić obie wartości naraz.
        if ($smaller < $min) {
            $min = $smaller;
        }
        if ($larger > $max) {
            $max = $larger;
        }
    }
    return [$min, $max];
}

/**
 * Przeszukuje fragment od $left do $right włącznie.
 *
 * @param non-empty-list<int> $values
 * @return array{int, int}
 */
function findMinMaxRecursive(array $values, int $left, int $right): array
{
    if ($left === $right) {
        return [$values[$left], $values[$left]];
    }
    // Tu powstaje oszczędność: para kosztuje jedno porównanie, nie dwa.
    if ($left + 1 === $right) {
        return orderPair($values[$left], $values[$right]);
    }
    $middle = intdiv($left + $right, 2);
    [$leftMin, $leftMax] = findMinMaxRecursive($values, $left, $middle);
    [$rightMin, $rightMax] = findMinMaxRecursive($values, $middle + 1, $right);
    return [min($leftMin, $rightMin), max($leftMax, $rightMax)];
}

/** @return array{int, int} */
function orderPair(int $first, int $second): array
{
    return $first < $second ? [$first, $second] : [$second, $first];
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $count = (int) $tokens[0];
    $values = array_map('intval', array_slice($tokens, 1, $count));
    echo implode(' ', findMinMax($values)), PHP_EOL;
    echo implode(' ', findMinMaxRecursive($values, 0, $count - 1)), PHP_EOL;
}

main();
