<?php
// Palindromy: sprawdza, czy litery i cyfry tekstu czyta się wspak tak samo.
// Wejście: q, a potem q wierszy tekstu w UTF-8.
// Wyjście: TAK albo NIE dla każdego wiersza.
declare(strict_types=1);

/** @param list<string> $characters */
function isPalindrome(array $characters): bool
{
    $left = 0;
    $right = count($characters) - 1;
    // Znaki poza przedziałem od $left do $right tworzą zgodne pary.
    while ($left < $right) {
        if ($characters[$left] !== $characters[$right]) {
            return false;
        }
        $left++;
        $right--;
    }
    return true;
}

/**
 * Zwraca cyfry oraz litery zamienione na małe, każdą jako osobny element.
 *
 * @return list<string>
 */
function normalizeText(string $text): array
{
    preg_match_all('/[\p{L}\d]/u', mb_strtolower($text, 'UTF-8'), $matches);
    return $matches[0];
}

function main(): void
{
    $queryCount = (int) fgets(STDIN);
    for ($i = 0; $i < $queryCount; $i++) {
        $characters = normalizeText((string) fgets(STDIN));
        echo isPalindrome($characters) ? 'TAK' : 'NIE', PHP_EOL;
    }
}

main();
