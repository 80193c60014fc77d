<?php
// Algorytm Strassena: mnoży dwie macierze kwadratowe liczb całkowitych.
// Wejście: n, a potem n wierszy macierzy A i n wierszy macierzy B.
// Wyjście: n wierszy iloczynu AB.
declare(strict_types=1);

// Bloki o takim lub mniejszym boku taniej jest mnożyć z definicji.
const THRESHOLD = 16;

function createMatrix(int $size): array
{
    return array_fill(0, $size, array_fill(0, $size, 0));
}

function addBlocks(array $a, array $b): array
{
    foreach ($b as $i => $row) {
        foreach ($row as $j => $value) {
            $a[$i][$j] += $value;
        }
    }
    return $a;
}

function subtractBlocks(array $a, array $b): array
{
    foreach ($b as $i => $row) {
        foreach ($row as $j => $value) {
            $a[$i][$j] -= $value;
        }
    }
    return $a;
}

function multiplyNaive(array $a, array $b): array
{
    $c = createMatrix(count($a));
    foreach ($a as $i => $row) {
        foreach ($row as $k => $factor) {
            foreach ($b[$k] as $j => $value) {
                $c[$i][$j] += $factor * $value;
            }
        }
    }
    return $c;
}

// Część bloku wystającą poza macierz wypełnia zerami.
function copyBlock(array $matrix, int $top, int $left, int $size): array
{
    $block = createMatrix($size);
    foreach (array_slice($matrix, $top, $size) as $i => $row) {
        $block[$i] = array_pad(array_slice($row, $left, $size), $size, 0);
    }
    return $block;
}

function splitBlocks(array $matrix): array
{
    $half = intdiv(count($matrix), 2);
    return [
        copyBlock($matrix, 0, 0, $half),
        copyBlock($matrix, 0, $half, $half),
        copyBlock($matrix, $half, 0, $half),
        copyBlock($matrix, $half, $half, $half),
    ];
}

function joinBlocks(array $c11, array $c12, array $c21, array $c22): array
{
    return array_map('array_merge', [...$c11, ...$c21], [...$c12, ...$c22]);
}

// Bok obu macierzy musi być potęgą dwójki.
function multiplyBlocks(array $a, array $b): array
{
    if (count($a) <= THRESHOLD) {
        return multiplyNaive($a, $b);
    }
    [$a11, $a12, $a21, $a22] = splitBlocks($a);
    [$b11, $b12, $b21, $b22] = splitBlocks($b);

    $m1 = multiplyBlocks(addBlocks($a11, $a22), addBlocks($b11, $b22));
    $m2 = multiplyBlocks(addBlocks($a21, $a22), $b11);
    $m3 = multiplyBlocks($a11, subtractBlocks($b12, $b22));
    $m4 = multiplyBlocks($a22, subtractBlocks($b21, $b11));
    $m5 = multiplyBlocks(addBlocks($a11, $a12), $b22);
    $m6 = multiplyBlocks(subtractBlocks($a21, $a11), addBlocks($b11, $b12));
    $m7 = multiplyBlocks(subtractBlocks($a12, $a22), addBlocks($b21, $b22));

    $c11 = addBlocks(subtractBlocks(addBlocks($m1, $m4), $m5), $m7);
    $c12 = addBlocks($m3, $m5);
    $c21 = addBlocks($m2, $m4);
    $c22 = addBlocks(subtractBlocks($m1, $m2), addBlocks($m3, $m6));
    return joinBlocks($c11, $c12, $c21, $c22);
}

function strassen(array $a, array $b): array
{
    // Dopisane zera nie zmieniają lewego górnego rogu iloczynu.
    $size = 1;
    while ($size < count($a)) {
        $size *= 2;
    }
    $paddedA = copyBlock($a, 0, 0, $size);
    $paddedB = copyBlock($b, 0, 0, $size);
    return copyBlock(multiplyBlocks($paddedA, $paddedB), 0, 0, count($a));
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $n = (int) array_shift($tokens);
    $rows = array_chunk(array_map('intval', $tokens), $n);
    [$a, $b] = array_chunk($rows, $n);
    foreach (strassen($a, $b) as $row) {
        echo implode(' ', $row), "\n";
    }
}

main();
