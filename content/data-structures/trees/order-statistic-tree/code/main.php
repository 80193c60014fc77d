<?php
// Drzewo statystyk pozycyjnych, równoważone według rozmiarów poddrzew.
// Wejście: q, a potem q poleceń: insert x, remove x, select k lub rank x.
// Wyjście: klucz o indeksie k (lub BRAK); liczba kluczy mniejszych od x.
declare(strict_types=1);

// Dla tych stałych jedna rotacja, zwykła lub podwójna, naprawia węzeł.
const MAX_WEIGHT_RATIO = 3;
const DOUBLE_ROTATION_RATIO = 2;

final class Node
{
    public int $size = 1;
    public ?Node $left = null;
    public ?Node $right = null;

    public function __construct(public int $key) {}
}

final class OrderStatisticTree
{
    private ?Node $root = null;

    public function insert(int $key): void
    {
        $this->root = insertKey($this->root, $key);
    }

    /** Usuwa jedno wystąpienie klucza, jeśli istnieje. */
    public function remove(int $key): void
    {
        $this->root = removeKey($this->root, $key);
    }

    /** Najmniejszy klucz ma indeks 0. */
    public function selectKey(int $index): ?int
    {
        $node = $this->root;
        while ($node !== null) {
            $leftSize = getSize($node->left);
            if ($index === $leftSize) {
                return $node->key;
            }
            if ($index < $leftSize) {
                $node = $node->left;
            } else {
                $index -= $leftSize + 1;
                $node = $node->right;
            }
        }
        return null;
    }

    /** Zwraca liczbę kluczy mniejszych od $key. */
    public function getRank(int $key): int
    {
        $rank = 0;
        $node = $this->root;
        while ($node !== null) {
            if ($key <= $node->key) {
                $node = $node->left;
            } else {
                $rank += getSize($node->left) + 1;
                $node = $node->right;
            }
        }
        return $rank;
    }
}

function getSize(?Node $node): int
{
    return $node?->size ?? 0;
}

function getWeight(?Node $node): int
{
    return getSize($node) + 1;
}

function updateSize(Node $node): void
{
    $node->size = getSize($node->left) + 1 + getSize($node->right);
}

function rotateLeft(Node $node): Node
{
    $child = $node->right;
    $node->right = $child->left;
    $child->left = $node;
    // Rozmiar $child zależy od rozmiaru $node, stąd ta kolejność.
    updateSize($node);
    updateSize($child);
    return $child;
}

function rotateRight(Node $node): Node
{
    $child = $node->left;
    $node->left = $child->right;
    $child->right = $node;
    updateSize($node);
    updateSize($child);
    return $child;
}

function needsDoubleRotation(?Node $inner, ?Node $outer): bool
{
    return getWeight($inner) >= DOUBLE_ROTATION_RATIO * getWeight($outer);
}

/** Przelicza rozmiar i zwraca nowy korzeń poddrzewa. */
function rebalanceNode(Node $node): Node
{
    if (getWeight($node->left) > MAX_WEIGHT_RATIO * getWeight($node->right)) {
        if (needsDoubleRotation($node->left->right, $node->left->left)) {
            $node->left = rotateLeft($node->left);
        }
        return rotateRight($node);
    }
    if (getWeight($node->right) > MAX_WEIGHT_RATIO * getWeight($node->left)) {
        if (needsDoubleRotation($node->right->left, $node->right->right)) {
            $node->right = rotateRight($node->right);
        }
        return rotateLeft($node);
    }
    updateSize($node);
    return $node;
}

function insertKey(?Node $node, int $key): Node
{
    if ($node === null) {
        return new Node($key);
    }
    if ($key < $node->key) {
        $node->left = insertKey($node->left, $key);
    } else {
        $node->right = insertKey($node->right, $key);
    }
    return rebalanceNode($node);
}

function findMinimum(Node $node): int
{
    return $node->left === null ? $node->key : findMinimum($node->left);
}

function removeMinimum(Node $node): ?Node
{
    if ($node->left === null) {
        return $node->right;
    }
    $node->left = removeMinimum($node->left);
    return rebalanceNode($node);
}

function removeKey(?Node $node, int $key): ?Node
{
    if ($node === null) {
        return null;
    }
    if ($key < $node->key) {
        $node->left = removeKey($node->left, $key);
    } elseif ($key > $node->key) {
        $node->right = removeKey($node->right, $key);
    } elseif ($node->right === null) {
        return $node->left;
    } else {
        // Miejsce usuwanego klucza zajmuje jego następnik.
        $node->key = findMinimum($node->right);
        $node->right = removeMinimum($node->right);
    }
    return rebalanceNode($node);
}

function main(): void
{
    [$q] = fscanf(STDIN, '%d');
    $tree = new OrderStatisticTree();
    for ($i = 0; $i < $q; $i++) {
        [$command, $value] = fscanf(STDIN, '%s %d');
        if ($command === 'insert') {
            $tree->insert($value);
        } elseif ($command === 'remove') {
            $tree->remove($value);
        } elseif ($command === 'rank') {
            echo $tree->getRank($value), PHP_EOL;
        } else {
            echo $tree->selectKey($value) ?? 'BRAK', PHP_EOL;
        }
    }
}

main();
