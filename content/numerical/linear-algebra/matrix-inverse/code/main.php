<?php
// Macierz odwrotna: wyznacza ją metodą Gaussa-Jordana.
// Wejście: n, potem n wierszy po n liczb rzeczywistych.
// Wyjście: wiersze macierzy odwrotnej albo BRAK dla macierzy osobliwej.
declare(strict_types=1);

// Względny próg zera, z zapasem na narastanie błędów zaokrągleń.
const EPSILON = 1e-11;

// Próg zera każdej kolumny, proporcjonalny do jej największego modułu.
function computeTolerances(array $a): array
{
    $tolerances = [];
    foreach (array_keys($a[0]) as $j) {
        $tolerances[] = EPSILON * max(array_map('abs', array_column($a, $j)));
    }
    return $tolerances;
}

// Dla macierzy osobliwej zwraca `null`.
function invertMatrix(array $matrix): ?array
{
    $n = count($matrix);
    // Z prawej strony dopisujemy macierz jednostkową.
    $a = [];
    foreach ($matrix as $i => $row) {
        $a[$i] = array_pad($row, 2 * $n, 0.0);
        $a[$i][$n + $i] = 1.0;
    }
    $tolerances = computeTolerances($matrix);
    for ($k = 0; $k < $n; $k++) {
        $pivotRow = $k;
        for ($i = $k + 1; $i < $n; $i++) {
            if (abs($a[$i][$k]) > abs($a[$pivotRow][$k])) {
                $pivotRow = $i;
            }
        }
        $pivot = $a[$pivotRow][$k];
        if (abs($pivot) <= $tolerances[$k]) {
            return null;
        }
        [$a[$k], $a[$pivotRow]] = [$a[$pivotRow], $a[$k]];
        for ($j = $k; $j < 2 * $n; $j++) {
            $a[$k][$j] /= $pivot;
        }
        // Zerujemy kolumnę zarówno pod przekątną, jak i nad nią.
        for ($i = 0; $i < $n; $i++) {
            if ($i === $k) {
                continue;
            }
            $multiplier = $a[$i][$k];
            for ($j = $k; $j < 2 * $n; $j++) {
                $a[$i][$j] -= $multiplier * $a[$k][$j];
            }
        }
    }
    return array_map(fn(array $row): array => array_slice($row, $n), $a);
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $n = (int) array_shift($tokens);
    $inverse = invertMatrix(array_chunk(array_map('floatval', $tokens), $n));
    if ($inverse === null) {
        echo "BRAK\n";
        return;
    }
    $rowFormat = implode(' ', array_fill(0, $n, '%.6F')) . "\n";
    foreach ($inverse as $row) {
        vprintf($rowFormat, $row);
    }
}

main();
