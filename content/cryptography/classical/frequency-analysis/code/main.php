<?php
// Analiza częstości: odgaduje klucz szyfru Cezara dla polskiego tekstu.
// Wejście: q, a potem q wierszy z szyfrogramami w ASCII.
// Wyjście: dla każdego szyfrogramu klucz, a pod nim odszyfrowany tekst.
declare(strict_types=1);

const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const LETTER_COUNT = 26;
// Częstości liter od A do Z w promilach; Ą liczy się jako A, Ć jako C itd.
const POLISH_FREQUENCIES = [
    'A' => 104,
    'B' => 18,
    'C' => 44,
    'D' => 33,
    'E' => 92,
    'F' => 2,
    'G' => 15,
    'H' => 10,
    'I' => 88,
    'J' => 22,
    'K' => 35,
    'L' => 49,
    'M' => 32,
    'N' => 53,
    'O' => 78,
    'P' => 31,
    'Q' => 0,
    'R' => 39,
    'S' => 51,
    'T' => 35,
    'U' => 24,
    'V' => 0,
    'W' => 40,
    'X' => 0,
    'Y' => 38,
    'Z' => 69,
];

/** @return list<int> */
function countLetters(string $text): array
{
    $counts = array_fill(0, LETTER_COUNT, 0);
    for ($i = 0; $i < strlen($text); $i++) {
        $index = ord($text[$i]) - ord('A');
        if ($index >= 0 && $index < LETTER_COUNT) {
            $counts[$index]++;
        }
    }
    return $counts;
}

/** @param list<int> $counts */
function scoreKey(array $counts, int $key): int
{
    $score = 0;
    // Litera $x tekstu jawnego występuje w szyfrogramie jako $x + $key.
    foreach (array_values(POLISH_FREQUENCIES) as $x => $frequency) {
        $score += $frequency * $counts[($x + $key) % LETTER_COUNT];
    }
    return $score;
}

function findKeyByFrequency(string $ciphertext): int
{
    $counts = countLetters($ciphertext);
    $scores = [];
    for ($key = 0; $key < LETTER_COUNT; $key++) {
        $scores[] = scoreKey($counts, $key);
    }
    // Przy remisie array_search zwraca pierwszy, czyli najmniejszy klucz.
    return array_search(max($scores), $scores, true);
}

function decryptCaesar(string $ciphertext, int $key): string
{
    $shifted = substr(ALPHABET, $key) . substr(ALPHABET, 0, $key);
    return strtr($ciphertext, $shifted, ALPHABET);
}

function main(): void
{
    $queryCount = (int) fgets(STDIN);
    for ($i = 0; $i < $queryCount; $i++) {
        $ciphertext = strtoupper(rtrim((string) fgets(STDIN), "\r\n"));
        $key = findKeyByFrequency($ciphertext);
        echo $key, PHP_EOL, decryptCaesar($ciphertext, $key), PHP_EOL;
    }
}

main();
