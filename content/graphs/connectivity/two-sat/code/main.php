<?php
// Problem 2-SAT: wartości zmiennych z silnie spójnych składowych grafu.
// Wejście: n i m, a potem m klauzul a b (liczba ujemna oznacza negację).
// Wyjście: NIE albo TAK, a pod nim wartości zmiennych (0 lub 1).
declare(strict_types=1);

/**
 * @param list<array{int, int}> $clauses
 * @return ?list<bool> null, gdy formuła jest niespełnialna
 */
function solveTwoSat(int $n, array $clauses): ?array
{
    // Kluczami są same literały, więc negacją wierzchołka $v jest -$v.
    $graph = [];
    for ($x = 1; $x <= $n; $x++) {
        $graph[$x] = [];
        $graph[-$x] = [];
    }
    foreach ($clauses as [$a, $b]) {
        $graph[-$a][] = $b;
        $graph[-$b][] = $a;
    }
    $components = findComponents($graph);
    $values = [];
    for ($x = 1; $x <= $n; $x++) {
        if ($components[$x] === $components[-$x]) {
            return null;
        }
        $values[] = $components[$x] > $components[-$x];
    }
    return $values;
}

/**
 * Algorytm Kosaraju: numeruje składowe w porządku topologicznym.
 *
 * @param array<int, list<int>> $graph
 * @return array<int, int>
 */
function findComponents(array $graph): array
{
    $visited = [];
    $order = [];
    foreach (array_keys($graph) as $u) {
        if (!isset($visited[$u])) {
            visitVertex($graph, $u, $visited, $order);
        }
    }
    $components = [];
    $componentCount = 0;
    foreach (array_reverse($order) as $u) {
        if (!isset($components[$u])) {
            assignComponent($graph, $u, $componentCount++, $components);
        }
    }
    return $components;
}

function visitVertex(array $graph, int $u, array &$visited, array &$order): void
{
    $visited[$u] = true;
    foreach ($graph[$u] as $v) {
        if (!isset($visited[$v])) {
            visitVertex($graph, $v, $visited, $order);
        }
    }
    $order[] = $u;
}

function assignComponent(
    array $graph,
    int $u,
    int $component,
    array &$components,
): void {
    $components[$u] = $component;
    // Graf odwrócony: poprzedniki $u to negacje sąsiadów negacji $u.
    foreach ($graph[-$u] as $v) {
        if (!isset($components[-$v])) {
            assignComponent($graph, -$v, $component, $components);
        }
    }
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $numbers = array_map('intval', $tokens);
    [$n, $m] = $numbers;
    $clauses = array_chunk(array_slice($numbers, 2, 2 * $m), 2);

    $values = solveTwoSat($n, $clauses);

    if ($values === null) {
        echo 'NIE', PHP_EOL;
    } else {
        echo 'TAK', PHP_EOL;
        echo implode(' ', array_map('intval', $values)), PHP_EOL;
    }
}

main();
