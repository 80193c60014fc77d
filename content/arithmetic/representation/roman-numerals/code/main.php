<?php
// Liczby rzymskie: zamienia liczby na zapis rzymski i z powrotem.
// Wejście: q, a potem q wierszy z liczbą albo zapisem rzymskim.
// Wyjście: wynik każdej zamiany albo BRAK dla błędnych danych.
declare(strict_types=1);

// Kolejność od największej wartości jest potrzebna w toRoman.
const SYMBOL_VALUES = [
    'M' => 1000,
    'CM' => 900,
    'D' => 500,
    'CD' => 400,
    'C' => 100,
    'XC' => 90,
    'L' => 50,
    'XL' => 40,
    'X' => 10,
    'IX' => 9,
    'V' => 5,
    'IV' => 4,
    'I' => 1,
];

function toRoman(int $n): ?string
{
    if ($n < 1 || $n > 3999) {
        return null;
    }
    $numeral = '';
    foreach (SYMBOL_VALUES as $symbol => $value) {
        while ($n >= $value) {
            $numeral .= $symbol;
            $n -= $value;
        }
    }
    return $numeral;
}

function fromRoman(string $numeral): ?int
{
    $values = array_map(
        fn(string $letter): int => SYMBOL_VALUES[$letter] ?? 0,
        str_split($numeral),
    );
    $total = 0;
    foreach ($values as $i => $value) {
        $next = $values[$i + 1] ?? 0;
        $total += $value < $next ? -$value : $value;
    }
    // Zamiana powrotna odrzuca obce litery i zapisy takie jak IC.
    return toRoman($total) === $numeral ? $total : null;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    foreach (array_slice($tokens, 1) as $query) {
        if (is_numeric($query)) {
            echo toRoman((int) $query) ?? 'BRAK', PHP_EOL;
        } else {
            echo fromRoman($query) ?? 'BRAK', PHP_EOL;
        }
    }
}

main();
