<?php
// Anagramy: sprawdza przez zliczanie, czy dwa słowa mają te same litery.
// Wejście: q, a potem q par słów z małych liter od a do z.
// Wyjście: TAK albo NIE dla każdej pary.
declare(strict_types=1);

function areAnagrams(string $first, string $second): bool
{
    $length = strlen($first);
    if ($length !== strlen($second)) {
        return false;
    }
    $counts = array_fill_keys(range('a', 'z'), 0);
    for ($i = 0; $i < $length; $i++) {
        $counts[$first[$i]]++;
    }
    for ($i = 0; $i < $length; $i++) {
        $letter = $second[$i];
        if ($counts[$letter] === 0) {
            return false;
        }
        $counts[$letter]--;
    }
    // Długości są równe, więc skoro liter nie zabrakło, żadna nie została.
    return true;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $pairCount = (int) $tokens[0];
    $pairs = array_chunk(array_slice($tokens, 1, 2 * $pairCount), 2);
    foreach ($pairs as [$first, $second]) {
        echo areAnagrams($first, $second) ? 'TAK' : 'NIE', PHP_EOL;
    }
}

main();
