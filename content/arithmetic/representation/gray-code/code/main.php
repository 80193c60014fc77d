<?php
// Kod Graya: koduje i dekoduje liczby nieujemne.
// Wejście: długość słowa n, liczba q, a potem q liczb.
// Wyjście: słowa n-bitowe, potem każda liczba zakodowana i zdekodowana.
declare(strict_types=1);

function toGray(int $number): int
{
    // Jedynka powstaje tam, gdzie bit różni się od lewego sąsiada.
    return $number ^ ($number >> 1);
}

function fromGray(int $code): int
{
    // Bit liczby to XOR bitów kodu od tej samej pozycji wzwyż.
    $number = 0;
    while ($code > 0) {
        $number ^= $code;
        $code >>= 1;
    }
    return $number;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $numbers = array_map('intval', $tokens);
    $n = $numbers[0];
    $words = array_map(
        fn(int $i): string => sprintf("%0{$n}b", toGray($i)),
        range(0, 2 ** $n - 1),
    );
    echo implode(' ', $words), PHP_EOL;
    foreach (array_slice($numbers, 2) as $value) {
        echo toGray($value), ' ', fromGray($value), PHP_EOL;
    }
}

main();
