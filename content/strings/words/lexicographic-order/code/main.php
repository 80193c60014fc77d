<?php
// Porządek leksykograficzny: porównuje napisy według kodów znaków.
// Wejście: q, a potem q par napisów, każdy napis w osobnym wierszu.
// Wyjście: znak <, = albo > dla każdej pary.
declare(strict_types=1);

const RELATION_SYMBOLS = [-1 => '<', 0 => '=', 1 => '>'];

/** Zwraca -1, gdy $first < $second, 1, gdy $first > $second, a inaczej 0. */
function compareTexts(string $first, string $second): int
{
    $shorterLength = min(strlen($first), strlen($second));
    for ($i = 0; $i < $shorterLength; $i++) {
        // Bajty UTF-8 dają ten sam porządek co kody znaków.
        if ($first[$i] !== $second[$i]) {
            return ord($first[$i]) <=> ord($second[$i]);
        }
    }
    // Jeden napis jest prefiksem drugiego, więc rozstrzyga długość.
    return strlen($first) <=> strlen($second);
}

function main(): void
{
    $pairCount = (int) fgets(STDIN);
    for ($i = 0; $i < $pairCount; $i++) {
        $first = rtrim((string) fgets(STDIN), "\r\n");
        $second = rtrim((string) fgets(STDIN), "\r\n");
        echo RELATION_SYMBOLS[compareTexts($first, $second)], PHP_EOL;
    }
}

main();
