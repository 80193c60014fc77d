<?php
// Entropia informacji: średnia liczba bitów, jaką niesie jeden znak tekstu.
// Wejście: wiersz znaków ASCII.
// Wyjście: entropia w bitach na znak, a pod nią liczba bitów całego tekstu.
declare(strict_types=1);

function computeEntropy(string $text): float
{
    $entropy = 0.0;
    // Tryb 1 pomija bajty, których w tekście nie ma, więc $p jest dodatnie.
    foreach (count_chars($text, 1) as $count) {
        $p = $count / strlen($text);
        $entropy += $p * log(1 / $p, 2);
    }
    return $entropy;
}

function main(): void
{
    $text = rtrim((string) fgets(STDIN), "\r\n");
    $entropy = computeEntropy($text);
    printf("%.4F\n%.4F\n", $entropy, $entropy * strlen($text));
}

main();
