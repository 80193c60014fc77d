<?php
// Wzory Gaussa i Picka: pole wielokąta prostego i jego punkty kratowe.
// Wejście: n, a potem n kolejnych wierzchołków x y.
// Wyjście: pole, a pod nim liczby punktów kratowych brzegu i wnętrza.
declare(strict_types=1);

// Zwraca podwojone pole, ujemne przy obiegu zgodnym z zegarem.
function computeShoelaceSum(array $polygon): int
{
    $sum = 0;
    foreach ($polygon as $i => [$x1, $y1]) {
        [$x2, $y2] = $polygon[$i + 1] ?? $polygon[0];
        $sum += $x1 * $y2 - $x2 * $y1;
    }
    return $sum;
}

function countBoundaryPoints(array $polygon): int
{
    $count = 0;
    foreach ($polygon as $i => [$x1, $y1]) {
        [$x2, $y2] = $polygon[$i + 1] ?? $polygon[0];
        // NWD liczy punkty boku bez końca, który należy do następnego boku.
        $count += computeGcd($x2 - $x1, $y2 - $y1);
    }
    return $count;
}

function countInteriorPoints(int $doubledArea, int $boundaryCount): int
{
    // Wzór Picka pomnożony przez 2 to 2S = 2W + B - 2.
    return intdiv($doubledArea - $boundaryCount + 2, 2);
}

function computeGcd(int $a, int $b): int
{
    return $b === 0 ? abs($a) : computeGcd($b, $a % $b);
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $numbers = array_map('intval', $tokens);
    $polygon = array_chunk(array_slice($numbers, 1, 2 * $numbers[0]), 2);

    $doubledArea = abs(computeShoelaceSum($polygon));
    $boundaryCount = countBoundaryPoints($polygon);
    $interiorCount = countInteriorPoints($doubledArea, $boundaryCount);

    printf("%.1F\n%d %d\n", $doubledArea / 2, $boundaryCount, $interiorCount);
}

main();
