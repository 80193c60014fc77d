<?php
// Test Fermata: szuka losowej podstawy, która dowodzi złożoności liczby.
// Wejście: q, a potem q liczb od 1 do 10^18.
// Wyjście: dla każdej liczby TAK (prawdopodobnie pierwsza) albo NIE.
declare(strict_types=1);

const TRIAL_COUNT = 20;
const SEED = 12345;

// Iloczyn $a * $b może nie zmieścić się w 64 bitach. Mnożymy więc $a przez
// kolejne cyfry ósemkowe $b: wyniki pośrednie są mniejsze od 8 * $n.
function multiplyMod(int $a, int $b, int $n): int
{
    $product = 0;
    for (; $b > 0; $b >>= 3) {
        $product = ($product + $a * ($b & 7)) % $n;
        $a = ($a * 8) % $n;
    }
    return $product;
}

function powerMod(int $base, int $exponent, int $n): int
{
    $power = 1;
    for (; $exponent > 0; $exponent >>= 1) {
        if ($exponent % 2 === 1) {
            $power = multiplyMod($power, $base, $n);
        }
        $base = multiplyMod($base, $base, $n);
    }
    return $power;
}

// Liczba Carmichaela może przejść wszystkie próby, choć jest złożona.
function fermatTest(int $n, int $trialCount, int $seed): bool
{
    if ($n < 4) {
        return $n > 1;
    }
    $state = $seed;
    for ($trial = 0; $trial < $trialCount; $trial++) {
        // Generator MINSTD wybiera podstawę od 2 do $n - 2.
        $state = ($state * 48271) % 2147483647;
        $base = 2 + ($state % ($n - 3));
        if (powerMod($base, $n - 1, $n) !== 1) {
            return false;
        }
    }
    return true;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    foreach (array_map('intval', array_slice($tokens, 1)) as $n) {
        echo fermatTest($n, TRIAL_COUNT, SEED) ? 'TAK' : 'NIE', PHP_EOL;
    }
}

main();
