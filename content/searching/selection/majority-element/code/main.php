<?php
// Wyszukiwanie lidera: znajduje wartość zajmującą ponad połowę ciągu.
// Wejście: n, a potem n liczb.
// Wyjście: lider albo BRAK.
declare(strict_types=1);

/** @param list<int> $values */
function findMajority(array $values): ?int
{
    $candidate = null;
    // Przeczytane liczby to pary różnych wartości i $surplus kopii kandydata.
    $surplus = 0;
    foreach ($values as $value) {
        if ($surplus === 0) {
            $candidate = $value;
        }
        $surplus += $value === $candidate ? 1 : -1;
    }

    // Jakiś kandydat zostaje także wtedy, gdy lidera nie ma.
    $occurrenceCount = 0;
    foreach ($values as $value) {
        if ($value === $candidate) {
            $occurrenceCount++;
        }
    }
    return $occurrenceCount > intdiv(count($values), 2) ? $candidate : null;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $count = (int) $tokens[0];
    $values = array_map('intval', array_slice($tokens, 1, $count));
    echo findMajority($values) ?? 'BRAK', PHP_EOL;
}

main();
