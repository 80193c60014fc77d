<?php
// Symbol Newtona: liczy sposoby wybrania k elementów spośród n.
// Wejście: liczba n od 0 do 66 i liczba k.
// Wyjście: symbol „n po k”, a pod nim wiersz n trójkąta Pascala.
declare(strict_types=1);

function binomialCoefficient(int $n, int $k): int
{
    if ($k < 0 || $k > $n) {
        return 0;
    }
    $k = min($k, $n - $k);
    $value = 1;
    for ($i = 1; $i <= $k; $i++) {
        $factor = $n - $i + 1;
        $quotient = intdiv($value, $i);
        $remainder = $value % $i;
        // To $value * $factor / $i, ale bez iloczynu większego od wyniku.
        $value = $quotient * $factor + intdiv($remainder * $factor, $i);
    }
    return $value;
}

function buildPascalRow(int $n): array
{
    $row = array_fill(0, $n + 1, 1);
    for ($i = 2; $i <= $n; $i++) {
        // Od prawej, żeby lewy sąsiad pochodził z poprzedniego wiersza.
        for ($j = $i - 1; $j > 0; $j--) {
            $row[$j] += $row[$j - 1];
        }
    }
    return $row;
}

function main(): void
{
    [$n, $k] = sscanf(stream_get_contents(STDIN), '%d %d');
    echo binomialCoefficient($n, $k), PHP_EOL;
    echo implode(' ', buildPascalRow($n)), PHP_EOL;
}

main();
