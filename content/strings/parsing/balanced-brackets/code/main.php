<?php
// Poprawność nawiasowania: sprawdza stosem pary (), [] i {}.
// Wejście: jeden wiersz; znaki inne niż nawiasy są pomijane.
// Wyjście: TAK albo NIE i w drugim wierszu pozycja błędu, liczona od zera.
declare(strict_types=1);

const OPENING_BY_CLOSING = [')' => '(', ']' => '[', '}' => '{'];

// Zwraca pozycję błędnego nawiasu albo null dla poprawnego nawiasowania.
function findBracketError(string $text): ?int
{
    // Pozycje nawiasów, które czekają na zamknięcie.
    $stack = [];
    for ($i = 0; $i < strlen($text); $i++) {
        if (in_array($text[$i], OPENING_BY_CLOSING, true)) {
            $stack[] = $i;
        } elseif (array_key_exists($text[$i], OPENING_BY_CLOSING)) {
            $expected = OPENING_BY_CLOSING[$text[$i]];
            if ($stack === [] || $text[array_pop($stack)] !== $expected) {
                return $i;
            }
        }
    }
    return $stack === [] ? null : end($stack);
}

function main(): void
{
    $errorIndex = findBracketError((string) fgets(STDIN));
    if ($errorIndex === null) {
        echo 'TAK', PHP_EOL;
    } else {
        echo 'NIE', PHP_EOL, $errorIndex, PHP_EOL;
    }
}

main();
