<?php
// Wyszukiwanie idola: osoby znanej wszystkim, która sama nie zna nikogo.
// Wejście: n, a potem macierz n na n; 1 w wierszu i, kolumnie j: i zna j.
// Wyjście: numer idola (od zera) albo BRAK.
declare(strict_types=1);

/** @param list<list<bool>> $knows */
function findCelebrity(array $knows): ?int
{
    $candidate = 0;
    for ($person = 1; $person < count($knows); $person++) {
        // Kandydat odpada, jeśli zna tę osobę; inaczej odpada ona.
        if ($knows[$candidate][$person]) {
            $candidate = $person;
        }
    }
    // Eliminacja wykluczyła pozostałych, ale nie potwierdziła kandydata.
    return isCelebrity($knows, $candidate) ? $candidate : null;
}

/** @param list<list<bool>> $knows */
function isCelebrity(array $knows, int $candidate): bool
{
    for ($person = 0; $person < count($knows); $person++) {
        if ($person === $candidate) {
            continue;
        }
        if ($knows[$candidate][$person] || !$knows[$person][$candidate]) {
            return false;
        }
    }
    return true;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $count = (int) array_shift($tokens);
    $answers = array_map(fn(string $token): bool => $token === '1', $tokens);
    $knows = array_chunk($answers, $count);
    echo findCelebrity($knows) ?? 'BRAK', PHP_EOL;
}

main();
