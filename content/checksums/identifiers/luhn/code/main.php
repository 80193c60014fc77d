<?php
// Algorytm Luhna: sprawdza cyfrę kontrolną, na przykład w numerze karty.
// Wejście: wiersz z numerem (spacje są pomijane).
// Wyjście: TAK, jeśli numer jest poprawny, w przeciwnym razie NIE.
declare(strict_types=1);

// Zwraca sumę cyfr podwojonej cyfry: dla 7 jest to 1 + 4, czyli 14 - 9.
function doubleDigit(int $digit): int
{
    return $digit < 5 ? 2 * $digit : 2 * $digit - 9;
}

function isLuhnValid(string $number): bool
{
    $digits = str_replace(' ', '', $number);
    if (!preg_match('/\A\d{2,}\z/', $digits)) {
        return false;
    }
    $sum = 0;
    // Podwajamy co drugą cyfrę od końca, zaczynając od przedostatniej.
    for ($k = 1; $k <= strlen($digits); $k++) {
        $digit = (int) $digits[-$k];
        $sum += $k % 2 === 0 ? doubleDigit($digit) : $digit;
    }
    return $sum % 10 === 0;
}

function main(): void
{
    $line = rtrim((string) fgets(STDIN), "\r\n");
    echo isLuhnValid($line) ? 'TAK' : 'NIE', PHP_EOL;
}

main();
