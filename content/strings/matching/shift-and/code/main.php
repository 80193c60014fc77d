<?php
// Algorytm Shift-And: wystąpienia wzorca, w którym ? to dowolny znak.
// Wejście: wiersz z tekstem i wiersz z wzorcem (od 1 do 64 znaków ASCII).
// Wyjście: liczba wystąpień, a pod nią ich początki liczone od 0.
declare(strict_types=1);

const ALPHABET_SIZE = 256;
const WILDCARD = '?';

/**
 * Bit j maski mówi, czy dany znak może stać na pozycji j wzorca.
 *
 * @return list<int>
 */
function buildMasks(string $pattern): array
{
    $symbols = str_split($pattern);
    $wildcardMask = 0;
    foreach (array_keys($symbols, WILDCARD, true) as $j) {
        $wildcardMask |= 1 << $j;
    }
    $masks = array_fill(0, ALPHABET_SIZE, $wildcardMask);
    foreach ($symbols as $j => $symbol) {
        $masks[ord($symbol)] |= 1 << $j;
    }
    return $masks;
}

/** @return list<int> */
function searchShiftAnd(string $text, string $pattern): array
{
    $masks = buildMasks($pattern);
    $lastIndex = strlen($pattern) - 1;
    $matchBit = 1 << $lastIndex;
    $positions = [];
    // Bit j stanu: prefiks długości j + 1 pasuje do ostatnich znaków.
    $state = 0;
    for ($i = 0; $i < strlen($text); $i++) {
        $state = (($state << 1) | 1) & $masks[ord($text[$i])];
        // Bit 63 jest bitem znaku, więc warunek > 0 byłby błędny.
        if (($state & $matchBit) !== 0) {
            $positions[] = $i - $lastIndex;
        }
    }
    return $positions;
}

function main(): void
{
    [$text, $pattern] = preg_split('/\r?\n/', stream_get_contents(STDIN));
    $positions = searchShiftAnd($text, $pattern);
    echo count($positions), PHP_EOL;
    echo implode(' ', $positions), PHP_EOL;
}

main();
