<?php
// Test pierwszości: szuka dzielnika nie większego od pierwiastka z liczby.
// Wejście: q, a potem q liczb całkowitych.
// Wyjście: dla każdej liczby wiersz TAK (pierwsza) albo NIE.
declare(strict_types=1);

function isPrime(int $n): bool
{
    if ($n < 2) {
        return false;
    }
    if ($n % 2 === 0) {
        return $n === 2;
    }
    // Liczba nieparzysta ma tylko nieparzyste dzielniki.
    for ($divisor = 3; $divisor * $divisor <= $n; $divisor += 2) {
        if ($n % $divisor === 0) {
            return false;
        }
    }
    return true;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $queryCount = (int) $tokens[0];
    foreach (array_slice($tokens, 1, $queryCount) as $token) {
        echo isPrime((int) $token) ? 'TAK' : 'NIE', PHP_EOL;
    }
}

main();
