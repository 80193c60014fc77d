<?php
// Funkcja Möbiusa: pojedyncze wartości, sito i pary względnie pierwsze.
// Wejście: q i m, a potem q liczb.
// Wyjście: wartości dla tych liczb, wartości dla 1, ..., m i liczba par.
declare(strict_types=1);

function computeMobius(int $n): int
{
    $sign = 1;
    for ($p = 2; $p * $p <= $n; $p++) {
        if ($n % $p === 0) {
            $n = intdiv($n, $p);
            if ($n % $p === 0) {
                return 0;
            }
            $sign = -$sign;
        }
    }
    // Czynnik pierwszy, który został w $n, też zmienia znak.
    return $n > 1 ? -$sign : $sign;
}

function sieveMobius(int $limit): array
{
    $mobius = array_fill(1, $limit, 0);
    $mobius[1] = 1;
    // Wartości dla dzielników liczby większej od 1 sumują się do zera.
    for ($d = 1; 2 * $d <= $limit; $d++) {
        for ($multiple = 2 * $d; $multiple <= $limit; $multiple += $d) {
            $mobius[$multiple] -= $mobius[$d];
        }
    }
    return $mobius;
}

function countCoprimePairs(array $mobius, int $limit): int
{
    $pairCount = 0;
    for ($d = 1; $d <= $limit; $d++) {
        // Każda para wielokrotności $d wnosi do sumy $mobius[$d].
        $pairCount += $mobius[$d] * intdiv($limit, $d) ** 2;
    }
    return $pairCount;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $limit = (int) $tokens[1];
    $numbers = array_map('intval', array_slice($tokens, 2));
    $mobius = sieveMobius($limit);
    echo implode(' ', array_map('computeMobius', $numbers)), PHP_EOL;
    echo implode(' ', $mobius), PHP_EOL;
    echo countCoprimePairs($mobius, $limit), PHP_EOL;
}

main();
