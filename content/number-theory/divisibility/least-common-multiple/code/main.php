<?php
// Najmniejsza wspólna wielokrotność: oblicza NWW za pomocą NWD.
// Wejście: n, a potem n liczb całkowitych.
// Wyjście: NWW wszystkich liczb.
declare(strict_types=1);

function computeGcd(int $a, int $b): int
{
    while ($b !== 0) {
        [$a, $b] = [$b, $a % $b];
    }
    return abs($a);
}

function computeLcm(int $a, int $b): int
{
    if ($a === 0 || $b === 0) {
        return 0;
    }
    // Najpierw dzielimy, bo zbyt duży iloczyn zmieniłby typ na `float`.
    return abs(intdiv($a, computeGcd($a, $b)) * $b);
}

/** @param list<int> $values */
function computeLcmOfAll(array $values): int
{
    return array_reduce($values, computeLcm(...), 1);
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $count = (int) $tokens[0];
    $values = array_map('intval', array_slice($tokens, 1, $count));
    echo computeLcmOfAll($values), PHP_EOL;
}

main();
