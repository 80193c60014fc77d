<?php
// Zamiana systemów liczbowych: przelicza zapis między podstawami 2–36.
// Wejście: q, a potem q razy: zapis, jego podstawa i nowa podstawa.
// Wyjście: w każdym wierszu wynik wersji iteracyjnej i rekurencyjnej.
declare(strict_types=1);

const DIGITS = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ';

function convertFromBase(string $numeral, int $base): int
{
    $value = 0;
    foreach (str_split(strtoupper(ltrim($numeral, '-'))) as $symbol) {
        // Nowa cyfra przesuwa poprzednie o jedną pozycję w lewo.
        $value = $value * $base + strpos(DIGITS, $symbol);
    }
    return str_starts_with($numeral, '-') ? -$value : $value;
}

function convertToBase(int $value, int $base): string
{
    $symbols = '';
    $magnitude = abs($value);
    do {
        $symbols .= DIGITS[$magnitude % $base];
        $magnitude = intdiv($magnitude, $base);
    } while ($magnitude > 0);
    if ($value < 0) {
        $symbols .= '-';
    }
    // Reszty to cyfry od ostatniej, więc odwracamy ich kolejność.
    return strrev($symbols);
}

function convertToBaseRecursive(int $value, int $base): string
{
    if ($value < 0) {
        return '-' . convertToBaseRecursive(-$value, $base);
    }
    $lastDigit = DIGITS[$value % $base];
    if ($value < $base) {
        return $lastDigit;
    }
    return convertToBaseRecursive(intdiv($value, $base), $base) . $lastDigit;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $queries = array_chunk(array_slice($tokens, 1), 3);
    foreach ($queries as [$numeral, $sourceBase, $targetBase]) {
        $value = convertFromBase($numeral, (int) $sourceBase);
        $iterative = convertToBase($value, (int) $targetBase);
        $recursive = convertToBaseRecursive($value, (int) $targetBase);
        echo "$iterative $recursive", PHP_EOL;
    }
}

main();
