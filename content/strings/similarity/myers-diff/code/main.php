<?php
// Algorytm Myersa: najkrótsza lista różnic między dwiema wersjami pliku.
// Wejście: n i m, a potem n wierszy starej wersji i m wierszy nowej.
// Wyjście: liczba zmian i wiersze: - usunięty, + wstawiony, = wspólny.
declare(strict_types=1);

/**
 * Czy najdalsza ścieżka z $r usunięciami opuszcza ten front w dół?
 *
 * @param list<int> $previous
 */
function isInsertion(array $previous, int $r): bool
{
    return $r === 0 ||
        ($r < count($previous) && $previous[$r - 1] < $previous[$r]);
}

/**
 * Zwraca x tuż po ostatniej zmianie, przed zjazdem po skosach.
 *
 * @param list<int> $previous
 */
function getEntryX(array $previous, int $r): int
{
    return isInsertion($previous, $r) ? $previous[$r] : $previous[$r - 1] + 1;
}

/**
 * @param list<string> $a
 * @param list<string> $b
 * @return list<list<int>> fronty rund poza ostatnią, która sięga celu
 */
function findFronts(array $a, array $b): array
{
    $fronts = [];
    while (true) {
        $d = count($fronts);
        // $front[$r] to największe x po $d zmianach, w tym $r usunięciach.
        $front = [];
        for ($r = 0; $r <= $d; $r++) {
            $x = $d === 0 ? 0 : getEntryX($fronts[$d - 1], $r);
            $y = $x - (2 * $r - $d);
            while (isset($a[$x], $b[$y]) && $a[$x] === $b[$y]) {
                $x++;
                $y++;
            }
            if ($x >= count($a) && $y >= count($b)) {
                return $fronts;
            }
            $front[] = $x;
        }
        $fronts[] = $front;
    }
}

/**
 * @param list<string> $a
 * @param list<string> $b
 * @return list<array{string, string}> pary: znak i treść wiersza
 */
function computeMyersDiff(array $a, array $b): array
{
    $fronts = findFronts($a, $b);
    $diff = [];
    $x = count($a);
    $y = count($b);
    for ($d = count($fronts); $d > 0; $d--) {
        $r = intdiv($x - $y + $d, 2);
        $entryX = getEntryX($fronts[$d - 1], $r);
        while ($x > $entryX) {
            $diff[] = ['=', $a[--$x]];
            $y--;
        }
        if (isInsertion($fronts[$d - 1], $r)) {
            $diff[] = ['+', $b[--$y]];
        } else {
            $diff[] = ['-', $a[--$x]];
        }
    }
    // Został wspólny początek plików, pokonany w rundzie zerowej.
    while ($x > 0) {
        $diff[] = ['=', $a[--$x]];
    }
    return array_reverse($diff);
}

function main(): void
{
    [$n, $m] = fscanf(STDIN, '%d %d');
    $lines = preg_split('/\r?\n/', stream_get_contents(STDIN));
    $a = array_slice($lines, 0, $n);
    $b = array_slice($lines, $n, $m);

    $diff = computeMyersDiff($a, $b);

    $edits = array_filter($diff, fn(array $line): bool => $line[0] !== '=');
    echo count($edits), PHP_EOL;
    foreach ($diff as [$sign, $text]) {
        echo "$sign $text" . PHP_EOL;
    }
}

main();
