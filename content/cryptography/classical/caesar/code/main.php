<?php
// Szyfr Cezara: przesuwa litery łacińskie o k miejsc. Kod służy do nauki.
// Wejście: klucz k, a w drugim wierszu tekst.
// Wyjście: szyfrogram, a pod nim wynik jego odszyfrowania.
declare(strict_types=1);

const ALPHABET_SIZE = 26;

function shiftLetter(string $letter, string $first, int $shift): string
{
    $x = ord($letter) - ord($first);
    return chr(ord($first) + (($x + $shift) % ALPHABET_SIZE));
}

function encryptCaesar(string $text, int $key): string
{
    // Dla ujemnego klucza sam operator % może dać ujemną resztę.
    $shift = (($key % ALPHABET_SIZE) + ALPHABET_SIZE) % ALPHABET_SIZE;
    for ($i = 0; $i < strlen($text); $i++) {
        if ($text[$i] >= 'A' && $text[$i] <= 'Z') {
            $text[$i] = shiftLetter($text[$i], 'A', $shift);
        } elseif ($text[$i] >= 'a' && $text[$i] <= 'z') {
            $text[$i] = shiftLetter($text[$i], 'a', $shift);
        }
    }
    return $text;
}

function decryptCaesar(string $text, int $key): string
{
    return encryptCaesar($text, -$key);
}

function main(): void
{
    $key = (int) fgets(STDIN);
    $text = rtrim((string) fgets(STDIN), "\r\n");
    $ciphertext = encryptCaesar($text, $key);
    echo $ciphertext, PHP_EOL;
    echo decryptCaesar($ciphertext, $key), PHP_EOL;
}

main();
