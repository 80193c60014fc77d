<?php
// Szybkie potęgowanie: oblicza a^n przez podnoszenie do kwadratu.
// Wejście: q, a potem q par: podstawa a i nieujemny wykładnik n.
// Wyjście: dla każdej pary a^n z wersji iteracyjnej i z rekurencyjnej.
declare(strict_types=1);

function fastPower(int $base, int $exponent): int
{
    $result = 1;
    // Iloczyn $result * $base ** $exponent jest stale równy szukanej potędze.
    while ($exponent > 0) {
        if ($exponent % 2 === 1) {
            $result *= $base;
        }
        $exponent = intdiv($exponent, 2);
        // Zbędny ostatni kwadrat mógłby wyjść poza zakres typu int.
        if ($exponent > 0) {
            $base *= $base;
        }
    }
    return $result;
}

function fastPowerRecursive(int $base, int $exponent): int
{
    if ($exponent === 0) {
        return 1;
    }
    $half = fastPowerRecursive($base, intdiv($exponent, 2));
    return $exponent % 2 === 0 ? $half * $half : $half * $half * $base;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $numbers = array_map('intval', array_slice($tokens, 1));
    foreach (array_chunk($numbers, 2) as [$a, $n]) {
        echo fastPower($a, $n), ' ', fastPowerRecursive($a, $n), PHP_EOL;
    }
}

main();
