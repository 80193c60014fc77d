<?php
// Numery NIP i REGON: sprawdza cyfry kontrolne liczone modulo 11.
// Wejście: q, a potem q wierszy z numerami (spacje i kreski są pomijane).
// Wyjście: NIP, REGON albo NIE dla każdego wiersza.
declare(strict_types=1);

const NIP_WEIGHTS = [6, 5, 7, 2, 3, 4, 5, 6, 7];
const REGON_WEIGHTS = [8, 9, 2, 3, 4, 5, 6, 7];
const LOCAL_WEIGHTS = [2, 4, 8, 5, 0, 9, 7, 3, 6, 1, 2, 4, 8];

/** @param list<int> $weights */
function computeRemainder(string $digits, array $weights): int
{
    $sum = 0;
    foreach ($weights as $i => $weight) {
        $sum += $weight * (int) $digits[$i];
    }
    return $sum % 11;
}

function isValidNip(string $nip): bool
{
    // Reszta 10 nie jest równa żadnej cyfrze, więc taki numer odpada.
    return preg_match('/\A\d{10}\z/', $nip) &&
        computeRemainder($nip, NIP_WEIGHTS) === (int) $nip[9];
}

/** @param list<int> $weights */
function hasRegonCheckDigit(string $regon, array $weights): bool
{
    // REGON zapisuje resztę 10 jako 0.
    $expected = computeRemainder($regon, $weights) % 10;
    return (int) $regon[count($weights)] === $expected;
}

function isValidRegon(string $regon): bool
{
    // Numer jednostki lokalnej zaczyna się od pełnego numeru podmiotu.
    return preg_match('/\A(\d{9}|\d{14})\z/', $regon) &&
        hasRegonCheckDigit($regon, REGON_WEIGHTS) &&
        (strlen($regon) === 9 || hasRegonCheckDigit($regon, LOCAL_WEIGHTS));
}

function main(): void
{
    $queryCount = (int) fgets(STDIN);
    for ($i = 0; $i < $queryCount; $i++) {
        $line = rtrim((string) fgets(STDIN), "\r\n");
        $number = str_replace([' ', '-'], '', $line);
        $verdict = match (true) {
            isValidNip($number) => 'NIP',
            isValidRegon($number) => 'REGON',
            default => 'NIE',
        };
        echo $verdict, PHP_EOL;
    }
}

main();
