<?php
// Zbiory Mandelbrota i Julii: oblicza czas ucieczki dla każdego piksela.
// Wejście: wymiary i limit; lewy górny punkt i odstęp; M albo J a b.
// Wyjście: obraz PGM z czasami ucieczki (0 oznacza brak ucieczki).
declare(strict_types=1);

// Bada orbitę punktu (x, y) dla stałej c = (a, b).
function computeEscapeTime(
    float $x,
    float $y,
    float $a,
    float $b,
    int $limit,
): int {
    for ($k = 1; $k <= $limit; $k++) {
        // Nowe y trzeba obliczyć ze starego x.
        $nextX = $x * $x - $y * $y + $a;
        $y = 2 * $x * $y + $b;
        $x = $nextX;
        // Orbita, która opuści koło o promieniu 2, już do niego nie wróci.
        if ($x * $x + $y * $y > 4) {
            return $k;
        }
    }
    return 0;
}

function main(): void
{
    [$width, $height, $limit] = fscanf(STDIN, '%d %d %d');
    [$left, $top, $step] = fscanf(STDIN, '%f %f %f');
    [$fractal, $a, $b] = fscanf(STDIN, '%s %f %f');
    $isJulia = $fractal === 'J';

    echo "P2\n$width $height\n$limit\n";
    for ($row = 0; $row < $height; $row++) {
        $y = $top - $row * $step;
        $times = [];
        for ($column = 0; $column < $width; $column++) {
            $x = $left + $column * $step;
            $times[] = $isJulia
                ? computeEscapeTime($x, $y, $a, $b, $limit)
                : computeEscapeTime(0, 0, $x, $y, $limit);
        }
        echo implode(' ', $times), "\n";
    }
}

main();
