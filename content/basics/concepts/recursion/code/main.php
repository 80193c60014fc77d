<?php
// Rekurencja: sumuje tablicę, skracając ją o element lub dzieląc na połowy.
// Wejście: n, a potem n liczb całkowitych.
// Wyjście: suma z pierwszej metody, a pod nią suma z drugiej.
declare(strict_types=1);

// Sumuje $count pierwszych elementów. Zajmuje $count + 1 ramek stosu.
function sumPrefix(array $values, int $count): int
{
    if ($count === 0) {
        return 0;
    }
    return sumPrefix($values, $count - 1) + $values[$count - 1];
}

// Sumuje fragment [$left, $right). Głębokość rekurencji jest logarytmiczna.
function sumRange(array $values, int $left, int $right): int
{
    if ($left === $right) {
        return 0;
    }
    // Jednego elementu nie da się podzielić na dwa krótsze fragmenty.
    if ($right - $left === 1) {
        return $values[$left];
    }
    $middle = intdiv($left + $right, 2);
    $leftSum = sumRange($values, $left, $middle);
    $rightSum = sumRange($values, $middle, $right);
    return $leftSum + $rightSum;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $count = (int) $tokens[0];
    $values = array_map('intval', array_slice($tokens, 1, $count));
    echo sumPrefix($values, $count), PHP_EOL;
    echo sumRange($values, 0, $count), PHP_EOL;
}

main();
