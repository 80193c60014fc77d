<?php
// Szyfr Vigenère'a: przesuwa litery według klucza. Kod służy do nauki.
// Wejście: klucz z liter, q, a potem q poleceń `E tekst` lub `D tekst`.
// Wyjście: szyfrogram (E) albo tekst jawny (D) dla każdego polecenia.
declare(strict_types=1);

const ALPHABET_SIZE = 26;
const ENCRYPT = 1;
const DECRYPT = -1;

function shiftLetter(string $letter, int $shift): string
{
    $first = ord($letter <= 'Z' ? 'A' : 'a');
    // Dodanie 26 chroni przed ujemną resztą przy odszyfrowaniu.
    $y = (ord($letter) - $first + $shift + ALPHABET_SIZE) % ALPHABET_SIZE;
    return chr($first + $y);
}

// Dodaje klucz do tekstu (ENCRYPT) albo go odejmuje (DECRYPT).
function applyVigenere(string $text, string $key, int $direction): string
{
    // Tylko litery zużywają klucz, więc liczymy je osobno.
    $letterCount = 0;
    for ($i = 0; $i < strlen($text); $i++) {
        if (preg_match('/[A-Za-z]/', $text[$i])) {
            $keyLetter = strtoupper($key[$letterCount % strlen($key)]);
            $shift = ord($keyLetter) - ord('A');
            $text[$i] = shiftLetter($text[$i], $direction * $shift);
            $letterCount++;
        }
    }
    return $text;
}

function main(): void
{
    $key = trim((string) fgets(STDIN));
    $queryCount = (int) fgets(STDIN);
    for ($i = 0; $i < $queryCount; $i++) {
        $line = rtrim((string) fgets(STDIN), "\r\n");
        $direction = $line[0] === 'E' ? ENCRYPT : DECRYPT;
        echo applyVigenere(substr($line, 2), $key, $direction), PHP_EOL;
    }
}

main();
