<?php
// Sito segmentowe: wyznacza liczby pierwsze z przedziału od a do b.
// Wejście: liczby całkowite a i b, gdzie 0 <= a <= b.
// Wyjście: ile jest liczb pierwszych, a w drugim wierszu ich lista.
declare(strict_types=1);

const MIN_SEGMENT_SIZE = 32768;

/** @return list<int> */
function findBasePrimes(int $limit): array
{
    $primes = [];
    $isPrime = array_fill(0, $limit + 1, true);
    for ($p = 2; $p <= $limit; $p++) {
        if ($isPrime[$p]) {
            $primes[] = $p;
            for ($multiple = $p * $p; $multiple <= $limit; $multiple += $p) {
                $isPrime[$multiple] = false;
            }
        }
    }
    return $primes;
}

/**
 * @param list<int> $basePrimes
 * @return list<int>
 */
function sieveSegment(int $left, int $right, array $basePrimes): array
{
    $isPrime = array_fill(0, $right - $left + 1, true);
    foreach ($basePrimes as $p) {
        // Pierwsza wielokrotność p od $left wzwyż, ale nie mniejsza od p * p.
        $start = max($p * $p, intdiv($left + $p - 1, $p) * $p);
        for ($multiple = $start; $multiple <= $right; $multiple += $p) {
            $isPrime[$multiple - $left] = false;
        }
    }
    $primes = [];
    for ($x = $left; $x <= $right; $x++) {
        if ($isPrime[$x - $left]) {
            $primes[] = $x;
        }
    }
    return $primes;
}

/** @return list<int> */
function segmentedSieve(int $a, int $b): array
{
    $limit = (int) sqrt($b);
    $basePrimes = findBasePrimes($limit);
    $segmentSize = max($limit, MIN_SEGMENT_SIZE);
    $primes = [];
    // Zera i jedynki nic by nie wykreśliło, więc je pomijamy.
    for ($left = max($a, 2); $left <= $b; $left += $segmentSize) {
        $right = min($left + $segmentSize - 1, $b);
        array_push($primes, ...sieveSegment($left, $right, $basePrimes));
    }
    return $primes;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    [$a, $b] = array_map('intval', $tokens);
    $primes = segmentedSieve($a, $b);
    echo count($primes), PHP_EOL;
    echo implode(' ', $primes), PHP_EOL;
}

main();
