<?php
// Eliminacja Gaussa: rozwiązuje układ n równań liniowych z n niewiadomymi.
// Wejście: n, potem n wierszy: współczynniki i wyraz wolny równania.
// Wyjście: niewiadome, BRAK (układ sprzeczny) albo INF (nieoznaczony).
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

// Sprowadza macierz do postaci schodkowej i zwraca rząd jej lewej części.
function gaussianElimination(array &$a, array $tolerances): int
{
    $n = count($a);
    $rank = 0;
    for ($k = 0; $k < $n; $k++) {
        // Największy element główny daje mnożniki o module najwyżej 1.
        $pivotRow = $rank;
        for ($i = $rank + 1; $i < $n; $i++) {
            if (abs($a[$i][$k]) > abs($a[$pivotRow][$k])) {
                $pivotRow = $i;
            }
        }
        if (abs($a[$pivotRow][$k]) <= $tolerances[$k]) {
            continue;
        }
        [$a[$rank], $a[$pivotRow]] = [$a[$pivotRow], $a[$rank]];
        for ($i = $rank + 1; $i < $n; $i++) {
            $multiplier = $a[$i][$k] / $a[$rank][$k];
            for ($j = $k; $j <= $n; $j++) {
                $a[$i][$j] -= $multiplier * $a[$rank][$j];
            }
        }
        $rank++;
    }
    return $rank;
}

// Wymaga postaci schodkowej o rzędzie n.
function substituteBack(array $a): array
{
    $n = count($a);
    $x = array_column($a, $n);
    for ($i = $n - 1; $i >= 0; $i--) {
        for ($j = $i + 1; $j < $n; $j++) {
            $x[$i] -= $a[$i][$j] * $x[$j];
        }
        $x[$i] /= $a[$i][$i];
    }
    return $x;
}

// Wiersze bez elementu głównego to równania postaci 0 = c.
function isConsistent(array $a, int $rank, float $tolerance): bool
{
    foreach (array_slice($a, $rank) as $row) {
        if (abs(end($row)) > $tolerance) {
            return false;
        }
    }
    return true;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $n = (int) array_shift($tokens);
    $a = array_chunk(array_map('floatval', $tokens), $n + 1);
    $tolerances = computeTolerances($a);
    $rank = gaussianElimination($a, $tolerances);
    if ($rank < $n) {
        echo isConsistent($a, $rank, $tolerances[$n]) ? "INF\n" : "BRAK\n";
        return;
    }
    $formatValue = fn(float $value): string => sprintf('%.6F', $value);
    echo implode(' ', array_map($formatValue, substituteBack($a))), "\n";
}

main();
