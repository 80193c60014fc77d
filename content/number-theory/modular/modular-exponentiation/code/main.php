<?php
// Potęgowanie modularne: oblicza resztę z dzielenia potęgi.
// Wejście: podstawa a, wykładnik b >= 0 i moduł m >= 1.
// Wyjście: a^b mod m.
declare(strict_types=1);

// Kwadrat modułu nie może przekraczać PHP_INT_MAX.
function modularPower(int $base, int $exponent, int $modulus): int
{
    // Modulo 1 nawet zerowa potęga daje resztę 0.
    $result = 1 % $modulus;
    // Dla ujemnej podstawy operator % może dać ujemną resztę.
    $base = (($base % $modulus) + $modulus) % $modulus;
    // Obrót nie zmienia reszty iloczynu $result * $base^$exponent.
    while ($exponent > 0) {
        if ($exponent % 2 === 1) {
            $result = ($result * $base) % $modulus;
        }
        $base = ($base * $base) % $modulus;
        $exponent = intdiv($exponent, 2);
    }
    return $result;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    [$base, $exponent, $modulus] = array_map('intval', $tokens);
    echo modularPower($base, $exponent, $modulus), PHP_EOL;
}

main();
