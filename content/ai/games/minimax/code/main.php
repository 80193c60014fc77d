<?php
// Minimaks z cięciami alfa-beta: rozwiązuje pozycje w kółku i krzyżyku.
// Wejście: q, a potem q plansz, każda jako dziewięć znaków X, O lub kropek.
// Wyjście: dla każdej planszy wartość pozycji i najlepsze pole albo -1.
declare(strict_types=1);

const EMPTY_CELL = '.';
const LINES = [
    [0, 1, 2],
    [3, 4, 5],
    [6, 7, 8],
    [0, 3, 6],
    [1, 4, 7],
    [2, 5, 8],
    [0, 4, 8],
    [2, 4, 6],
];

function evaluateBoard(string $board): int
{
    foreach (LINES as [$a, $b, $c]) {
        $marks = $board[$a] . $board[$b] . $board[$c];
        if ($marks === 'XXX') {
            return 1;
        }
        if ($marks === 'OOO') {
            return -1;
        }
    }
    return 0;
}

/** @return array{int, int} wartość pozycji i najlepsze pole */
function minimax(string $board, bool $isMaxTurn, int $alpha, int $beta): array
{
    $score = evaluateBoard($board);
    if ($score !== 0 || !str_contains($board, EMPTY_CELL)) {
        return [$score, -1];
    }
    $bestValue = $isMaxTurn ? PHP_INT_MIN : PHP_INT_MAX;
    $bestCell = -1;
    for ($cell = 0; $cell < strlen($board); $cell++) {
        if ($board[$cell] !== EMPTY_CELL) {
            continue;
        }
        $board[$cell] = $isMaxTurn ? 'X' : 'O';
        [$value] = minimax($board, !$isMaxTurn, $alpha, $beta);
        $board[$cell] = EMPTY_CELL;
        // Nierówności są ostre, bo równy wynik może być tylko ograniczeniem.
        if ($isMaxTurn ? $value > $bestValue : $value < $bestValue) {
            $bestValue = $value;
            $bestCell = $cell;
        }
        if ($isMaxTurn) {
            $alpha = max($alpha, $value);
        } else {
            $beta = min($beta, $value);
        }
        // Cięcie: przeciwnik ma wyżej co najmniej równie dobry ruch.
        if ($alpha >= $beta) {
            break;
        }
    }
    return [$bestValue, $bestCell];
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    foreach (array_slice($tokens, 1) as $board) {
        $isMaxTurn = substr_count($board, EMPTY_CELL) % 2 === 1;
        [$value, $cell] = minimax($board, $isMaxTurn, PHP_INT_MIN, PHP_INT_MAX);
        echo "$value $cell", PHP_EOL;
    }
}

main();
