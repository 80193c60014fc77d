<?php
// Równanie kwadratowe: wyznacza pierwiastki stabilnym wzorem.
// Wejście: n, a potem n trójek współczynników a, b, c (a różne od 0).
// Wyjście: dla każdego równania pierwiastki rosnąco albo BRAK.
declare(strict_types=1);

/** @return list<float> */
function solveQuadratic(float $a, float $b, float $c): array
{
    $discriminant = $b * $b - 4 * $a * $c;
    if ($discriminant < 0) {
        return [];
    }
    if ($discriminant === 0.0) {
        return [-$b / (2 * $a)];
    }
    // Oba składniki mają ten sam znak, więc ich cyfry się nie znoszą.
    $offset = $b < 0 ? sqrt($discriminant) : -sqrt($discriminant);
    $q = (-$b + $offset) / 2;
    $x1 = $q / $a;
    // Iloczyn pierwiastków wynosi c / a.
    $x2 = $c / $q;
    return [min($x1, $x2), max($x1, $x2)];
}

function formatRoot(float $root): string
{
    return sprintf('%.10F', $root);
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $coefficients = array_map('floatval', array_slice($tokens, 1));
    foreach (array_chunk($coefficients, 3) as [$a, $b, $c]) {
        $roots = solveQuadratic($a, $b, $c);
        $line = implode(' ', array_map('formatRoot', $roots));
        echo $roots === [] ? 'BRAK' : $line, "\n";
    }
}

main();
