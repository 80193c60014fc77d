<?php
// L-system: rozwija aksjomat według reguł i zamienia wynik na odcinki.
// Wejście: liczba pokoleń, kąt, aksjomat, liczba reguł i pary: znak, zamiennik.
// Wyjście: rozwinięty napis, a pod nim odcinki x1 y1 x2 y2.
declare(strict_types=1);

/** @param array<string, string> $rules */
function expandLSystem(string $axiom, array $rules, int $n): string
{
    $word = $axiom;
    for ($i = 0; $i < $n; $i++) {
        // Piszemy do nowego napisu, więc wszystkie znaki zmieniają się naraz.
        $nextWord = '';
        for ($j = 0; $j < strlen($word); $j++) {
            $nextWord .= $rules[$word[$j]] ?? $word[$j];
        }
        $word = $nextWord;
    }
    return $word;
}

// Nawiasy muszą być sparowane. Na stos trafia położenie razem z kierunkiem.
function traceTurtle(string $word, float $angle): Generator
{
    $stack = [];
    [$x, $y, $heading] = [0.0, 0.0, 90.0];
    for ($i = 0; $i < strlen($word); $i++) {
        switch ($word[$i]) {
            case 'F':
                $nextX = $x + cos(deg2rad($heading));
                $nextY = $y + sin(deg2rad($heading));
                yield [$x, $y, $nextX, $nextY];
                [$x, $y] = [$nextX, $nextY];
                break;
            case '+':
                $heading += $angle;
                break;
            case '-':
                $heading -= $angle;
                break;
            case '[':
                $stack[] = [$x, $y, $heading];
                break;
            case ']':
                [$x, $y, $heading] = array_pop($stack);
                break;
        }
    }
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    [$n, $angle, $axiom, $ruleCount] = array_splice($tokens, 0, 4);
    $rules = [];
    for ($i = 0; $i < (int) $ruleCount; $i++) {
        $rules[$tokens[2 * $i]] = $tokens[2 * $i + 1];
    }
    $word = expandLSystem($axiom, $rules, (int) $n);
    echo $word, "\n";
    foreach (traceTurtle($word, (float) $angle) as $segment) {
        vprintf("%.4F %.4F %.4F %.4F\n", $segment);
    }
}

main();
