<?php
// Kolorowanie grafu: zachłannie, od największych stopni (algorytm LF).
// Wejście: n i m, a potem m krawędzi nieskierowanych u v.
// Wyjście: liczba kolorów i kolory wierzchołków; BRAK, gdy graf ma pętlę.
declare(strict_types=1);

/**
 * @param list<list<int>> $graph
 * @return list<int>|null
 */
function colorGraph(array $graph): ?array
{
    $degrees = array_map('count', $graph);
    // arsort zachowuje klucze, a przy remisie także ich kolejność.
    arsort($degrees);

    // Zero oznacza brak koloru, więc taki sąsiad niczego nie blokuje.
    $colors = array_fill(0, count($graph), 0);
    foreach (array_keys($degrees) as $u) {
        $neighborColors = [];
        foreach ($graph[$u] as $v) {
            // Końce pętli nie mogą dostać różnych kolorów.
            if ($v === $u) {
                return null;
            }
            $neighborColors[$colors[$v]] = true;
        }
        $color = 1;
        while (isset($neighborColors[$color])) {
            $color++;
        }
        $colors[$u] = $color;
    }
    return $colors;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $numbers = array_map('intval', $tokens);
    [$n, $m] = $numbers;
    $graph = array_fill(0, $n, []);
    for ($i = 1; $i <= $m; $i++) {
        $u = $numbers[2 * $i];
        $v = $numbers[2 * $i + 1];
        $graph[$u][] = $v;
        $graph[$v][] = $u;
    }

    $colors = colorGraph($graph);

    if ($colors === null) {
        echo 'BRAK', PHP_EOL;
    } else {
        echo max($colors), PHP_EOL;
        echo implode(' ', $colors), PHP_EOL;
    }
}

main();
