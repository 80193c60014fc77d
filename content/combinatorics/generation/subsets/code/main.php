<?php
// Generowanie podzbiorów: za pomocą masek bitowych i rekurencyjnie.
// Wejście: n, a potem n liczb.
// Wyjście: podzbiory z pierwszej metody, pusty wiersz i podzbiory z drugiej.
declare(strict_types=1);

/**
 * @param list<int> $values
 * @return Generator<list<int>>
 */
function generateSubsets(array $values): Generator
{
    $maskCount = 1 << count($values);
    for ($mask = 0; $mask < $maskCount; $mask++) {
        $subset = [];
        foreach ($values as $i => $value) {
            // Bit o wadze 2^i mówi, czy bierzemy element o indeksie i.
            if (($mask & (1 << $i)) !== 0) {
                $subset[] = $value;
            }
        }
        yield $subset;
    }
}

/**
 * @param list<int> $values
 * @param list<int> $subset
 * @return Generator<list<int>>
 */
function generateSubsetsRecursive(
    array $values,
    int $index = 0,
    array $subset = [],
): Generator {
    if ($index === count($values)) {
        yield $subset;
        return;
    }
    yield from generateSubsetsRecursive($values, $index + 1, $subset);
    // Tablica jest przekazywana przez wartość, więc nie trzeba cofać zmiany.
    $subset[] = $values[$index];
    yield from generateSubsetsRecursive($values, $index + 1, $subset);
}

/** @param iterable<list<int>> $subsets */
function printSubsets(iterable $subsets): void
{
    foreach ($subsets as $subset) {
        echo '{' . implode(', ', $subset) . '}' . PHP_EOL;
    }
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $values = array_map('intval', array_slice($tokens, 1, (int) $tokens[0]));
    printSubsets(generateSubsets($values));
    echo PHP_EOL;
    printSubsets(generateSubsetsRecursive($values));
}

main();
