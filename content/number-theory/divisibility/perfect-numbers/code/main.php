<?php
// Liczby doskonałe i zaprzyjaźnione: bada sumę dzielników właściwych.
// Wejście: liczba zapytań, a potem dodatnie liczby całkowite.
// Wyjście: dla każdej suma oraz TAK/NIE: czy doskonała, czy zaprzyjaźniona.
declare(strict_types=1);

function sumProperDivisors(int $n): int
{
    if ($n < 2) {
        return 0;
    }
    // Z pary (1, n) dzielnikiem właściwym jest tylko jedynka.
    $total = 1;
    for ($d = 2; $d * $d <= $n; $d++) {
        if ($n % $d === 0) {
            $total += $d;
            // Pierwiastek z n dodajemy tylko raz.
            if ($d * $d !== $n) {
                $total += intdiv($n, $d);
            }
        }
    }
    return $total;
}

function isPerfect(int $n): bool
{
    return sumProperDivisors($n) === $n;
}

function isAmicable(int $n): bool
{
    // Tylko $m może być drugą liczbą w parze.
    $m = sumProperDivisors($n);
    return $m !== $n && sumProperDivisors($m) === $n;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $queryCount = (int) $tokens[0];
    for ($i = 1; $i <= $queryCount; $i++) {
        $n = (int) $tokens[$i];
        $perfect = isPerfect($n) ? 'TAK' : 'NIE';
        $amicable = isAmicable($n) ? 'TAK' : 'NIE';
        echo sumProperDivisors($n), " $perfect $amicable", PHP_EOL;
    }
}

main();
