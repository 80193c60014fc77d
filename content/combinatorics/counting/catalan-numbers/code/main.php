<?php
// Liczby Catalana: zliczają poprawne nawiasowania z n par nawiasów.
// Wejście: liczba n od 0 do 35.
// Wyjście: liczby od C(0) do C(n) w jednym wierszu.
declare(strict_types=1);

// Od C(36) wyrazy stałyby się niedokładnymi liczbami typu `float`.
function catalanNumbers(int $n): array
{
    $catalan = [1];
    for ($pairs = 1; $pairs <= $n; $pairs++) {
        $sum = 0;
        // W napisie (A)B część A ma $inner par, a część B pozostałe.
        for ($inner = 0; $inner < $pairs; $inner++) {
            $sum += $catalan[$inner] * $catalan[$pairs - 1 - $inner];
        }
        $catalan[] = $sum;
    }
    return $catalan;
}

function main(): void
{
    $n = (int) trim(stream_get_contents(STDIN));
    echo implode(' ', catalanNumbers($n)), PHP_EOL;
}

main();
