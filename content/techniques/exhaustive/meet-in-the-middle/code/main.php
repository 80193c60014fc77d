<?php
// Spotkanie w połowie drogi: największa suma podzbioru w granicach limitu.
// Wejście: n i nieujemny limit, a potem n liczb całkowitych.
// Wyjście: największa suma, a pod nią indeksy jej składników.
declare(strict_types=1);

/**
 * @param list<int> $values
 * @return array<int, int> wybrane liczby pod swoimi indeksami
 */
function meetInTheMiddle(array $values, int $limit): array
{
    $middle = intdiv(count($values), 2);
    $left = listSubsetSums(array_slice($values, 0, $middle));
    $right = listSubsetSums(array_slice($values, $middle));
    [$leftSum, $rightSum] = findBestPair($left, $right, $limit);
    $leftMask = array_search($leftSum, $left, true);
    $rightMask = array_search($rightSum, $right, true);
    $mask = $leftMask | ($rightMask << $middle);
    $isChosen = fn(int $i): bool => (($mask >> $i) & 1) === 1;
    return array_filter($values, $isChosen, ARRAY_FILTER_USE_KEY);
}

/**
 * Indeks każdej sumy jest maską bitową jej podzbioru.
 *
 * @param list<int> $values
 * @return list<int>
 */
function listSubsetSums(array $values): array
{
    $sums = [0];
    foreach ($values as $value) {
        $count = count($sums);
        for ($mask = 0; $mask < $count; $mask++) {
            $sums[] = $sums[$mask] + $value;
        }
    }
    return $sums;
}

/**
 * @param list<int> $left
 * @param list<int> $right
 * @return array{int, int}
 */
function findBestPair(array $left, array $right, int $limit): array
{
    // Tablice przekazano przez wartość, więc sortujemy ich kopie.
    sort($left);
    sort($right);
    $bestLeft = 0;
    $bestRight = 0;
    $i = 0;
    $j = count($right) - 1;
    // Para lepsza od rekordu ma lewy indeks >= $i, a prawy <= $j.
    while ($i < count($left) && $j >= 0) {
        $total = $left[$i] + $right[$j];
        if ($total > $limit) {
            $j--;
        } else {
            if ($total > $bestLeft + $bestRight) {
                $bestLeft = $left[$i];
                $bestRight = $right[$j];
            }
            $i++;
        }
    }
    return [$bestLeft, $bestRight];
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $numbers = array_map('intval', $tokens);
    [$n, $limit] = $numbers;

    $chosen = meetInTheMiddle(array_slice($numbers, 2, $n), $limit);

    echo array_sum($chosen), PHP_EOL;
    echo implode(' ', array_keys($chosen)), PHP_EOL;
}

main();
