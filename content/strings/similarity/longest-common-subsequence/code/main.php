<?php
// Najdłuższy wspólny podciąg dwóch napisów (przerwy są dozwolone).
// Wejście: dwa wiersze, a i b.
// Wyjście: długość podciągu, a pod nią sam podciąg.
declare(strict_types=1);

const DIAGONAL = 'D';
const UP = 'U';
const LEFT = 'L';

function findLcs(string $a, string $b): string
{
    $n = strlen($a);
    $m = strlen($b);
    // Element tablicy zajmuje w PHP co najmniej 16 bajtów. Dlatego z długości
    // zostawiamy dwa wiersze, a kierunki powrotu zapisujemy jako znaki napisów.
    $previous = array_fill(0, $m + 1, 0);
    $moves = array_fill(0, $n + 1, str_repeat(' ', $m + 1));
    for ($i = 1; $i <= $n; $i++) {
        $current = [0];
        for ($j = 1; $j <= $m; $j++) {
            if ($a[$i - 1] === $b[$j - 1]) {
                $current[$j] = $previous[$j - 1] + 1;
                $moves[$i][$j] = DIAGONAL;
            } elseif ($previous[$j] >= $current[$j - 1]) {
                $current[$j] = $previous[$j];
                $moves[$i][$j] = UP;
            } else {
                $current[$j] = $current[$j - 1];
                $moves[$i][$j] = LEFT;
            }
        }
        $previous = $current;
    }

    // Wracając od ostatniego pola, poznajemy znaki podciągu od końca.
    $characters = '';
    [$i, $j] = [$n, $m];
    while ($i > 0 && $j > 0) {
        if ($moves[$i][$j] === DIAGONAL) {
            $characters .= $a[$i - 1];
            $i--;
            $j--;
        } elseif ($moves[$i][$j] === UP) {
            $i--;
        } else {
            $j--;
        }
    }
    return strrev($characters);
}

function main(): void
{
    $a = rtrim((string) fgets(STDIN), "\r\n");
    $b = rtrim((string) fgets(STDIN), "\r\n");
    $subsequence = findLcs($a, $b);
    echo strlen($subsequence), PHP_EOL, $subsequence, PHP_EOL;
}

main();
