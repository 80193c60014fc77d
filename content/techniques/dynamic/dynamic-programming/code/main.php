<?php
// Programowanie dynamiczne: najtańsza trasa po planszy, w prawo i w dół.
// Wejście: n i m, a potem n wierszy po m kosztów.
// Wyjście: koszt trasy, a pod nim jej kroki (D: w dół, P: w prawo).
declare(strict_types=1);

/**
 * @param list<list<int>> $costs
 * @return list<list<int>> koszt najtańszego dojścia do każdego pola
 */
function computeCheapestTotals(array $costs): array
{
    $totals = $costs;
    // Idziemy wierszami, więc górny i lewy sąsiad mają już swoje wyniki.
    for ($i = 0; $i < count($costs); $i++) {
        for ($j = 0; $j < count($costs[$i]); $j++) {
            if ($i > 0 && $j > 0) {
                $totals[$i][$j] += min(
                    $totals[$i - 1][$j],
                    $totals[$i][$j - 1],
                );
            } elseif ($i > 0) {
                $totals[$i][$j] += $totals[$i - 1][$j];
            } elseif ($j > 0) {
                $totals[$i][$j] += $totals[$i][$j - 1];
            }
        }
    }
    return $totals;
}

/** @param list<list<int>> $totals */
function restoreRoute(array $totals): string
{
    $i = count($totals) - 1;
    $j = count($totals[0]) - 1;
    $moves = '';
    // Cofamy się z mety, zawsze do sąsiada o tańszym dojściu.
    while ($i > 0 || $j > 0) {
        if (
            $j === 0 ||
            ($i > 0 && $totals[$i - 1][$j] <= $totals[$i][$j - 1])
        ) {
            $moves .= 'D';
            $i--;
        } else {
            $moves .= 'P';
            $j--;
        }
    }
    return strrev($moves);
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $numbers = array_map('intval', $tokens);
    [$n, $m] = $numbers;
    $costs = array_chunk(array_slice($numbers, 2, $n * $m), $m);
    $totals = computeCheapestTotals($costs);
    echo $totals[$n - 1][$m - 1], PHP_EOL;
    echo restoreRoute($totals), PHP_EOL;
}

main();
