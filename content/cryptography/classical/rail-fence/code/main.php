<?php
// Szyfr płotkowy: zapisuje tekst zygzakiem w k wierszach i czyta wierszami.
// Wejście: q, a potem q wierszy: E (szyfruj) albo D (odszyfruj), k, tekst.
// Wyjście: wynik każdego polecenia w osobnym wierszu.
declare(strict_types=1);

/**
 * Zwraca indeksy tekstu jawnego w kolejności czytania wierszami.
 *
 * @return list<int>
 */
function buildReadingOrder(int $length, int $rowCount): array
{
    $period = max(1, 2 * ($rowCount - 1));
    $order = [];
    for ($row = 0; $row < min($rowCount, $length); $row++) {
        $index = $row;
        $step = $period - 2 * $row;
        while ($index < $length) {
            // W skrajnych wierszach co drugi skok ma długość zero.
            if ($step > 0) {
                $order[] = $index;
            }
            $index += $step;
            $step = $period - $step;
        }
    }
    return $order;
}

function encryptRailFence(string $plaintext, int $rowCount): string
{
    $ciphertext = '';
    foreach (buildReadingOrder(strlen($plaintext), $rowCount) as $index) {
        $ciphertext .= $plaintext[$index];
    }
    return $ciphertext;
}

function decryptRailFence(string $ciphertext, int $rowCount): string
{
    $length = strlen($ciphertext);
    $plaintext = str_repeat(' ', $length);
    foreach (buildReadingOrder($length, $rowCount) as $position => $index) {
        $plaintext[$index] = $ciphertext[$position];
    }
    return $plaintext;
}

function main(): void
{
    $queryCount = (int) fgets(STDIN);
    for ($i = 0; $i < $queryCount; $i++) {
        [$command, $rowCount, $text] = fscanf(STDIN, '%s %d %s');
        if ($command === 'E') {
            echo encryptRailFence($text, $rowCount), PHP_EOL;
        } else {
            echo decryptRailFence($text, $rowCount), PHP_EOL;
        }
    }
}

main();
