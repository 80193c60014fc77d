<?php
// Nawiasowanie iloczynu macierzy: wybiera najtańszą kolejność mnożeń.
// Wejście: liczba macierzy n (co najmniej 1), a potem n + 1 wymiarów.
// Wyjście: najmniejsza liczba mnożeń, a pod nią iloczyn z nawiasami.
declare(strict_types=1);

/**
 * @param list<int> $dimensions
 * @return array{int, list<list<int>>} koszt i tabela najlepszych cięć
 */
function findMatrixChainOrder(array $dimensions): array
{
    $n = count($dimensions) - 1;
    $costs = array_fill(0, $n, array_fill(0, $n, 0));
    $splits = array_fill(0, $n, array_fill(0, $n, 0));
    // Przedział korzysta tylko z krótszych, więc te liczymy wcześniej.
    for ($length = 2; $length <= $n; $length++) {
        for ($i = 0; $i + $length <= $n; $i++) {
            $j = $i + $length - 1;
            $resultSize = $dimensions[$i] * $dimensions[$j + 1];
            $costs[$i][$j] = PHP_INT_MAX;
            for ($k = $i; $k < $j; $k++) {
                $cost =
                    $costs[$i][$k] +
                    $costs[$k + 1][$j] +
                    $resultSize * $dimensions[$k + 1];
                if ($cost < $costs[$i][$j]) {
                    $costs[$i][$j] = $cost;
                    $splits[$i][$j] = $k;
                }
            }
        }
    }
    return [$costs[0][$n - 1], $splits];
}

/**
 * Lewy czynnik iloczynu $i..$j kończy się na macierzy $splits[$i][$j].
 *
 * @param list<list<int>> $splits
 */
function formatProduct(array $splits, int $i, int $j): string
{
    if ($i === $j) {
        return "A$i";
    }
    $left = formatProduct($splits, $i, $splits[$i][$j]);
    $right = formatProduct($splits, $splits[$i][$j] + 1, $j);
    return "($left $right)";
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $n = (int) $tokens[0];
    $dimensions = array_map('intval', array_slice($tokens, 1, $n + 1));
    [$cost, $splits] = findMatrixChainOrder($dimensions);
    echo $cost, PHP_EOL;
    echo formatProduct($splits, 0, $n - 1), PHP_EOL;
}

main();
