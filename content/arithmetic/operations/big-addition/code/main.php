<?php
// Dodawanie i odejmowanie dużych liczb, zapisanych od cyfry jedności.
// Wejście: nieujemne liczby całkowite a i b w osobnych wierszach.
// Wyjście: suma a + b, a pod nią różnica a - b.
declare(strict_types=1);

function addBig(array $a, array $b): array
{
    $length = max(count($a), count($b));
    $sum = [];
    $carry = 0;
    for ($i = 0; $i < $length; $i++) {
        // Za końcem krótszej liczby odczytujemy zera.
        $column = ($a[$i] ?? 0) + ($b[$i] ?? 0) + $carry;
        $sum[] = $column % 10;
        $carry = intdiv($column, 10);
    }
    if ($carry > 0) {
        $sum[] = $carry;
    }
    return $sum;
}

// Wymaga, aby $a >= $b.
function subtractBig(array $a, array $b): array
{
    $difference = [];
    $borrow = 0;
    foreach ($a as $i => $digit) {
        $column = $digit - ($b[$i] ?? 0) - $borrow;
        $borrow = $column < 0 ? 1 : 0;
        $difference[] = $column + 10 * $borrow;
    }
    return trimZeros($difference);
}

function isLess(array $a, array $b): bool
{
    // Bez zer wiodących krótsza liczba jest zawsze mniejsza.
    if (count($a) !== count($b)) {
        return count($a) < count($b);
    }
    return array_reverse($a) < array_reverse($b);
}

function trimZeros(array $digits): array
{
    while (count($digits) > 1 && end($digits) === 0) {
        array_pop($digits);
    }
    return $digits;
}

function parseNumber(string $text): array
{
    return trimZeros(array_map('intval', str_split(strrev($text))));
}

function formatNumber(array $digits): string
{
    return implode('', array_reverse($digits));
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    [$a, $b] = array_map('parseNumber', $tokens);
    echo formatNumber(addBig($a, $b)), PHP_EOL;
    if (isLess($a, $b)) {
        echo '-', formatNumber(subtractBig($b, $a)), PHP_EOL;
    } else {
        echo formatNumber(subtractBig($a, $b)), PHP_EOL;
    }
}

main();
