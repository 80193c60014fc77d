<?php
// Wydawanie reszty metodą dynamiczną: najmniej monet o danej sumie.
// Wejście: n i kwota, a potem n dodatnich nominałów.
// Wyjście: liczba monet, a pod nią ich nominały, albo samo -1.
declare(strict_types=1);

/**
 * @param list<int> $coins
 * @return list<int>|null wydane monety albo null, gdy kwoty nie da się wydać
 */
function makeChange(array $coins, int $amount): ?array
{
    // Tylu monet nie ma żaden zestaw, więc ta liczba zastępuje nieskończoność.
    $unreachable = $amount + 1;
    $fewest = array_fill(0, $amount + 1, $unreachable);
    $lastCoin = array_fill(0, $amount + 1, 0);
    $fewest[0] = 0;
    for ($x = 1; $x <= $amount; $x++) {
        foreach ($coins as $coin) {
            if ($coin <= $x && $fewest[$x - $coin] + 1 < $fewest[$x]) {
                $fewest[$x] = $fewest[$x - $coin] + 1;
                $lastCoin[$x] = $coin;
            }
        }
    }
    if ($fewest[$amount] === $unreachable) {
        return null;
    }

    $change = [];
    // Zapisany nominał prowadzi do kwoty, która wymaga o monetę mniej.
    for ($x = $amount; $x > 0; $x -= $lastCoin[$x]) {
        $change[] = $lastCoin[$x];
    }
    return $change;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $numbers = array_map('intval', $tokens);
    [$count, $amount] = $numbers;
    $change = makeChange(array_slice($numbers, 2, $count), $amount);
    if ($change === null) {
        echo -1, PHP_EOL;
        return;
    }
    echo count($change), PHP_EOL;
    echo implode(' ', $change), PHP_EOL;
}

main();
