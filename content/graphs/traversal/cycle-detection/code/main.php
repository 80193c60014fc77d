<?php
// Wykrywanie cyklu: znajduje jeden cykl za pomocą przeszukiwania w głąb.
// Wejście: n, m, rodzaj (0: nieskierowany, 1: skierowany) i m krawędzi u v.
// Wyjście: NIE albo TAK i w drugim wierszu kolejne wierzchołki cyklu.
declare(strict_types=1);

enum State
{
    case Unvisited;
    case Active;
    case Finished;
}

/**
 * Oba wpisy krawędzi nieskierowanej muszą mieć ten sam numer.
 *
 * @param list<array<int, int>> $graph tablice numer krawędzi => sąsiad
 * @return ?list<int>
 */
function findCycle(array $graph): ?array
{
    $states = array_fill(0, count($graph), State::Unvisited);
    $path = [];
    foreach (array_keys($graph) as $u) {
        if (
            $states[$u] === State::Unvisited &&
            visitVertex($graph, $u, null, $states, $path)
        ) {
            return $path;
        }
    }
    return null;
}

/**
 * Po znalezieniu cyklu zwraca true i zostawia w $path tylko ten cykl.
 *
 * @param list<array<int, int>> $graph
 * @param list<State> $states
 * @param list<int> $path
 */
function visitVertex(
    array $graph,
    int $u,
    ?int $entryEdgeId,
    array &$states,
    array &$path,
): bool {
    $states[$u] = State::Active;
    $path[] = $u;
    foreach ($graph[$u] as $id => $v) {
        // Powrót tą samą krawędzią nie jest cyklem.
        if ($id === $entryEdgeId || $states[$v] === State::Finished) {
            continue;
        }
        if ($states[$v] === State::Active) {
            $path = array_slice($path, array_search($v, $path, true));
            return true;
        }
        if (visitVertex($graph, $v, $id, $states, $path)) {
            return true;
        }
    }
    array_pop($path);
    $states[$u] = State::Finished;
    return false;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $numbers = array_map('intval', $tokens);
    [$n, $m, $directedFlag] = $numbers;
    $graph = array_fill(0, $n, []);
    for ($id = 0; $id < $m; $id++) {
        $u = $numbers[3 + 2 * $id];
        $v = $numbers[4 + 2 * $id];
        $graph[$u][$id] = $v;
        if ($directedFlag === 0) {
            $graph[$v][$id] = $u;
        }
    }

    $cycle = findCycle($graph);

    if ($cycle === null) {
        echo 'NIE', PHP_EOL;
    } else {
        echo 'TAK', PHP_EOL, implode(' ', $cycle), PHP_EOL;
    }
}

main();
