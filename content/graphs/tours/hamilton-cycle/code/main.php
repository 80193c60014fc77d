<?php
// Cykl Hamiltona: przeszukiwanie z nawrotami w grafie nieskierowanym.
// Wejście: n i m, a potem m krawędzi u v.
// Wyjście: n + 1 kolejnych wierzchołków cyklu albo BRAK.
declare(strict_types=1);

/**
 * @param list<list<bool>> $adjacent
 * @return list<int>|null
 */
function findHamiltonCycle(array $adjacent): ?array
{
    $path = [];
    // Przejście tam i z powrotem jedną krawędzią nie jest cyklem.
    if (count($adjacent) < 3 || !extendPath($adjacent, 0, $path)) {
        return null;
    }
    return [...array_keys($path), 0];
}

/**
 * @param list<list<bool>> $adjacent
 * @param array<int, true> $path kluczami są kolejne wierzchołki ścieżki
 */
function extendPath(array $adjacent, int $u, array &$path): bool
{
    $path[$u] = true;
    if (count($path) === count($adjacent) && $adjacent[$u][0]) {
        return true;
    }
    foreach ($adjacent[$u] as $v => $isNeighbor) {
        $isCandidate = $isNeighbor && !isset($path[$v]);
        if ($isCandidate && extendPath($adjacent, $v, $path)) {
            return true;
        }
    }
    // Nawrót: $u może się jeszcze przydać w innym miejscu ścieżki.
    unset($path[$u]);
    return false;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $numbers = array_map('intval', $tokens);
    [$n, $m] = $numbers;
    $adjacent = array_fill(0, $n, array_fill(0, $n, false));
    for ($i = 1; $i <= $m; $i++) {
        $u = $numbers[2 * $i];
        $v = $numbers[2 * $i + 1];
        $adjacent[$u][$v] = true;
        $adjacent[$v][$u] = true;
    }

    $cycle = findHamiltonCycle($adjacent);

    echo $cycle === null ? 'BRAK' : implode(' ', $cycle), PHP_EOL;
}

main();
