<?php
// Nim i liczby Grundy'ego: znajduje wygrywający ruch w grze w zapałki.
// Wejście: k i k dozwolonych ruchów (k = 0 to Nim), q, q razy n i n stosów.
// Wyjście: dla każdej pozycji numer stosu i liczba zapałek albo BRAK.
declare(strict_types=1);

/** @return array{int, int}|null numer stosu i liczba zapałek */
function findNimMove(array $piles): ?array
{
    $nimSum = 0;
    foreach ($piles as $size) {
        $nimSum ^= $size;
    }
    foreach ($piles as $pileIndex => $size) {
        $target = $size ^ $nimSum;
        if ($target < $size) {
            return [$pileIndex, $size - $target];
        }
    }
    return null;
}

function computeGrundyNumbers(array $allowedCounts, int $maxSize): array
{
    $grundy = [];
    for ($size = 0; $size <= $maxSize; $size++) {
        $reachable = [];
        foreach ($allowedCounts as $count) {
            if ($count <= $size) {
                $reachable[$grundy[$size - $count]] = true;
            }
        }
        $mex = 0;
        while (isset($reachable[$mex])) {
            $mex++;
        }
        $grundy[] = $mex;
    }
    return $grundy;
}

function findGrundyMove(
    array $piles,
    array $allowedCounts,
    array $grundy,
): ?array {
    // Gramy w Nim na liczbach Grundy'ego, a potem szukamy prawdziwego ruchu.
    $values = array_map(fn(int $size): int => $grundy[$size], $piles);
    $nimMove = findNimMove($values);
    if ($nimMove === null) {
        return null;
    }
    [$pileIndex, $decrease] = $nimMove;
    $size = $piles[$pileIndex];
    $target = $grundy[$size] - $decrease;
    // Z definicji mex każda mniejsza wartość jest osiągalna.
    $winningCounts = array_filter(
        $allowedCounts,
        fn(int $count): bool => $count <= $size &&
            $grundy[$size - $count] === $target,
    );
    return [$pileIndex, reset($winningCounts)];
}

function readList(): array
{
    $tokens = preg_split('/\s+/', trim(fgets(STDIN)));
    return array_map('intval', array_slice($tokens, 1));
}

function main(): void
{
    $allowedCounts = readList();
    $isNim = $allowedCounts === [];
    $q = (int) fgets(STDIN);
    $positions = [];
    for ($i = 0; $i < $q; $i++) {
        $positions[] = readList();
    }
    // Jedna tablica służy wszystkim pozycjom. Nim jej nie potrzebuje.
    $maxSize = $isNim ? 0 : max(array_merge([0], ...$positions));
    $grundy = computeGrundyNumbers($allowedCounts, $maxSize);
    foreach ($positions as $piles) {
        $move = $isNim
            ? findNimMove($piles)
            : findGrundyMove($piles, $allowedCounts, $grundy);
        echo $move === null ? 'BRAK' : implode(' ', $move), PHP_EOL;
    }
}

main();
