<?php
// Domknięcie przechodnie grafu skierowanego: algorytm Warshalla na bitach.
// Wejście: n i m, a potem m krawędzi skierowanych u v.
// Wyjście: macierz osiągalności, n wierszy po n zer i jedynek.
declare(strict_types=1);

const WORD_BITS = 8 * PHP_INT_SIZE;

/**
 * @param list<list<int>> $adjacency wiersze upakowane w słowa maszynowe
 * @return list<list<int>>
 */
function transitiveClosure(array $adjacency): array
{
    $reachable = $adjacency;
    $n = count($reachable);
    for ($k = 0; $k < $n; $k++) {
        for ($i = 0; $i < $n; $i++) {
            // Kto dochodzi do $k, dojdzie wszędzie tam, dokąd dochodzi $k.
            if (getBit($reachable[$i], $k) === 1) {
                foreach ($reachable[$k] as $index => $word) {
                    $reachable[$i][$index] |= $word;
                }
            }
        }
    }
    return $reachable;
}

/** @param list<int> $row */
function getBit(array $row, int $j): int
{
    $offset = $j % WORD_BITS;
    return ($row[intdiv($j, WORD_BITS)] >> $offset) & 1;
}

/** @param list<int> $row */
function setBit(array &$row, int $j): void
{
    $offset = $j % WORD_BITS;
    $row[intdiv($j, WORD_BITS)] |= 1 << $offset;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $numbers = array_map('intval', $tokens);
    [$n, $m] = $numbers;
    $wordsPerRow = intdiv($n + WORD_BITS - 1, WORD_BITS);
    $adjacency = array_fill(0, $n, array_fill(0, $wordsPerRow, 0));
    for ($i = 1; $i <= $m; $i++) {
        [$u, $v] = array_slice($numbers, 2 * $i, 2);
        setBit($adjacency[$u], $v);
    }

    foreach (transitiveClosure($adjacency) as $row) {
        $digits = array_map(fn(int $j) => getBit($row, $j), range(0, $n - 1));
        echo implode(' ', $digits), PHP_EOL;
    }
}

main();
