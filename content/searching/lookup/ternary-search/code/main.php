<?php
// Wyszukiwanie ternarne: minimum funkcji na przykładzie trasy ratownika.
// Wejście: odległości na lądzie, w wodzie i wzdłuż brzegu, dwie prędkości.
// Wyjście: najlepsze miejsce wejścia do wody i czas dotarcia do celu.
declare(strict_types=1);

// Stała liczba iteracji kończy pętlę niezależnie od zaokrągleń.
const ITERATION_COUNT = 100;

/** @param callable(float): float $objective */
function ternarySearch(callable $objective, float $left, float $right): float
{
    for ($i = 0; $i < ITERATION_COUNT; $i++) {
        $p = $left + ($right - $left) / 3;
        $q = $right - ($right - $left) / 3;
        // Minimum nie leży za punktem o większej wartości.
        if ($objective($p) < $objective($q)) {
            $right = $q;
        } else {
            $left = $p;
        }
    }
    return ($left + $right) / 2;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $numbers = array_map('floatval', $tokens);
    [$land, $water, $shore, $runSpeed, $swimSpeed] = $numbers;
    $runTime = fn(float $x): float => hypot($land, $x) / $runSpeed;
    $swimTime = fn(float $x): float => hypot($water, $shore - $x) / $swimSpeed;
    $computeTime = fn(float $x): float => $runTime($x) + $swimTime($x);
    $bestX = ternarySearch($computeTime, 0.0, $shore);
    printf("%.2F %.2F\n", $bestX, $computeTime($bestX));
}

main();
