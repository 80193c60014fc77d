<?php
// Optymalne drzewo poszukiwań z przyspieszeniem Knutha.
// Wejście: n, a potem częstości kluczy 0, 1, ..., n - 1.
// Wyjście: najmniejszy koszt, a pod nim klucze drzewa w kolejności preorder.
declare(strict_types=1);

/**
 * @param list<int> $frequencies
 * @return array{int, list<int>} koszt i klucze w kolejności preorder
 */
function findOptimalBst(array $frequencies): array
{
    $n = count($frequencies);
    $prefixSums = [0];
    // Pole [$i][$j] opisuje drzewo z kluczy od $i do $j - 1.
    $costs = array_fill(0, $n + 1, array_fill(0, $n + 1, 0));
    $roots = array_fill(0, $n + 1, array_fill(0, $n + 1, 0));
    foreach ($frequencies as $i => $frequency) {
        $prefixSums[] = $prefixSums[$i] + $frequency;
        $costs[$i][$i + 1] = $frequency;
        $roots[$i][$i + 1] = $i;
    }
    for ($length = 2; $length <= $n; $length++) {
        for ($i = 0; $i + $length <= $n; $i++) {
            $j = $i + $length;
            $weight = $prefixSums[$j] - $prefixSums[$i];
            $costs[$i][$j] = PHP_INT_MAX;
            // Korzeń leży między korzeniami przedziałów krótszych o klucz.
            for ($k = $roots[$i][$j - 1]; $k <= $roots[$i + 1][$j]; $k++) {
                $cost = $weight + $costs[$i][$k] + $costs[$k + 1][$j];
                if ($cost < $costs[$i][$j]) {
                    $costs[$i][$j] = $cost;
                    $roots[$i][$j] = $k;
                }
            }
        }
    }
    return [$costs[0][$n], collectPreorder($roots, 0, $n)];
}

/**
 * @param list<list<int>> $roots
 * @return list<int>
 */
function collectPreorder(array $roots, int $i, int $j): array
{
    if ($i === $j) {
        return [];
    }
    $root = $roots[$i][$j];
    return [
        $root,
        ...collectPreorder($roots, $i, $root),
        ...collectPreorder($roots, $root + 1, $j),
    ];
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $n = (int) $tokens[0];
    $frequencies = array_map('intval', array_slice($tokens, 1, $n));
    [$cost, $preorder] = findOptimalBst($frequencies);
    echo $cost, PHP_EOL;
    echo implode(' ', $preorder), PHP_EOL;
}

main();
