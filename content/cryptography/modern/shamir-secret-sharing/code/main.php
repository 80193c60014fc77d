<?php
// Dzielenie sekretu Shamira: podział i odtwarzanie, tylko do nauki.
// Wejście: p, n, k, współczynniki, liczba zebranych udziałów i pary x, y.
// Wyjście: wartości n udziałów, a w drugim wierszu odtworzony sekret.
declare(strict_types=1);

/**
 * Pierwszy współczynnik to sekret, a pozostałe muszą być losowe.
 *
 * @param list<int> $coefficients
 * @return array<int, int> wartości udziałów według numerów
 */
function splitSecret(array $coefficients, int $n, int $p): array
{
    $shares = [];
    $descending = array_reverse($coefficients);
    // Numery zaczynają się od 1, bo wartość w zerze jest sekretem.
    for ($x = 1; $x <= $n; $x++) {
        $y = 0;
        foreach ($descending as $coefficient) {
            $y = ($y * $x + $coefficient) % $p;
        }
        $shares[$x] = $y;
    }
    return $shares;
}

/**
 * Interpolacja Lagrange'a w zerze.
 *
 * @param array<int, int> $shares wartości udziałów według numerów
 */
function recoverSecret(array $shares, int $p): int
{
    $secret = 0;
    foreach ($shares as $x => $y) {
        $numerator = 1;
        $denominator = 1;
        foreach (array_keys($shares) as $otherX) {
            if ($otherX !== $x) {
                // Dodanie $p chroni przed ujemną resztą.
                $difference = ($otherX - $x + $p) % $p;
                $numerator = ($numerator * $otherX) % $p;
                $denominator = ($denominator * $difference) % $p;
            }
        }
        $weight = ($numerator * computeInverse($denominator, $p)) % $p;
        $secret = ($secret + $weight * $y) % $p;
    }
    return $secret;
}

// Z małego twierdzenia Fermata odwrotność to potęga o wykładniku $p - 2.
function computeInverse(int $value, int $p): int
{
    $result = 1;
    for ($exponent = $p - 2; $exponent > 0; $exponent >>= 1) {
        if ($exponent % 2 === 1) {
            $result = ($result * $value) % $p;
        }
        $value = ($value * $value) % $p;
    }
    return $result;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $numbers = array_map('intval', $tokens);
    [$p, $n, $k] = $numbers;
    $coefficients = array_slice($numbers, 3, $k);
    $count = $numbers[3 + $k];
    $pairs = array_chunk(array_slice($numbers, 4 + $k, 2 * $count), 2);
    $collected = array_column($pairs, column_key: 1, index_key: 0);
    echo implode(' ', splitSecret($coefficients, $n, $p)), PHP_EOL;
    echo recoverSecret($collected, $p), PHP_EOL;
}

main();
