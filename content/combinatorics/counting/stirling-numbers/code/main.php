<?php
// Liczby Stirlinga i Bella: zliczają podziały zbioru na bloki i na cykle.
// Wejście: liczba n od 0 do 20.
// Wyjście: wiersz liczb S(n, k), liczba B(n) i wiersz liczb c(n, k).
declare(strict_types=1);

function stirlingSecondKind(int $n): array
{
    $row = array_pad([1], $n + 1, 0);
    for ($i = 1; $i <= $n; $i++) {
        // Element i tworzy nowy blok albo dołącza do jednego z k bloków.
        for ($k = $i; $k > 0; $k--) {
            $row[$k] = $row[$k - 1] + $k * $row[$k];
        }
        $row[0] = 0;
    }
    return $row;
}

function stirlingFirstKind(int $n): array
{
    $row = array_pad([1], $n + 1, 0);
    for ($i = 1; $i <= $n; $i++) {
        // Element i tworzy nowy cykl albo staje za jednym z i - 1 innych.
        for ($k = $i; $k > 0; $k--) {
            $row[$k] = $row[$k - 1] + ($i - 1) * $row[$k];
        }
        $row[0] = 0;
    }
    return $row;
}

function bellNumber(int $n): int
{
    return array_sum(stirlingSecondKind($n));
}

function main(): void
{
    $n = (int) trim(stream_get_contents(STDIN));
    echo implode(' ', stirlingSecondKind($n)), PHP_EOL;
    echo bellNumber($n), PHP_EOL;
    echo implode(' ', stirlingFirstKind($n)), PHP_EOL;
}

main();
