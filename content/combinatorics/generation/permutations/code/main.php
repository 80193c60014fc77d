<?php
// Generowanie permutacji: wypisuje je w porządku leksykograficznym.
// Wejście: n, a potem n liczb, które mogą się powtarzać.
// Wyjście: różne permutacje, po jednej w wierszu, a na końcu ich liczba.
declare(strict_types=1);

/**
 * Zamienia permutację na następną. Dla ostatniej zwraca fałsz.
 *
 * @param list<int> $values
 */
function advancePermutation(array &$values): bool
{
    // Nierosnącej końcówki nie da się już zwiększyć.
    $i = count($values) - 2;
    while ($i >= 0 && $values[$i] >= $values[$i + 1]) {
        $i--;
    }
    if ($i < 0) {
        return false;
    }
    $j = count($values) - 1;
    while ($values[$j] <= $values[$i]) {
        $j--;
    }
    [$values[$i], $values[$j]] = [$values[$j], $values[$i]];
    // Końcówka nadal jest nierosnąca, więc odwrócenie ją sortuje.
    $left = $i + 1;
    $right = count($values) - 1;
    while ($left < $right) {
        [$values[$left], $values[$right]] = [$values[$right], $values[$left]];
        $left++;
        $right--;
    }
    return true;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $values = array_map('intval', array_slice($tokens, 1, (int) $tokens[0]));

    sort($values);
    $permutationCount = 0;
    do {
        echo implode(' ', $values), PHP_EOL;
        $permutationCount++;
    } while (advancePermutation($values));
    echo $permutationCount, PHP_EOL;
}

main();
