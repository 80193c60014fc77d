<?php
// Stos monotoniczny: najbliższy wyższy słupek i największy prostokąt.
// Wejście: n, a potem n nieujemnych wysokości słupków.
// Wyjście: indeksy najbliższych wyższych po prawej (lub -1), potem pole.
declare(strict_types=1);

function findNextGreater(array $values): array
{
    $nextGreater = array_fill(0, count($values), -1);
    // Indeksy bez odpowiedzi; ich wartości nie rosną w stronę szczytu.
    $stack = new SplStack();
    foreach ($values as $i => $value) {
        while (!$stack->isEmpty() && $values[$stack->top()] < $value) {
            $nextGreater[$stack->pop()] = $i;
        }
        $stack->push($i);
    }
    return $nextGreater;
}

function findLargestArea(array $heights): int
{
    // Wartownik o wysokości 0 rozlicza słupki pozostałe na stosie.
    $heights[] = 0;
    $largestArea = 0;
    $stack = new SplStack();
    foreach ($heights as $right => $height) {
        while (!$stack->isEmpty() && $heights[$stack->top()] > $height) {
            $top = $stack->pop();
            // Prostokąt sięga w lewo do słupka odsłoniętego na szczycie.
            $left = $stack->isEmpty() ? -1 : $stack->top();
            $area = $heights[$top] * ($right - $left - 1);
            $largestArea = max($largestArea, $area);
        }
        $stack->push($right);
    }
    return $largestArea;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $heights = array_map('intval', array_slice($tokens, 1));
    echo implode(' ', findNextGreater($heights)), PHP_EOL;
    echo findLargestArea($heights), PHP_EOL;
}

main();
