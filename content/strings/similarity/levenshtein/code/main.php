<?php
// Odległość Levenshteina: najmniej operacji zmieniających napis a w napis b.
// Wejście: dwa wiersze, a i b.
// Wyjście: odległość, a pod nią decyzje: = zostaw, Z zamień, U usuń, W wstaw.
declare(strict_types=1);

const KEEP = '=';
const REPLACE = 'Z';
const DELETE = 'U';
const INSERT = 'W';

/**
 * Samą odległość, bez decyzji, podaje też wbudowana funkcja `levenshtein`.
 *
 * @return array{int, string} odległość i ciąg decyzji, który ją osiąga
 */
function computeLevenshtein(string $a, string $b): array
{
    $n = strlen($a);
    $m = strlen($b);
    $previous = range(0, $m);
    // $moves[$i][$j] to ostatnia decyzja dla prefiksów długości $i oraz $j.
    $moves = [str_repeat(INSERT, $m + 1)];
    for ($i = 1; $i <= $n; $i++) {
        $current = [$i];
        $rowMoves = DELETE;
        for ($j = 1; $j <= $m; $j++) {
            $isEqual = $a[$i - 1] === $b[$j - 1];
            $cost = $previous[$j - 1] + ($isEqual ? 0 : 1);
            $move = $isEqual ? KEEP : REPLACE;
            if ($previous[$j] + 1 < $cost) {
                $cost = $previous[$j] + 1;
                $move = DELETE;
            }
            if ($current[$j - 1] + 1 < $cost) {
                $cost = $current[$j - 1] + 1;
                $move = INSERT;
            }
            $current[] = $cost;
            $rowMoves .= $move;
        }
        $moves[] = $rowMoves;
        $previous = $current;
    }
    return [$previous[$m], traceScript($moves, $n, $m)];
}

/** @param list<string> $moves */
function traceScript(array $moves, int $i, int $j): string
{
    $script = '';
    while ($i > 0 || $j > 0) {
        $move = $moves[$i][$j];
        $script .= $move;
        // Wstawienie nie zużywa znaku z a, usunięcie nie zużywa znaku z b.
        if ($move !== INSERT) {
            $i--;
        }
        if ($move !== DELETE) {
            $j--;
        }
    }
    return strrev($script);
}

function main(): void
{
    $a = rtrim((string) fgets(STDIN), "\r\n");
    $b = rtrim((string) fgets(STDIN), "\r\n");
    [$distance, $script] = computeLevenshtein($a, $b);
    echo $distance, PHP_EOL, $script, PHP_EOL;
}

main();
