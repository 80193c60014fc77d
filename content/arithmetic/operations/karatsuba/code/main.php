<?php
// Algorytm Karacuby: mnoży duże liczby, zapisane od cyfry jedności.
// Wejście: nieujemne liczby całkowite a i b w osobnych wierszach.
// Wyjście: iloczyn a * b.
declare(strict_types=1);

const THRESHOLD = 32;

// Mnoży tablice długości n bez przeniesień; wynik ma 2n elementów.
function karatsuba(array $a, array $b): array
{
    if (count($a) <= THRESHOLD) {
        return multiplyNaive($a, $b);
    }
    $k = intdiv(count($a), 2);
    [$a0, $a1] = [array_slice($a, 0, $k), array_slice($a, $k)];
    [$b0, $b1] = [array_slice($b, 0, $k), array_slice($b, $k)];
    $z2 = karatsuba($a1, $b1);
    $z0 = karatsuba($a0, $b0);
    $s = karatsuba(addHalves($a1, $a0), addHalves($b1, $b0));

    // $z0 ma dokładnie 2k elementów, więc $z2 zaczyna się tuż za nim.
    $product = array_merge($z0, $z2);
    // Dodajemy z1 = s - z2 - z0 z przesunięciem o k pozycji.
    foreach ($s as $i => $value) {
        $product[$k + $i] += $value - $z2[$i] - ($z0[$i] ?? 0);
    }
    return $product;
}

function multiplyNaive(array $a, array $b): array
{
    $product = array_fill(0, count($a) + count($b), 0);
    foreach ($a as $i => $aValue) {
        foreach ($b as $j => $bValue) {
            $product[$i + $j] += $aValue * $bValue;
        }
    }
    return $product;
}

// Dla nieparzystej długości starsza połowa ma o jeden element więcej.
function addHalves(array $high, array $low): array
{
    foreach ($low as $i => $value) {
        $high[$i] += $value;
    }
    return $high;
}

function propagateCarries(array $digits): array
{
    for ($i = 0; $i + 1 < count($digits); $i++) {
        $digits[$i + 1] += intdiv($digits[$i], 10);
        $digits[$i] %= 10;
    }
    while (count($digits) > 1 && end($digits) === 0) {
        array_pop($digits);
    }
    return $digits;
}

function parseNumber(string $text, int $length): array
{
    $digits = array_map('intval', str_split(strrev($text)));
    return array_pad($digits, $length, 0);
}

function main(): void
{
    [$a, $b] = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $n = max(strlen($a), strlen($b));
    $product = karatsuba(parseNumber($a, $n), parseNumber($b, $n));
    echo implode('', array_reverse(propagateCarries($product))), PHP_EOL;
}

main();
