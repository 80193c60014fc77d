<?php
// Tablica sufiksowa (podwajanie) i tablica LCP (algorytm Kasaiego).
// Wejście: jeden wiersz małych liter od a do z.
// Wyjście: tablica sufiksowa, a w drugim wierszu tablica LCP.
declare(strict_types=1);

const ALPHABET_SIZE = 26;

/** @return list<int> */
function buildSuffixArray(string $text): array
{
    $n = strlen($text);
    $rank = [];
    for ($i = 0; $i < $n; $i++) {
        $rank[] = ord($text[$i]) - ord('a') + 1;
    }
    $sa = sortByRank(array_keys($rank), $rank);
    for ($k = 1; $k < $n; $k *= 2) {
        // Kolejność według drugich połówek; puste połówki idą pierwsze.
        $order = range($n - $k, $n - 1);
        foreach ($sa as $i) {
            if ($i >= $k) {
                $order[] = $i - $k;
            }
        }
        $sa = sortByRank($order, $rank);
        $rank = combineRanks($sa, $rank, $k);
        if ($rank[$sa[$n - 1]] === $n) {
            break;
        }
    }
    return $sa;
}

// Stabilne sortowanie przez zliczanie.
function sortByRank(array $order, array $rank): array
{
    $n = count($order);
    $counts = array_fill(0, max($n, ALPHABET_SIZE) + 1, 0);
    foreach ($rank as $r) {
        $counts[$r]++;
    }
    for ($r = 1; $r < count($counts); $r++) {
        $counts[$r] += $counts[$r - 1];
    }
    $sorted = array_fill(0, $n, 0);
    for ($j = $n - 1; $j >= 0; $j--) {
        $i = $order[$j];
        $sorted[--$counts[$rank[$i]]] = $i;
    }
    return $sorted;
}

// Z rang fragmentów długości k tworzy rangi fragmentów długości 2k.
function combineRanks(array $sa, array $rank, int $k): array
{
    $combined = array_fill(0, count($sa), 0);
    $previousKey = null;
    $keyCount = 0;
    foreach ($sa as $i) {
        $key = [$rank[$i], $rank[$i + $k] ?? 0];
        if ($key !== $previousKey) {
            $keyCount++;
        }
        $combined[$i] = $keyCount;
        $previousKey = $key;
    }
    return $combined;
}

/** @return list<int> */
function buildLcpArray(string $text, array $sa): array
{
    $n = strlen($text);
    $row = array_flip($sa);
    $lcp = array_fill(0, $n, 0);
    $h = 0;
    for ($i = 0; $i < $n; $i++) {
        if ($row[$i] === 0) {
            continue;
        }
        $p = $sa[$row[$i] - 1];
        while (max($i, $p) + $h < $n && $text[$i + $h] === $text[$p + $h]) {
            $h++;
        }
        $lcp[$row[$i]] = $h;
        // Następny sufiks traci najwyżej jedną wspólną literę.
        $h = max($h - 1, 0);
    }
    return $lcp;
}

function main(): void
{
    $text = trim((string) fgets(STDIN));
    $sa = buildSuffixArray($text);
    echo implode(' ', $sa), PHP_EOL;
    echo implode(' ', buildLcpArray($text, $sa)), PHP_EOL;
}

main();
