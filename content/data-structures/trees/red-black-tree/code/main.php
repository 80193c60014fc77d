<?php
// Drzewo czerwono-czarne: uporządkowany zbiór liczb całkowitych.
// Wejście: q, a potem q poleceń + x, - x albo ? x.
// Wyjście: TAK lub NIE dla pytań, potem klucze w preorder (czerwone z *).
declare(strict_types=1);

final class Node
{
    public bool $red = true;
    public ?Node $left = null;
    public ?Node $right = null;

    public function __construct(public int $key, public ?Node $parent) {}

    public function isLeftChild(): bool
    {
        return $this === $this->parent->left;
    }

    public function getSibling(): ?Node
    {
        $parent = $this->parent;
        return $this->isLeftChild() ? $parent->right : $parent->left;
    }
}

final class RedBlackTree
{
    private ?Node $root = null;

    public function contains(int $key): bool
    {
        return $this->findNode($key) !== null;
    }

    public function insert(int $key): void
    {
        $parent = null;
        $node = $this->root;
        while ($node !== null) {
            if ($key === $node->key) {
                return;
            }
            $parent = $node;
            $node = $key < $node->key ? $node->left : $node->right;
        }
        $leaf = new Node($key, $parent);
        if ($parent === null) {
            $this->root = $leaf;
        } elseif ($key < $parent->key) {
            $parent->left = $leaf;
        } else {
            $parent->right = $leaf;
        }
        $this->fixInsertion($leaf);
    }

    public function remove(int $key): void
    {
        $node = $this->findNode($key);
        if ($node === null) {
            return;
        }
        if ($node->left !== null && $node->right !== null) {
            $successor = $node->right;
            while ($successor->left !== null) {
                $successor = $successor->left;
            }
            $node->key = $successor->key;
            $node = $successor;
        }
        $child = $node->left ?? $node->right;
        if ($child !== null) {
            $child->red = false;
        } else {
            // Liść odcinamy po naprawie, aby mogła znaleźć jego brata.
            $this->fixRemoval($node);
        }
        $this->replaceNode($node, $child);
    }

    /** @return array<int, bool> klucz => czy czerwony */
    public function listPreorder(): array
    {
        return iterator_to_array(self::traversePreorder($this->root));
    }

    private function findNode(int $key): ?Node
    {
        $node = $this->root;
        while ($node !== null && $node->key !== $key) {
            $node = $key < $node->key ? $node->left : $node->right;
        }
        return $node;
    }

    private function replaceNode(Node $node, ?Node $replacement): void
    {
        if ($node->parent === null) {
            $this->root = $replacement;
        } elseif ($node->isLeftChild()) {
            $node->parent->left = $replacement;
        } else {
            $node->parent->right = $replacement;
        }
        if ($replacement !== null) {
            $replacement->parent = $node->parent;
        }
    }

    // Rotacja, po której węzeł zajmuje miejsce rodzica.
    private function rotateUp(Node $node): void
    {
        $parent = $node->parent;
        if ($node->isLeftChild()) {
            $this->replaceNode($node, $node->right);
            $node->right = $parent;
        } else {
            $this->replaceNode($node, $node->left);
            $node->left = $parent;
        }
        $this->replaceNode($parent, $node);
        $parent->parent = $node;
    }

    private function fixInsertion(Node $node): void
    {
        while ($node->parent?->red) {
            $parent = $node->parent;
            $grandparent = $parent->parent;
            $uncle = $parent->getSibling();
            if ($uncle?->red) {
                // W1: konflikt może się powtórzyć dwa poziomy wyżej.
                $parent->red = false;
                $uncle->red = false;
                $grandparent->red = true;
                $node = $grandparent;
            } elseif ($node->isLeftChild() !== $parent->isLeftChild()) {
                // W2: prostujemy zygzak.
                $this->rotateUp($node);
                $node = $parent;
            } else {
                // W3: czarny rodzic zajmuje miejsce dziadka.
                $parent->red = false;
                $grandparent->red = true;
                $this->rotateUp($parent);
            }
        }
        $this->root->red = false;
    }

    // Uzupełnia niedobór czerni na ścieżkach przez $node.
    private function fixRemoval(Node $node): void
    {
        while ($node->parent !== null && !$node->red) {
            $parent = $node->parent;
            $sibling = $node->getSibling();
            $near = $node->isLeftChild() ? $sibling->left : $sibling->right;
            $far = $node->isLeftChild() ? $sibling->right : $sibling->left;
            if ($sibling->red) {
                // U1: nowy brat będzie czarny.
                $sibling->red = false;
                $parent->red = true;
                $this->rotateUp($sibling);
            } elseif (!$near?->red && !$far?->red) {
                // U2: niedobór przechodzi na rodzica.
                $sibling->red = true;
                $node = $parent;
            } elseif (!$far?->red) {
                // U3: sprowadzamy układ do U4.
                $near->red = false;
                $sibling->red = true;
                $this->rotateUp($near);
            } else {
                // U4: nad $node przybywa czarny węzeł.
                $sibling->red = $parent->red;
                $parent->red = false;
                $far->red = false;
                $this->rotateUp($sibling);
                return;
            }
        }
        $node->red = false;
    }

    private static function traversePreorder(?Node $node): Generator
    {
        if ($node !== null) {
            yield $node->key => $node->red;
            yield from self::traversePreorder($node->left);
            yield from self::traversePreorder($node->right);
        }
    }
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $q = (int) $tokens[0];
    $tree = new RedBlackTree();
    for ($i = 0; $i < $q; $i++) {
        $command = $tokens[2 * $i + 1];
        $key = (int) $tokens[2 * $i + 2];
        if ($command === '+') {
            $tree->insert($key);
        } elseif ($command === '-') {
            $tree->remove($key);
        } else {
            echo $tree->contains($key) ? 'TAK' : 'NIE', PHP_EOL;
        }
    }
    $labels = [];
    foreach ($tree->listPreorder() as $key => $red) {
        $labels[] = $red ? "$key*" : $key;
    }
    echo implode(' ', $labels), PHP_EOL;
}

main();
