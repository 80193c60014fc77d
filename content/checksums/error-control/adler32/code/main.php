<?php
// Adler-32: oblicza sumę kontrolną złożoną z dwóch 16-bitowych liczników.
// Wejście: jeden wiersz, traktowany jako bajty UTF-8.
// Wyjście: suma zapisana ośmioma cyframi szesnastkowymi.
declare(strict_types=1);

// Największa liczba pierwsza mniejsza od 2^16.
const MODULUS = 65521;

function computeAdler32(string $data): int
{
    $a = 1;
    $b = 0;
    for ($i = 0; $i < strlen($data); $i++) {
        $a = ($a + ord($data[$i])) % MODULUS;
        // Im wcześniejszy bajt, tym więcej razy trafia do $b.
        $b = ($b + $a) % MODULUS;
    }
    return ($b << 16) | $a;
}

function main(): void
{
    $data = rtrim((string) fgets(STDIN), "\r\n");
    printf("%08x\n", computeAdler32($data));
}

main();
