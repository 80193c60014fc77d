<?php
// Trójkąt i dywan Sierpińskiego: maluje fraktal na kwadratowej planszy.
// Wejście: litera T (trójkąt) albo D (dywan) i stopień n.
// Wyjście: plansza, na której # to kratka zamalowana, a kropka to pusta.
declare(strict_types=1);

/**
 * Bok musi być potęgą dwójki. Prawa górna ćwiartka zostaje pusta.
 *
 * @param list<string> $board
 */
function fillTriangle(array &$board, int $row, int $column, int $size): void
{
    if ($size === 1) {
        $board[$row][$column] = '#';
        return;
    }
    $half = intdiv($size, 2);
    fillTriangle($board, $row, $column, $half);
    fillTriangle($board, $row + $half, $column, $half);
    fillTriangle($board, $row + $half, $column + $half, $half);
}

/**
 * Bok musi być potęgą trójki. Środkowy z dziewięciu kwadratów zostaje pusty.
 *
 * @param list<string> $board
 */
function fillCarpet(array &$board, int $row, int $column, int $size): void
{
    if ($size === 1) {
        $board[$row][$column] = '#';
        return;
    }
    $third = intdiv($size, 3);
    for ($i = 0; $i < 3; $i++) {
        $topRow = $row + $i * $third;
        for ($j = 0; $j < 3; $j++) {
            if ($i !== 1 || $j !== 1) {
                fillCarpet($board, $topRow, $column + $j * $third, $third);
            }
        }
    }
}

function main(): void
{
    [$shape, $n] = sscanf(stream_get_contents(STDIN), '%s %d');
    $isTriangle = $shape === 'T';
    $size = ($isTriangle ? 2 : 3) ** $n;
    $board = array_fill(0, $size, str_repeat('.', $size));
    if ($isTriangle) {
        fillTriangle($board, 0, 0, $size);
    } else {
        fillCarpet($board, 0, 0, $size);
    }
    echo implode("\n", $board), "\n";
}

main();
