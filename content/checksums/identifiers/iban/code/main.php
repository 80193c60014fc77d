<?php
// Numer IBAN: sprawdza format i cyfry kontrolne liczone modulo 97.
// Wejście: q, a potem q wierszy z numerami (spacje są pomijane).
// Wyjście: TAK albo NIE dla każdego numeru.
declare(strict_types=1);

const POLISH_FORMAT = '/\APL\d{26}\z/';
const GENERAL_FORMAT = '/\A[A-Z]{2}\d{2}[A-Z\d]{11,30}\z/';

function computeIbanRemainder(string $iban): int
{
    $remainder = 0;
    foreach (str_split(substr($iban, 4) . substr($iban, 0, 4)) as $symbol) {
        // Litera ma wartość od 10 do 35, więc dopisuje dwie cyfry.
        $value = intval($symbol, 36);
        $multiplier = $value < 10 ? 10 : 100;
        $remainder = ($remainder * $multiplier + $value) % 97;
    }
    return $remainder;
}

function isValidIban(string $iban): bool
{
    $format = str_starts_with($iban, 'PL') ? POLISH_FORMAT : GENERAL_FORMAT;
    if (!preg_match($format, $iban)) {
        return false;
    }
    // Cyfry 00, 01 i 99 mogą dać resztę 1, ale nie są nadawane.
    $check = (int) substr($iban, 2, 2);
    return $check >= 2 && $check <= 98 && computeIbanRemainder($iban) === 1;
}

function main(): void
{
    $queryCount = (int) fgets(STDIN);
    for ($i = 0; $i < $queryCount; $i++) {
        $line = rtrim((string) fgets(STDIN), "\r\n");
        $iban = strtoupper(str_replace(' ', '', $line));
        echo isValidIban($iban) ? 'TAK' : 'NIE', PHP_EOL;
    }
}

main();
