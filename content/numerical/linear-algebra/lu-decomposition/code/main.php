<?php
// Rozkład LU: znajduje PA = LU i rozwiązuje wiele układów Ax = b.
// Wejście: n i q, potem n wierszy macierzy A oraz q wektorów b.
// Wyjście: permutacja, wspólna tablica L i U oraz q rozwiązań albo BRAK.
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

// Zastępuje macierz czynnikami: L pod przekątną, U na niej i nad nią.
// Zwraca permutację wierszy albo `null` dla macierzy osobliwej.
function decomposeLu(array &$a): ?array
{
    $n = count($a);
    $permutation = array_keys($a);
    $tolerances = computeTolerances($a);
    for ($k = 0; $k < $n; $k++) {
        $r = $k;
        for ($i = $k + 1; $i < $n; $i++) {
            if (abs($a[$i][$k]) > abs($a[$r][$k])) {
                $r = $i;
            }
        }
        if (abs($a[$r][$k]) <= $tolerances[$k]) {
            return null;
        }
        // Zamieniamy całe wiersze, razem z zapisanymi mnożnikami.
        [$a[$k], $a[$r]] = [$a[$r], $a[$k]];
        $index = $permutation[$k];
        $permutation[$k] = $permutation[$r];
        $permutation[$r] = $index;
        for ($i = $k + 1; $i < $n; $i++) {
            $a[$i][$k] /= $a[$k][$k];
            for ($j = $k + 1; $j < $n; $j++) {
                $a[$i][$j] -= $a[$i][$k] * $a[$k][$j];
            }
        }
    }
    return $permutation;
}

function solveSystem(array $lu, array $permutation, array $b): array
{
    $n = count($lu);
    $x = [];
    // W przód: Ly = Pb. Wektor y powstaje w tablicy x.
    foreach ($permutation as $i => $index) {
        $x[$i] = $b[$index];
        for ($j = 0; $j < $i; $j++) {
            $x[$i] -= $lu[$i][$j] * $x[$j];
        }
    }
    // Wstecz: Ux = y.
    for ($i = $n - 1; $i >= 0; $i--) {
        for ($j = $i + 1; $j < $n; $j++) {
            $x[$i] -= $lu[$i][$j] * $x[$j];
        }
        $x[$i] /= $lu[$i][$i];
    }
    return $x;
}

function printVector(array $vector): void
{
    $formatValue = fn(float $value): string => sprintf('%.6F', $value);
    echo implode(' ', array_map($formatValue, $vector)), "\n";
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $n = (int) $tokens[0];
    $rows = array_chunk(array_map('floatval', array_slice($tokens, 2)), $n);
    $a = array_slice($rows, 0, $n);
    $permutation = decomposeLu($a);
    if ($permutation === null) {
        echo "BRAK\n";
        return;
    }
    echo implode(' ', $permutation), "\n";
    foreach ($a as $row) {
        printVector($row);
    }
    foreach (array_slice($rows, $n) as $b) {
        printVector(solveSystem($a, $permutation, $b));
    }
}

main();
