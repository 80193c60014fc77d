<?php
// Algorytm żółwia i zająca: cykl w ciągu x, f(x), f(f(x)), ...
// Wejście: pierwszy wyraz oraz c i m ze wzoru f(x) = (x * x + c) mod m.
// Wyjście: długość ogona i długość cyklu.
declare(strict_types=1);

/**
 * @param callable(int): int $f
 * @return array{int, int} długość ogona i długość cyklu
 */
function findCycle(callable $f, int $start): array
{
    $tortoise = $f($start);
    $hare = $f($f($start));
    while ($tortoise !== $hare) {
        $tortoise = $f($tortoise);
        $hare = $f($f($hare));
    }

    // Zając wyprzedza start o pełne okrążenia, więc w równym tempie
    // obaj dotrą do początku cyklu jednocześnie.
    $tortoise = $start;
    $tailLength = 0;
    while ($tortoise !== $hare) {
        $tortoise = $f($tortoise);
        $hare = $f($hare);
        $tailLength++;
    }

    // Żółw stoi, a zając mierzy jedno okrążenie.
    $hare = $f($tortoise);
    $cycleLength = 1;
    while ($tortoise !== $hare) {
        $hare = $f($hare);
        $cycleLength++;
    }
    return [$tailLength, $cycleLength];
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    [$start, $increment, $modulus] = array_map('intval', $tokens);
    $f = fn(int $x): int => ($x * $x + $increment) % $modulus;
    echo implode(' ', findCycle($f, $start)), PHP_EOL;
}

main();
