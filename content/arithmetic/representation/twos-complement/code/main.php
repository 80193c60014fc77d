<?php
// Kod U2: zapisuje liczbę całkowitą na n bitach i odczytuje ją z powrotem.
// Wejście: q, a potem q par: liczba bitów n (1–64) i liczba x.
// Wyjście: dla każdej pary kod i jego wartość albo BRAK (x poza zakresem).
declare(strict_types=1);

// Bit o indeksie 0 jest najmłodszy, a ostatni to bit znaku.
function negateCode(array &$bits): void
{
    // Jedynka dodawana po negacji to początkowe przeniesienie.
    $carry = 1;
    foreach ($bits as $i => $bit) {
        $sum = 1 - $bit + $carry;
        $bits[$i] = $sum % 2;
        $carry = intdiv($sum, 2);
    }
}

function encodeTwosComplement(int $value, int $width): ?array
{
    $bits = [];
    // Dzielimy liczbę ze znakiem, bo moduł -2^63 nie mieści się w typie.
    $quotient = $value;
    for ($i = 0; $i < $width; $i++) {
        $bits[] = abs($quotient % 2);
        $quotient = intdiv($quotient, 2);
    }
    if ($value < 0) {
        negateCode($bits);
    }
    // Liczba spoza zakresu gubi cyfry albo dostaje zły bit znaku.
    $signBit = $value < 0 ? 1 : 0;
    return $quotient === 0 && $bits[$width - 1] === $signBit ? $bits : null;
}

function decodeTwosComplement(array $bits): int
{
    $value = -array_pop($bits);
    foreach (array_reverse($bits) as $bit) {
        $value = 2 * $value + $bit;
    }
    return $value;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $numbers = array_map('intval', array_slice($tokens, 1));
    foreach (array_chunk($numbers, 2) as [$width, $value]) {
        $bits = encodeTwosComplement($value, $width);
        if ($bits === null) {
            echo 'BRAK', PHP_EOL;
        } else {
            $code = implode('', array_reverse($bits));
            echo $code, ' ', decodeTwosComplement($bits), PHP_EOL;
        }
    }
}

main();
