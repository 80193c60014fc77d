<?php
// Schemat Hornera: oblicza W(c) i dzieli wielomian W przez x - c.
// Wejście: stopień n, n + 1 współczynników od najwyższej potęgi, punkt c.
// Wyjście: W(c) iteracyjnie, W(c) rekurencyjnie, współczynniki ilorazu.
declare(strict_types=1);

function horner(array $coefficients, int $x): int
{
    $value = $coefficients[0];
    for ($i = 1; $i < count($coefficients); $i++) {
        // Mnożenie podnosi o jeden wykładniki wcześniejszych wyrazów.
        $value = $value * $x + $coefficients[$i];
    }
    return $value;
}

function hornerRecursive(array $coefficients, int $degree, int $x): int
{
    if ($degree === 0) {
        return $coefficients[0];
    }
    $value = hornerRecursive($coefficients, $degree - 1, $x);
    return $value * $x + $coefficients[$degree];
}

// Wyniki pośrednie schematu, bez ostatniego, tworzą iloraz.
function divideByBinomial(array $coefficients, int $c): array
{
    $quotient = array_slice($coefficients, 0, -1);
    for ($i = 1; $i < count($quotient); $i++) {
        $quotient[$i] += $quotient[$i - 1] * $c;
    }
    return $quotient;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $numbers = array_map('intval', $tokens);
    $degree = $numbers[0];
    $coefficients = array_slice($numbers, 1, $degree + 1);
    $c = $numbers[$degree + 2];

    echo horner($coefficients, $c), PHP_EOL;
    echo hornerRecursive($coefficients, $degree, $c), PHP_EOL;
    echo implode(' ', divideByBinomial($coefficients, $c)), PHP_EOL;
}

main();
