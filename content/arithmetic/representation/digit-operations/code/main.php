<?php
// Działania na cyfrach: rozkłada liczbę na cyfry dzieleniem przez 10.
// Wejście: q, a potem q liczb całkowitych.
// Wyjście: liczba cyfr, ich suma, pierwiastek cyfrowy i odwrócona liczba.
declare(strict_types=1);

function countDigits(int $n): int
{
    // Zaczynamy od 1, bo zero też ma jedną cyfrę.
    $count = 1;
    for ($rest = abs($n); $rest >= 10; $rest = intdiv($rest, 10)) {
        $count++;
    }
    return $count;
}

function sumDigits(int $n): int
{
    $total = 0;
    for ($rest = abs($n); $rest > 0; $rest = intdiv($rest, 10)) {
        $total += $rest % 10;
    }
    return $total;
}

function findDigitalRoot(int $n): int
{
    $root = abs($n);
    while ($root >= 10) {
        $root = sumDigits($root);
    }
    return $root;
}

function reverseDigits(int $n): int
{
    $result = 0;
    for ($rest = abs($n); $rest > 0; $rest = intdiv($rest, 10)) {
        // Mnożenie przez 10 robi na końcu miejsce na odciętą cyfrę.
        $result = 10 * $result + ($rest % 10);
    }
    return $n < 0 ? -$result : $result;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    foreach (array_map('intval', array_slice($tokens, 1)) as $n) {
        echo countDigits($n), ' ', sumDigits($n), ' ';
        echo findDigitalRoot($n), ' ', reverseDigits($n), PHP_EOL;
    }
}

main();
