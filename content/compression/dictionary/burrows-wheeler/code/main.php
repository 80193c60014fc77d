<?php
// Transformata Burrowsa-Wheelera i transformata odwrotna.
// Wejście: jeden wiersz znaków ASCII.
// Wyjście: ostatnia kolumna, numer wiersza z oryginałem, odtworzony tekst.
declare(strict_types=1);

const ALPHABET_SIZE = 256;

/**
 * Zwraca początki posortowanych przesunięć; przy remisie rosnąco.
 *
 * @return list<int>
 */
function sortRotations(string $text): array
{
    $n = strlen($text);
    $rank = array_map(ord(...), str_split($text));
    $order = array_keys($rank);
    for ($h = 1; $h < $n; $h *= 2) {
        // Klucz fragmentu długości 2h to rangi obu połówek, po 32 bity.
        $keys = [];
        for ($i = 0; $i < $n; $i++) {
            $keys[] = ($rank[$i] << 32) | $rank[($i + $h) % $n];
        }
        asort($keys);
        $order = array_keys($keys);
        $newRank = 0;
        foreach ($order as $j => $start) {
            if ($j > 0 && $keys[$start] !== $keys[$order[$j - 1]]) {
                $newRank++;
            }
            $rank[$start] = $newRank;
        }
    }
    return $order;
}

/** @return array{string, int} */
function encodeBwt(string $text): array
{
    if ($text === '') {
        return ['', 0];
    }
    $order = sortRotations($text);
    $symbols = array_map(fn(int $start): string => $text[$start - 1], $order);
    return [implode('', $symbols), array_search(0, $order, true)];
}

function decodeBwt(string $lastColumn, int $primaryIndex): string
{
    // Sortowanie stabilne: równe znaki zachowują kolejność wierszy.
    $buckets = array_fill(0, ALPHABET_SIZE, []);
    for ($j = 0; $j < strlen($lastColumn); $j++) {
        $buckets[ord($lastColumn[$j])][] = $j;
    }
    $nextRows = array_merge(...$buckets);

    $text = '';
    $row = $primaryIndex;
    while (strlen($text) < strlen($lastColumn)) {
        $row = $nextRows[$row];
        $text .= $lastColumn[$row];
    }
    return $text;
}

function main(): void
{
    $text = rtrim((string) fgets(STDIN), "\r\n");
    [$lastColumn, $primaryIndex] = encodeBwt($text);
    echo $lastColumn, PHP_EOL, $primaryIndex, PHP_EOL;
    echo decodeBwt($lastColumn, $primaryIndex), PHP_EOL;
}

main();
