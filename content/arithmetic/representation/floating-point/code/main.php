<?php
// IEEE 754: koduje ułamek jako liczbę pojedynczej precyzji.
// Wejście: q, a potem q par: licznik i dodatni mianownik (moduły do 10^18).
// Wyjście: dla każdego ułamka bity znaku, cechy i mantysy.
declare(strict_types=1);

const MANTISSA_BITS = 23;
const EXPONENT_BIAS = 127;

function encodeFloat(int $numerator, int $denominator): array
{
    if ($numerator === 0) {
        return [0, 0, 0];
    }
    $sign = $numerator < 0 ? 1 : 0;
    $numerator = abs($numerator);

    // Normalizacja sprowadza ułamek do przedziału [1, 2).
    $exponent = 0;
    while ($numerator >= 2 * $denominator) {
        $denominator *= 2;
        $exponent++;
    }
    while ($numerator < $denominator) {
        $numerator *= 2;
        $exponent--;
    }

    // Pomijamy jedynkę sprzed przecinka. Każde podwojenie daje jeden bit.
    $remainder = $numerator - $denominator;
    $mantissa = 0;
    for ($i = 0; $i < MANTISSA_BITS; $i++) {
        $remainder *= 2;
        $mantissa = 2 * $mantissa + intdiv($remainder, $denominator);
        $remainder %= $denominator;
    }

    // Wybieramy bliższą mantysę, a przy remisie parzystą.
    $isTie = 2 * $remainder === $denominator;
    if (2 * $remainder > $denominator || ($isTie && $mantissa % 2 === 1)) {
        $mantissa++;
    }
    // Zaokrąglenie w górę mogło dać następną potęgę dwójki.
    if ($mantissa === 2 ** MANTISSA_BITS) {
        $mantissa = 0;
        $exponent++;
    }
    return [$sign, $exponent + EXPONENT_BIAS, $mantissa];
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $numbers = array_map('intval', array_slice($tokens, 1));
    foreach (array_chunk($numbers, 2) as [$numerator, $denominator]) {
        vprintf("%d %08b %023b\n", encodeFloat($numerator, $denominator));
    }
}

main();
