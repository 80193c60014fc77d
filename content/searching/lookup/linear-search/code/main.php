<?php
// Wyszukiwanie liniowe: zwykłe i z wartownikiem.
// Wejście: n, potem n liczb i klucz.
// Wyjście: dla każdej wersji pierwszy indeks klucza albo -1.
declare(strict_types=1);

/** @param list<int> $values */
function linearSearch(array $values, int $key): int
{
    foreach ($values as $i => $value) {
        if ($value === $key) {
            return $i;
        }
    }
    return -1;
}

/** @param list<int> $values */
function sentinelSearch(array &$values, int $key): int
{
    // Dzięki referencji dopisanie wartownika nie tworzy kopii tablicy.
    $values[] = $key;
    $i = 0;
    // Pętla zatrzyma się najpóźniej na wartowniku.
    while ($values[$i] !== $key) {
        $i++;
    }
    array_pop($values);
    return $i < count($values) ? $i : -1;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $count = (int) $tokens[0];
    $values = array_map('intval', array_slice($tokens, 1, $count));
    $key = (int) $tokens[$count + 1];
    echo linearSearch($values, $key), PHP_EOL;
    echo sentinelSearch($values, $key), PHP_EOL;
}

main();
