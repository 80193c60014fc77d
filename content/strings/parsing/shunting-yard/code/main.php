<?php
// Algorytm stacji rozrządowej: zamienia wyrażenie infiksowe na ONP.
// Wejście: q, a potem q wyrażeń z nawiasami i operatorami + - * / ^.
// Wyjście: tokeny każdego wyrażenia w kolejności ONP; BRAK przy złej składni.
declare(strict_types=1);

function isOperand(string $token): bool
{
    return preg_match('/^[A-Za-z0-9]/', $token) === 1;
}

function getPrecedence(string $token): int
{
    return match ($token) {
        '+', '-' => 1,
        '*', '/' => 2,
        '^' => 3,
        default => 0,
    };
}

function hasPrecedence(string $top, string $incoming): bool
{
    // Potęgowanie jest prawostronnie łączne, więc remis nie zdejmuje szczytu.
    return $incoming === '^'
        ? getPrecedence($top) > getPrecedence($incoming)
        : getPrecedence($top) >= getPrecedence($incoming);
}

function isWellFormed(array $tokens): bool
{
    $expectsOperand = true;
    $depth = 0;
    foreach ($tokens as $token) {
        if ($expectsOperand && $token === '(') {
            $depth++;
        } elseif ($expectsOperand && isOperand($token)) {
            $expectsOperand = false;
        } elseif (!$expectsOperand && $token === ')' && $depth > 0) {
            $depth--;
        } elseif (!$expectsOperand && getPrecedence($token) > 0) {
            $expectsOperand = true;
        } else {
            return false;
        }
    }
    return !$expectsOperand && $depth === 0;
}

function convertToRpn(array $tokens): ?array
{
    if (!isWellFormed($tokens)) {
        return null;
    }
    $output = [];
    $stack = [];
    foreach ($tokens as $token) {
        if (isOperand($token)) {
            $output[] = $token;
        } elseif ($token === '(') {
            $stack[] = $token;
        } elseif ($token === ')') {
            while (end($stack) !== '(') {
                $output[] = array_pop($stack);
            }
            array_pop($stack);
        } else {
            // Nawias otwierający ma priorytet 0, więc zatrzymuje tę pętlę.
            while ($stack !== [] && hasPrecedence(end($stack), $token)) {
                $output[] = array_pop($stack);
            }
            $stack[] = $token;
        }
    }
    return [...$output, ...array_reverse($stack)];
}

function splitTokens(string $expression): array
{
    preg_match_all('/[A-Za-z0-9]+|\S/', $expression, $matches);
    return $matches[0];
}

function main(): void
{
    $queryCount = (int) fgets(STDIN);
    for ($i = 0; $i < $queryCount; $i++) {
        $output = convertToRpn(splitTokens((string) fgets(STDIN)));
        echo $output === null ? 'BRAK' : implode(' ', $output), PHP_EOL;
    }
}

main();
