<?php
// Algorytm Manachera: wszystkie palindromy w tekście w czasie liniowym.
// Wejście: jeden wiersz znaków ASCII.
// Wyjście: najdłuższy palindrom, a pod nim liczba wystąpień palindromów.
declare(strict_types=1);

/** @return list<int> długości najdłuższych palindromów dla 2n + 1 środków */
function computeManacherRadii(string $text): array
{
    $t = '#';
    for ($i = 0; $i < strlen($text); $i++) {
        $t .= $text[$i] . '#';
    }
    $radii = [];
    // Środek i ostatni indeks palindromu, który sięga najdalej w prawo.
    $center = 0;
    $boundary = 0;
    for ($i = 0; $i < strlen($t); $i++) {
        $k = 0;
        if ($i < $boundary) {
            // Odbiciu można ufać tylko do granicy.
            $k = min($radii[2 * $center - $i], $boundary - $i);
        }
        $maxRadius = min($i, strlen($t) - 1 - $i);
        while ($k < $maxRadius && $t[$i - $k - 1] === $t[$i + $k + 1]) {
            $k++;
        }
        $radii[] = $k;
        if ($i + $k > $boundary) {
            $center = $i;
            $boundary = $i + $k;
        }
    }
    return $radii;
}

/** @param list<int> $radii */
function findLongestPalindrome(string $text, array $radii): string
{
    $length = max($radii);
    $center = array_search($length, $radii, true);
    return substr($text, intdiv($center - $length, 2), $length);
}

/** @param list<int> $radii */
function countPalindromes(array $radii): int
{
    $count = 0;
    foreach ($radii as $radius) {
        $count += intdiv($radius + 1, 2);
    }
    return $count;
}

function main(): void
{
    $text = rtrim((string) fgets(STDIN), "\r\n");
    $radii = computeManacherRadii($text);
    echo findLongestPalindrome($text, $radii), PHP_EOL;
    echo countPalindromes($radii), PHP_EOL;
}

main();
