<?php
// Sumowanie Kahana: dodaje liczby, odzyskując błędy zaokrągleń.
// Wejście: n, a potem n liczb rzeczywistych.
// Wyjście: zwykła suma, a pod nią suma Kahana.
declare(strict_types=1);

/** @param list<float> $values */
function computeKahanSum(array $values): float
{
    $sum = 0.0;
    $compensation = 0.0;
    foreach ($values as $value) {
        $term = $value + $compensation;
        $nextSum = $sum + $term;
        // W nawiasie jest to, o ile suma naprawdę urosła.
        $compensation = $term - ($nextSum - $sum);
        $sum = $nextSum;
    }
    return $sum;
}

/** @param list<float> $values */
function computeNaiveSum(array $values): float
{
    $sum = 0.0;
    foreach ($values as $value) {
        $sum += $value;
    }
    return $sum;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $values = array_map('floatval', array_slice($tokens, 1));
    printf("%.6F\n", computeNaiveSum($values));
    printf("%.6F\n", computeKahanSum($values));
}

main();
