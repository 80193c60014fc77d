<?php
// Algorytm Knutha-Morrisa-Pratta: wszystkie wystąpienia wzorca w tekście.
// Wejście: wiersz z tekstem i wiersz z niepustym wzorcem (ASCII).
// Wyjście: liczba wystąpień, a pod nią ich początki liczone od 0.
declare(strict_types=1);

/**
 * Zwraca długość dopasowania po przeczytaniu kolejnego znaku.
 *
 * @param list<int> $prefix
 */
function advanceMatch(
    string $pattern,
    array $prefix,
    int $matched,
    string $symbol,
): int {
    // Próbujemy przedłużyć coraz krótsze prefikso-sufiksy.
    while ($matched > 0 && $pattern[$matched] !== $symbol) {
        $matched = $prefix[$matched - 1];
    }
    return $pattern[$matched] === $symbol ? $matched + 1 : 0;
}

/** @return list<int> */
function computePrefixFunction(string $pattern): array
{
    $prefix = [0];
    for ($i = 1; $i < strlen($pattern); $i++) {
        $symbol = $pattern[$i];
        $prefix[] = advanceMatch($pattern, $prefix, $prefix[$i - 1], $symbol);
    }
    return $prefix;
}

/** @return list<int> */
function searchKmp(string $text, string $pattern): array
{
    $prefix = computePrefixFunction($pattern);
    $positions = [];
    $matched = 0;
    for ($i = 0; $i < strlen($text); $i++) {
        $matched = advanceMatch($pattern, $prefix, $matched, $text[$i]);
        if ($matched === strlen($pattern)) {
            $positions[] = $i - $matched + 1;
            // Koniec tego wystąpienia może być początkiem następnego.
            $matched = $prefix[$matched - 1];
        }
    }
    return $positions;
}

function main(): void
{
    [$text, $pattern] = preg_split('/\r?\n/', stream_get_contents(STDIN));
    $positions = searchKmp($text, $pattern);
    echo count($positions), PHP_EOL;
    echo implode(' ', $positions), PHP_EOL;
}

main();
