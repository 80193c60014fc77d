<?php
// Generowanie kombinacji: wybiera k liczb spośród 1, ..., n na każdy sposób.
// Wejście: nieujemne liczby n i k.
// Wyjście: kombinacje w porządku leksykograficznym, a na końcu ich liczba.
declare(strict_types=1);

/**
 * Zamienia kombinację na następną. Dla ostatniej zwraca fałsz.
 *
 * @param list<int> $combination
 */
function advanceCombination(array &$combination, int $n): bool
{
    $k = count($combination);
    // Element musi zostawić miejsce dla $k - 1 - $i większych od siebie.
    $i = $k - 1;
    while ($i >= 0 && $combination[$i] === $n - $k + 1 + $i) {
        $i--;
    }
    if ($i < 0) {
        return false;
    }
    $combination[$i]++;
    for ($j = $i + 1; $j < $k; $j++) {
        $combination[$j] = $combination[$j - 1] + 1;
    }
    return true;
}

/** @return Generator<list<int>> */
function generateCombinations(int $n, int $k): Generator
{
    if ($k > $n) {
        return;
    }
    // Wywołanie `range(1, 0)` dałoby [1, 0] zamiast pustej tablicy.
    $combination = $k > 0 ? range(1, $k) : [];
    do {
        yield $combination;
    } while (advanceCombination($combination, $n));
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    [$n, $k] = array_map('intval', $tokens);
    $combinationCount = 0;
    foreach (generateCombinations($n, $k) as $combination) {
        echo implode(' ', $combination), PHP_EOL;
        $combinationCount++;
    }
    echo $combinationCount, PHP_EOL;
}

main();
