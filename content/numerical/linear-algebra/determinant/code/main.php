<?php
// Wyznacznik macierzy: oblicza go eliminacją Gaussa.
// Wejście: n, potem n wierszy po n liczb rzeczywistych.
// Wyjście: wyznacznik z sześcioma cyframi po kropce.
declare(strict_types=1);

// Nadpisuje podaną macierz.
function computeDeterminant(array &$a): float
{
    $n = count($a);
    $determinant = 1.0;
    for ($k = 0; $k < $n; $k++) {
        $pivotRow = $k;
        for ($i = $k + 1; $i < $n; $i++) {
            if (abs($a[$i][$k]) > abs($a[$pivotRow][$k])) {
                $pivotRow = $i;
            }
        }
        // Progu nie stosujemy: mały czynnik nie oznacza małego iloczynu.
        if ($a[$pivotRow][$k] == 0) {
            return 0.0;
        }
        if ($pivotRow !== $k) {
            [$a[$k], $a[$pivotRow]] = [$a[$pivotRow], $a[$k]];
            $determinant = -$determinant;
        }
        $determinant *= $a[$k][$k];
        // Odejmowanie wielokrotności wiersza zachowuje wyznacznik.
        for ($i = $k + 1; $i < $n; $i++) {
            $multiplier = $a[$i][$k] / $a[$k][$k];
            for ($j = $k; $j < $n; $j++) {
                $a[$i][$j] -= $multiplier * $a[$k][$j];
            }
        }
    }
    return $determinant;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $n = (int) array_shift($tokens);
    $a = array_chunk(array_map('floatval', $tokens), $n);
    printf("%.6F\n", computeDeterminant($a));
}

main();
