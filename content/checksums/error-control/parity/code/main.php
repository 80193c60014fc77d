<?php
// Bit parzystości: zabezpiecza i sprawdza wiersze oraz kolumny bloku bitów.
// Wejście: r, potem r słów danych i r + 1 wierszy odebranego bloku.
// Wyjście: blok do wysłania, potem nieparzyste wiersze i kolumny odebranego.
declare(strict_types=1);

function computeParity(string $bits): int
{
    $parity = 0;
    // Każda jedynka odwraca wynik, a zero go nie zmienia.
    for ($i = 0; $i < strlen($bits); $i++) {
        $parity ^= (int) $bits[$i];
    }
    return $parity;
}

/**
 * @param list<string> $rows
 * @return list<string>
 */
function getColumns(array $rows): array
{
    $columns = array_fill(0, strlen($rows[0]), '');
    foreach ($rows as $row) {
        foreach (str_split($row) as $j => $bit) {
            $columns[$j] .= $bit;
        }
    }
    return $columns;
}

/**
 * @param list<string> $words
 * @return list<string>
 */
function encodeBlock(array $words): array
{
    $rows = [];
    foreach ($words as $word) {
        $rows[] = $word . computeParity($word);
    }
    // Ostatni wiersz obejmuje też kolumnę dopisanych bitów.
    $rows[] = implode(array_map(computeParity(...), getColumns($rows)));
    return $rows;
}

/**
 * @param list<string> $words
 * @return list<int>
 */
function findOddIndexes(array $words): array
{
    return array_keys(array_map(computeParity(...), $words), 1, true);
}

/** @param list<int> $indexes */
function printIndexes(array $indexes): void
{
    echo $indexes === [] ? 'BRAK' : implode(' ', $indexes), PHP_EOL;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $wordCount = (int) array_shift($tokens);
    $words = array_slice($tokens, 0, $wordCount);
    $received = array_slice($tokens, $wordCount);
    echo implode(PHP_EOL, encodeBlock($words)), PHP_EOL;
    printIndexes(findOddIndexes($received));
    printIndexes(findOddIndexes(getColumns($received)));
}

main();
