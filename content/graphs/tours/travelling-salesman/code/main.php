<?php
// Problem komiwojażera: dokładny algorytm Helda-Karpa.
// Wejście: n, a potem macierz odległości n na n.
// Wyjście: długość najkrótszej trasy, a pod nią kolejne miasta od 0 do 0.
declare(strict_types=1);

// Miasto 0 nie należy do żadnego zbioru, więc nie potrzebuje bitu.
function getCityBit(int $city): int
{
    return $city === 0 ? 0 : 2 ** ($city - 1);
}

/**
 * @param list<list<int>> $weights
 * @return array{int, list<int>} długość trasy i jej miasta
 */
function heldKarp(array $weights): array
{
    $n = count($weights);
    $maskCount = 2 ** ($n - 1);
    // $costs[$u][$mask]: najkrótszy przejazd z $u przez miasta z maski do 0.
    $costs = array_fill(0, $n, array_fill(0, $maskCount, PHP_INT_MAX));
    $successors = array_fill(0, $n, array_fill(0, $maskCount, 0));
    foreach ($weights as $u => $row) {
        $costs[$u][0] = $row[0];
    }
    // Maska bez jednego miasta jest mniejsza, a więc już policzona.
    for ($mask = 1; $mask < $maskCount; $mask++) {
        foreach ($weights as $u => $row) {
            if (($mask & getCityBit($u)) !== 0) {
                continue;
            }
            foreach ($row as $v => $weight) {
                $bit = getCityBit($v);
                if (($mask & $bit) === 0) {
                    continue;
                }
                $cost = $weight + $costs[$v][$mask ^ $bit];
                if ($cost < $costs[$u][$mask]) {
                    $costs[$u][$mask] = $cost;
                    $successors[$u][$mask] = $v;
                }
            }
        }
    }

    $tour = [0];
    $remaining = $maskCount - 1;
    while ($remaining !== 0) {
        $city = $successors[end($tour)][$remaining];
        $tour[] = $city;
        $remaining ^= getCityBit($city);
    }
    return [$costs[0][$maskCount - 1], [...$tour, 0]];
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $numbers = array_map('intval', $tokens);
    $n = array_shift($numbers);

    [$cost, $tour] = heldKarp(array_chunk($numbers, $n));

    echo $cost, PHP_EOL;
    echo implode(' ', $tour), PHP_EOL;
}

main();
