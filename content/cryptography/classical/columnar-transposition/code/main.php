<?php
// Szyfr kolumnowy: czyta kolumny tekstu w kolejności liter hasła.
// Wejście: q, a potem q wierszy: E (szyfruj) albo D (odszyfruj), hasło, tekst.
// Wyjście: wynik każdego polecenia w osobnym wierszu.
declare(strict_types=1);

/** @return list<int> */
function sortColumns(string $key): array
{
    $letters = str_split($key);
    // Od PHP 8 sortowanie jest stabilne: przy równych literach wygrywa lewa.
    asort($letters, SORT_STRING);
    return array_keys($letters);
}

function encryptColumnar(string $plaintext, string $key): string
{
    $ciphertext = '';
    foreach (sortColumns($key) as $column) {
        for ($i = $column; $i < strlen($plaintext); $i += strlen($key)) {
            $ciphertext .= $plaintext[$i];
        }
    }
    return $ciphertext;
}

function decryptColumnar(string $ciphertext, string $key): string
{
    $plaintext = str_repeat(' ', strlen($ciphertext));
    $position = 0;
    // Odwiedzamy indeksy w tej samej kolejności co przy szyfrowaniu.
    foreach (sortColumns($key) as $column) {
        for ($i = $column; $i < strlen($plaintext); $i += strlen($key)) {
            $plaintext[$i] = $ciphertext[$position++];
        }
    }
    return $plaintext;
}

function main(): void
{
    $queryCount = (int) fgets(STDIN);
    for ($i = 0; $i < $queryCount; $i++) {
        [$command, $key, $text] = fscanf(STDIN, '%s %s %s');
        if ($command === 'E') {
            echo encryptColumnar($text, $key), PHP_EOL;
        } else {
            echo decryptColumnar($text, $key), PHP_EOL;
        }
    }
}

main();
