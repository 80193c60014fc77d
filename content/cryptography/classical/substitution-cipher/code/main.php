<?php
// Szyfr podstawieniowy: zamienia litery według tablicy. Kod służy do nauki.
// Wejście: klucz (pary albo 26 liter), q i q poleceń `E tekst` lub `D tekst`.
// Wyjście: tekst zaszyfrowany (E) lub odszyfrowany (D) dla każdego polecenia.
declare(strict_types=1);

const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

function substituteLetters(string $text, string $alphabet): string
{
    // Kluczami tablicy są same litery, wielkie i małe, a nie ich numery.
    $replacements = array_combine(
        str_split(LETTERS . strtolower(LETTERS)),
        str_split($alphabet . strtolower($alphabet)),
    );
    for ($i = 0; $i < strlen($text); $i++) {
        $text[$i] = $replacements[$text[$i]] ?? $text[$i];
    }
    return $text;
}

// Zwraca alfabet, który cofa podstawienie.
function invertAlphabet(string $alphabet): string
{
    $inverse = LETTERS;
    foreach (str_split($alphabet) as $x => $letter) {
        $inverse[ord($letter) - ord('A')] = LETTERS[$x];
    }
    return $inverse;
}

// Buduje alfabet szyfrowy z klucza takiego jak GA-DE-RY-PO-LU-KI.
function expandPairs(string $key): string
{
    $alphabet = LETTERS;
    foreach (explode('-', $key) as $pair) {
        $alphabet[ord($pair[0]) - ord('A')] = $pair[1];
        $alphabet[ord($pair[1]) - ord('A')] = $pair[0];
    }
    return $alphabet;
}

function main(): void
{
    $key = trim((string) fgets(STDIN));
    $alphabet = str_contains($key, '-') ? expandPairs($key) : $key;
    $inverse = invertAlphabet($alphabet);
    $queryCount = (int) fgets(STDIN);
    for ($i = 0; $i < $queryCount; $i++) {
        $line = rtrim((string) fgets(STDIN), "\r\n");
        $table = $line[0] === 'E' ? $alphabet : $inverse;
        echo substituteLetters(substr($line, 2), $table), PHP_EOL;
    }
}

main();
