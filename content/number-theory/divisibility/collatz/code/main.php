<?php
// Problem Collatza: wyznacza ciąg liczby n i najdłuższy z ciągów liczb 1..n.
// Wejście: dodatnia liczba całkowita n.
// Wyjście: ciąg; liczba jego kroków; początek i liczba kroków najdłuższego.
declare(strict_types=1);

function computeNextTerm(int $term): int
{
    return $term % 2 === 0 ? intdiv($term, 2) : 3 * $term + 1;
}

/** @return list<int> */
function collatzSequence(int $start): array
{
    $terms = [$start];
    $term = $start;
    while ($term !== 1) {
        $term = computeNextTerm($term);
        $terms[] = $term;
    }
    return $terms;
}

/** @return array{int, int} */
function findLongestSequence(int $n): array
{
    $stepCounts = array_fill(0, $n + 1, 0);
    $bestStart = 1;
    for ($start = 2; $start <= $n; $start++) {
        $term = $start;
        $stepCount = 0;
        while ($term >= $start) {
            $term = computeNextTerm($term);
            $stepCount++;
        }
        // Wyniki liczb mniejszych od $start są już w tablicy.
        $stepCounts[$start] = $stepCount + $stepCounts[$term];
        if ($stepCounts[$start] > $stepCounts[$bestStart]) {
            $bestStart = $start;
        }
    }
    return [$bestStart, $stepCounts[$bestStart]];
}

function main(): void
{
    $n = (int) stream_get_contents(STDIN);
    $terms = collatzSequence($n);
    echo implode(' ', $terms), PHP_EOL;
    echo count($terms) - 1, PHP_EOL;
    echo implode(' ', findLongestSequence($n)), PHP_EOL;
}

main();
