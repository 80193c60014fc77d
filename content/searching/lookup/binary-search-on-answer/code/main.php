<?php
// Wyszukiwanie binarne po wyniku: dobiera ładowność promu.
// Wejście: n i limit kursów k, a potem masy n kolejnych pojazdów.
// Wyjście: najmniejsza ładowność, przy której wystarcza k kursów.
declare(strict_types=1);

/**
 * Zwraca najmniejszą liczbę z [$left, $right], która spełnia warunek.
 * Warunek musi być monotoniczny i prawdziwy dla $right.
 *
 * @param callable(int): bool $isFeasible
 */
function binarySearchOnAnswer(int $left, int $right, callable $isFeasible): int
{
    while ($left < $right) {
        $middle = $left + intdiv($right - $left, 2);
        if ($isFeasible($middle)) {
            $right = $middle;
        } else {
            $left = $middle + 1;
        }
    }
    return $left;
}

/**
 * Zakłada, że żadna masa nie przekracza $capacity.
 *
 * @param list<int> $weights
 */
function countTrips(array $weights, int $capacity): int
{
    $tripCount = 1;
    $load = 0;
    foreach ($weights as $weight) {
        if ($load + $weight > $capacity) {
            $tripCount++;
            $load = 0;
        }
        $load += $weight;
    }
    return $tripCount;
}

/** @param list<int> $weights */
function findMinCapacity(array $weights, int $tripLimit): int
{
    if ($weights === []) {
        return 0;
    }
    $fitsTripLimit = function (int $capacity) use ($weights, $tripLimit): bool {
        return countTrips($weights, $capacity) <= $tripLimit;
    };
    $totalWeight = array_sum($weights);
    return binarySearchOnAnswer(max($weights), $totalWeight, $fitsTripLimit);
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $numbers = array_map('intval', $tokens);
    [$count, $tripLimit] = $numbers;
    echo findMinCapacity(array_slice($numbers, 2, $count), $tripLimit), PHP_EOL;
}

main();
