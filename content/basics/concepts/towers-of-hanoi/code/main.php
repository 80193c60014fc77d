<?php
// Wieże Hanoi: przenosi wieżę ze słupka A na C w najmniejszej liczbie ruchów.
// Wejście: liczba krążków n.
// Wyjście: ruchy (krążek, skąd, dokąd), a na końcu ich liczba.
declare(strict_types=1);

// Przekazuje kolejne ruchy do $onMove i zwraca ich liczbę.
function solveHanoi(
    int $n,
    string $source,
    string $target,
    string $auxiliary,
    callable $onMove,
): int {
    if ($n === 0) {
        return 0;
    }
    $before = solveHanoi($n - 1, $source, $auxiliary, $target, $onMove);
    // Mniejsze krążki leżą na słupku pomocniczym, więc ruch jest dozwolony.
    $onMove($n, $source, $target);
    $after = solveHanoi($n - 1, $auxiliary, $target, $source, $onMove);
    return $before + 1 + $after;
}

function printMove(int $disk, string $source, string $target): void
{
    echo "$disk $source $target\n";
}

function main(): void
{
    $n = (int) trim(stream_get_contents(STDIN));
    $moveCount = solveHanoi($n, 'A', 'C', 'B', printMove(...));
    echo $moveCount, "\n";
}

main();
