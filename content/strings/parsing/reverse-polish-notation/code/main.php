<?php
// Oblicza wartość wyrażenia w odwrotnej notacji polskiej.
// Wejście: q, a potem q wierszy z tokenami oddzielonymi spacjami.
// Wyjście: wartości wyrażeń; BRAK przy złym zapisie lub dzieleniu przez 0.
declare(strict_types=1);

const OPERATORS = ['+', '-', '*', '/'];

function evaluateRpn(array $tokens): ?float
{
    $stack = [];
    foreach ($tokens as $token) {
        if (!in_array($token, OPERATORS, true)) {
            $stack[] = (float) $token;
            continue;
        }
        if (count($stack) < 2) {
            return null;
        }
        // Prawy argument trafił na stos później, więc schodzi pierwszy.
        $right = array_pop($stack);
        $left = array_pop($stack);
        if ($token === '/' && $right === 0.0) {
            return null;
        }
        $stack[] = match ($token) {
            '+' => $left + $right,
            '-' => $left - $right,
            '*' => $left * $right,
            '/' => $left / $right,
        };
    }
    return count($stack) === 1 ? $stack[0] : null;
}

function main(): void
{
    $queryCount = (int) fgets(STDIN);
    for ($i = 0; $i < $queryCount; $i++) {
        $line = (string) fgets(STDIN);
        $tokens = preg_split('/\s+/', $line, flags: PREG_SPLIT_NO_EMPTY);
        $value = evaluateRpn($tokens);
        echo $value === null ? 'BRAK' : sprintf('%.4F', $value), PHP_EOL;
    }
}

main();
