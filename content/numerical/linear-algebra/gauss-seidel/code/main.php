<?php
// Metody Jacobiego i Gaussa-Seidla: iteracyjnie rozwiązują układ Ax = b.
// Wejście: n, dokładność, limit iteracji, a potem n wierszy macierzy [A | b].
// Wyjście: dla każdej z metod liczba iteracji i niewiadome albo BRAK.
declare(strict_types=1);

// Większa zmiana oznacza rozbieżność: przerywamy przed przepełnieniem.
const DIVERGENCE_LIMIT = 1e100;

enum Method
{
    case Jacobi;
    case GaussSeidel;
}

final class Solution
{
    public function __construct(
        public readonly array $x,
        public readonly int $iterationCount,
    ) {}
}

function solveIteratively(
    Method $method,
    array $a,
    array $b,
    float $tolerance,
    int $maxIterations,
): ?Solution {
    foreach ($a as $i => $row) {
        if ($row[$i] == 0) {
            return null;
        }
    }
    $x = array_fill(0, count($b), 0.0);
    for ($iteration = 1; $iteration <= $maxIterations; $iteration++) {
        $previous = $x;
        $maxChange = 0.0;
        foreach ($a as $i => $row) {
            // Jacobi czyta kopię sprzed iteracji, a Gauss-Seidel bieżące x.
            $source = $method === Method::Jacobi ? $previous : $x;
            $total = 0.0;
            foreach ($row as $j => $coefficient) {
                if ($j !== $i) {
                    $total += $coefficient * $source[$j];
                }
            }
            $x[$i] = ($b[$i] - $total) / $row[$i];
            $maxChange = max($maxChange, abs($x[$i] - $previous[$i]));
            if ($maxChange > DIVERGENCE_LIMIT) {
                return null;
            }
        }
        if ($maxChange < $tolerance) {
            return new Solution($x, $iteration);
        }
    }
    return null;
}

function formatSolution(Solution $solution): string
{
    $line = (string) $solution->iterationCount;
    foreach ($solution->x as $value) {
        $line .= sprintf(' %.6F', $value);
    }
    return $line;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $n = (int) $tokens[0];
    $tolerance = (float) $tokens[1];
    $maxIterations = (int) $tokens[2];
    $rows = array_chunk(array_map('floatval', array_slice($tokens, 3)), $n + 1);
    $a = array_map(fn(array $row): array => array_slice($row, 0, $n), $rows);
    $b = array_column($rows, $n);
    foreach (Method::cases() as $method) {
        $solution = solveIteratively(
            $method,
            $a,
            $b,
            $tolerance,
            $maxIterations,
        );
        echo $solution === null ? 'BRAK' : formatSolution($solution), "\n";
    }
}

main();
