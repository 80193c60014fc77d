<?php
// Przechodzenie drzewa binarnego w głąb i poziomami.
// Wejście: n, a potem n węzłów: etykieta i numery dzieci (-1 to brak).
// Wyjście: preorder, inorder, postorder, kolejność poziomami i wysokość.
declare(strict_types=1);

final class Node
{
    public ?Node $left = null;
    public ?Node $right = null;

    public function __construct(public string $label) {}
}

function traversePreorder(?Node $node): Generator
{
    if ($node !== null) {
        yield $node->label;
        yield from traversePreorder($node->left);
        yield from traversePreorder($node->right);
    }
}

function traverseInorder(?Node $node): Generator
{
    if ($node !== null) {
        yield from traverseInorder($node->left);
        yield $node->label;
        yield from traverseInorder($node->right);
    }
}

function traversePostorder(?Node $node): Generator
{
    if ($node !== null) {
        yield from traversePostorder($node->left);
        yield from traversePostorder($node->right);
        yield $node->label;
    }
}

function traverseLevelOrder(?Node $root): Generator
{
    $queue = new SplQueue();
    if ($root !== null) {
        $queue->enqueue($root);
    }
    while (!$queue->isEmpty()) {
        $node = $queue->dequeue();
        yield $node->label;
        if ($node->left !== null) {
            $queue->enqueue($node->left);
        }
        if ($node->right !== null) {
            $queue->enqueue($node->right);
        }
    }
}

// Liczymy krawędzie: liść ma wysokość 0, a puste drzewo -1.
function getHeight(?Node $node): int
{
    if ($node === null) {
        return -1;
    }
    return 1 + max(getHeight($node->left), getHeight($node->right));
}

function readTree(): ?Node
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $n = (int) $tokens[0];
    $nodes = [];
    for ($i = 0; $i < $n; $i++) {
        $nodes[] = new Node($tokens[3 * $i + 1]);
    }
    foreach ($nodes as $i => $node) {
        $node->left = $nodes[(int) $tokens[3 * $i + 2]] ?? null;
        $node->right = $nodes[(int) $tokens[3 * $i + 3]] ?? null;
    }
    return $nodes[0] ?? null;
}

function printTraversal(Generator $labels): void
{
    echo implode(' ', [...$labels]), PHP_EOL;
}

function main(): void
{
    $root = readTree();
    printTraversal(traversePreorder($root));
    printTraversal(traverseInorder($root));
    printTraversal(traversePostorder($root));
    printTraversal(traverseLevelOrder($root));
    echo getHeight($root), PHP_EOL;
}

main();
