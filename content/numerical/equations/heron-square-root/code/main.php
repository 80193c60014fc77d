<?php
// Metoda Herona: przybliża pierwiastek kwadratowy, uśredniając boki.
// Wejście: n, dokładność względna (co najmniej 1e-15), a potem n liczb.
// Wyjście: pierwiastki w osobnych wierszach, BRAK dla liczby ujemnej.
declare(strict_types=1);

// Wymaga a >= 0.
function computeSqrtHeron(float $a, float $epsilon): float
{
    if ($a === 0.0) {
        return 0.0;
    }
    $x = max($a, 1.0);
    $y = $a / $x;
    // Prostokąt x na y ma pole a, więc pierwiastek leży między y i x.
    while ($x - $y > $epsilon * $x) {
        $x = ($x + $y) / 2;
        $y = $a / $x;
    }
    return $x;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $epsilon = (float) $tokens[1];
    foreach (array_map('floatval', array_slice($tokens, 2)) as $a) {
        if ($a < 0) {
            echo "BRAK\n";
        } else {
            printf("%.10F\n", computeSqrtHeron($a, $epsilon));
        }
    }
}

main();
