<?php
// Programowanie dynamiczne na drzewie: zbiór niezależny o największej wadze.
// Wejście: n (co najmniej 1), wagi n wierzchołków i n - 1 krawędzi u v.
// Wyjście: największa suma wag, a pod nią wybrane wierzchołki, rosnąco.
declare(strict_types=1);

const ROOT = 0;
const NO_PARENT = -1;

/**
 * @param list<list<int>> $neighbors
 * @param list<int> $weights
 * @return array{int, list<int>} waga najcięższego zbioru i jego wierzchołki
 */
function findIndependentSet(array $neighbors, array $weights): array
{
    $n = count($weights);
    [$order, $parents] = rootTree($neighbors);
    $withVertex = $weights;
    $withoutVertex = array_fill(0, $n, 0);
    // Od liści: gdy $u dolicza się do rodzica, ma już sumy swoich dzieci.
    for ($i = $n - 1; $i > 0; $i--) {
        $u = $order[$i];
        $v = $parents[$u];
        $withVertex[$v] += $withoutVertex[$u];
        $withoutVertex[$v] += max($withVertex[$u], $withoutVertex[$u]);
    }

    // Od korzenia: wybór ma tylko dziecko pominiętego rodzica.
    $selected = array_fill(0, $n, false);
    foreach ($order as $u) {
        if ($u === ROOT || !$selected[$parents[$u]]) {
            $selected[$u] = $withVertex[$u] > $withoutVertex[$u];
        }
    }
    $weight = max($withVertex[ROOT], $withoutVertex[ROOT]);
    return [$weight, array_keys(array_filter($selected))];
}

/**
 * Zwraca kolejność przeszukiwania wszerz i rodziców wierzchołków.
 *
 * @param list<list<int>> $neighbors
 * @return array{list<int>, list<int>}
 */
function rootTree(array $neighbors): array
{
    $order = [ROOT];
    $parents = array_fill(0, count($neighbors), NO_PARENT);
    for ($i = 0; $i < count($order); $i++) {
        $v = $order[$i];
        foreach ($neighbors[$v] as $u) {
            if ($u !== $parents[$v]) {
                $parents[$u] = $v;
                $order[] = $u;
            }
        }
    }
    return [$order, $parents];
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $n = (int) $tokens[0];
    $weights = array_map('intval', array_slice($tokens, 1, $n));
    $neighbors = array_fill(0, $n, []);
    $position = $n + 1;
    for ($i = 1; $i < $n; $i++) {
        $u = (int) $tokens[$position++];
        $v = (int) $tokens[$position++];
        $neighbors[$u][] = $v;
        $neighbors[$v][] = $u;
    }

    [$weight, $vertices] = findIndependentSet($neighbors, $weights);

    echo $weight, PHP_EOL;
    echo implode(' ', $vertices), PHP_EOL;
}

main();
