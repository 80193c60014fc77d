<?php
// Dzielenie pisemne dużych liczb, zapisanych od cyfry jedności.
// Wejście: nieujemna dzielna i nieujemny dzielnik w osobnych wierszach.
// Wyjście: iloraz, a pod nim reszta, albo BRAK dla dzielnika 0.
declare(strict_types=1);

// Dzielnik $b musi być dodatni i nie może mieć zer wiodących.
function divideBig(array $a, array $b): array
{
    $quotient = array_fill(0, count($a), 0);
    $remainder = [0];
    for ($i = count($a) - 1; $i >= 0; $i--) {
        // Nowa cyfra jedności przesuwa pozostałe, czyli mnoży je przez 10.
        array_unshift($remainder, $a[$i]);
        trimZeros($remainder);
        // Reszta jest mniejsza od 10 * $b, więc odejmiemy najwyżej 9 razy.
        while (!isLess($remainder, $b)) {
            subtractInPlace($remainder, $b);
            $quotient[$i]++;
        }
    }
    trimZeros($quotient);
    return [$quotient, $remainder];
}

function isLess(array $a, array $b): bool
{
    if (count($a) !== count($b)) {
        return count($a) < count($b);
    }
    return array_reverse($a) < array_reverse($b);
}

function subtractInPlace(array &$a, array $b): void
{
    $borrow = 0;
    foreach ($a as $i => $digit) {
        $column = $digit - ($b[$i] ?? 0) - $borrow;
        $borrow = $column < 0 ? 1 : 0;
        $a[$i] = $column + 10 * $borrow;
    }
    trimZeros($a);
}

function trimZeros(array &$digits): void
{
    while (count($digits) > 1 && end($digits) === 0) {
        array_pop($digits);
    }
}

function readNumber(): array
{
    $text = trim(fgets(STDIN));
    $digits = array_map('intval', str_split(strrev($text)));
    trimZeros($digits);
    return $digits;
}

function printNumber(array $digits): void
{
    echo implode('', array_reverse($digits)), PHP_EOL;
}

function main(): void
{
    $a = readNumber();
    $b = readNumber();
    if ($b === [0]) {
        echo 'BRAK', PHP_EOL;
        return;
    }
    [$quotient, $remainder] = divideBig($a, $b);
    printNumber($quotient);
    printNumber($remainder);
}

main();
