<?php
// Rekurencja liniowa: oblicza odległy wyraz ciągu, potęgując macierz.
// Wejście: k, n i moduł, potem k współczynników i k wyrazów początkowych.
// Wyjście: reszta z dzielenia wyrazu o indeksie n przez moduł.
declare(strict_types=1);

/**
 * @param list<int> $coefficients
 * @param list<int> $initialTerms
 */
function solveLinearRecurrence(
    array $coefficients,
    array $initialTerms,
    int $n,
    int $modulus,
): int {
    $k = count($coefficients);
    $power = array_fill(0, $k, array_fill(0, $k, 0));
    $state = [];
    // Jedynki nad przekątną przesuwają stan, a ostatni wiersz daje nowy wyraz.
    for ($i = 0; $i < $k - 1; $i++) {
        $power[$i][$i + 1] = 1;
    }
    for ($i = 0; $i < $k; $i++) {
        $power[$k - 1][$i] = reduceModulo($coefficients[$k - 1 - $i], $modulus);
        $state[] = [reduceModulo($initialTerms[$i], $modulus)];
    }
    // Iloczyn `power^n * state` nie zmienia się między obrotami pętli.
    while ($n > 0) {
        if ($n % 2 === 1) {
            $state = multiplyMatrices($power, $state, $modulus);
        }
        $power = multiplyMatrices($power, $power, $modulus);
        $n = intdiv($n, 2);
    }
    return $state[0][0];
}

/**
 * @param list<list<int>> $left
 * @param list<list<int>> $right
 * @return list<list<int>>
 */
function multiplyMatrices(array $left, array $right, int $modulus): array
{
    $product = [];
    foreach ($left as $i => $row) {
        foreach (array_keys($right[0]) as $j) {
            $sum = 0;
            // Reszta po każdym dodawaniu utrzymuje sumę w 64 bitach.
            foreach ($row as $t => $value) {
                $sum = ($sum + $value * $right[$t][$j]) % $modulus;
            }
            $product[$i][$j] = $sum;
        }
    }
    return $product;
}

function reduceModulo(int $value, int $modulus): int
{
    return (($value % $modulus) + $modulus) % $modulus;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $numbers = array_map('intval', $tokens);
    [$k, $n, $modulus] = $numbers;
    [$coefficients, $terms] = array_chunk(array_slice($numbers, 3), $k);
    echo solveLinearRecurrence($coefficients, $terms, $n, $modulus), PHP_EOL;
}

main();
