<?php
// Algorytm k-średnich: dzieli punkty na k skupień wokół ich średnich.
// Wejście: n, d, k, potem n punktów i k środków początkowych, po d liczb.
// Wyjście: koszt, numery skupień kolejnych punktów i końcowe środki.
declare(strict_types=1);

/**
 * @param list<float> $a
 * @param list<float> $b
 */
function computeSquaredDistance(array $a, array $b): float
{
    $sum = 0.0;
    foreach ($a as $axis => $value) {
        $sum += ($value - $b[$axis]) ** 2;
    }
    return $sum;
}

/**
 * Przy remisie wybiera środek o mniejszym numerze.
 *
 * @param list<float> $point
 * @param list<list<float>> $centers
 */
function findNearestCenter(array $point, array $centers): int
{
    $distances = [];
    foreach ($centers as $center) {
        $distances[] = computeSquaredDistance($point, $center);
    }
    return array_search(min($distances), $distances, true);
}

/**
 * @param list<list<float>> $members
 * @return list<float>
 */
function computeMean(array $members): array
{
    $mean = [];
    foreach (array_keys($members[0]) as $axis) {
        $mean[] = array_sum(array_column($members, $axis)) / count($members);
    }
    return $mean;
}

/**
 * Zwraca koszt, numery skupień i końcowe środki.
 *
 * @param list<list<float>> $points
 * @param list<list<float>> $centers
 * @return array{float, list<int>, list<list<float>>}
 */
function runKMeans(array $points, array $centers): array
{
    $assignment = [];
    while (true) {
        $nearest = [];
        $clusters = [];
        foreach ($points as $i => $point) {
            $nearest[$i] = findNearestCenter($point, $centers);
            $clusters[$nearest[$i]][] = $point;
        }
        if ($nearest === $assignment) {
            break;
        }
        $assignment = $nearest;
        // Pustych skupień nie ma w tablicy, więc ich środki zostają.
        foreach ($clusters as $j => $members) {
            $centers[$j] = computeMean($members);
        }
    }
    $cost = 0.0;
    foreach ($points as $i => $point) {
        $cost += computeSquaredDistance($point, $centers[$assignment[$i]]);
    }
    return [$cost, $assignment, $centers];
}

function formatReal(float $value): string
{
    return sprintf('%.4F', $value);
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    [$count, $dimension] = array_map(intval(...), array_splice($tokens, 0, 3));
    $rows = array_chunk(array_map(floatval(...), $tokens), $dimension);
    $points = array_slice($rows, 0, $count);
    $initialCenters = array_slice($rows, $count);

    [$cost, $assignment, $centers] = runKMeans($points, $initialCenters);

    echo formatReal($cost), PHP_EOL;
    echo implode(' ', $assignment), PHP_EOL;
    foreach ($centers as $center) {
        echo implode(' ', array_map(formatReal(...), $center)), PHP_EOL;
    }
}

main();
