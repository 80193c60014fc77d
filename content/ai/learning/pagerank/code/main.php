<?php
// PageRank: wyznacza rangi stron metodą potęgową.
// Wejście: n, m, współczynnik tłumienia d < 1, a potem m linków u v.
// Wyjście: rangi kolejnych stron w jednym wierszu.
declare(strict_types=1);

const TOLERANCE = 1e-10;

// Link numer i prowadzi ze strony $sources[i] do strony $targets[i].
function pageRank(int $n, array $sources, array $targets, float $damping): array
{
    $outDegrees = array_count_values($sources);
    $ranks = array_fill(0, $n, 1.0 / $n);
    // Zmiana maleje geometrycznie, więc dla d < 1 pętla się skończy.
    do {
        // Strony bez linków dzielą swoją rangę między wszystkie strony.
        $danglingRank = array_sum(array_diff_key($ranks, $outDegrees));
        $baseRank = (1 - $damping + $damping * $danglingRank) / $n;
        $nextRanks = array_fill(0, $n, $baseRank);
        foreach ($sources as $i => $u) {
            $nextRanks[$targets[$i]] +=
                ($damping * $ranks[$u]) / $outDegrees[$u];
        }
        $change = 0.0;
        foreach ($ranks as $v => $rank) {
            $change += abs($nextRanks[$v] - $rank);
        }
        $ranks = $nextRanks;
    } while ($change >= TOLERANCE);
    return $ranks;
}

function main(): void
{
    $separators = " \t\r\n";
    $n = (int) strtok(stream_get_contents(STDIN), $separators);
    $m = (int) strtok($separators);
    $damping = (float) strtok($separators);
    $sources = [];
    $targets = [];
    for ($i = 0; $i < $m; $i++) {
        $sources[] = (int) strtok($separators);
        $targets[] = (int) strtok($separators);
    }
    $ranks = pageRank($n, $sources, $targets, $damping);
    $formatRank = fn(float $rank): string => sprintf('%.6F', $rank);
    echo implode(' ', array_map($formatRank, $ranks)), PHP_EOL;
}

main();
