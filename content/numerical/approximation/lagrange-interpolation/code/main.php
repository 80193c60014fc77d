<?php
// Interpolacja Lagrange'a: oblicza wartości wielomianu interpolacyjnego.
// Wejście: n i q, potem n par x y, a na końcu q argumentów.
// Wyjście: q wartości wielomianu albo BRAK, gdy węzeł się powtarza.
declare(strict_types=1);

// Każdy punkt jest parą [x, y].
function interpolateLagrange(array $points, float $t): float
{
    $total = 0.0;
    foreach ($points as $i => [$x, $y]) {
        // Waga wynosi 1 w węźle i, a 0 w każdym innym węźle.
        $weight = 1.0;
        foreach ($points as $j => [$otherX]) {
            if ($j !== $i) {
                $weight *= ($t - $otherX) / ($x - $otherX);
            }
        }
        $total += $y * $weight;
    }
    return $total;
}

function hasDuplicateNodes(array $points): bool
{
    $nodes = array_unique(array_column($points, 0), SORT_NUMERIC);
    return count($nodes) < count($points);
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $n = (int) $tokens[0];
    $queryCount = (int) $tokens[1];
    $numbers = array_map('floatval', array_slice($tokens, 2));
    $points = array_chunk(array_slice($numbers, 0, 2 * $n), 2);
    if (hasDuplicateNodes($points)) {
        echo "BRAK\n";
        return;
    }
    foreach (array_slice($numbers, 2 * $n, $queryCount) as $t) {
        printf("%.6F\n", interpolateLagrange($points, $t));
    }
}

main();
