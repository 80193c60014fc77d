<?php
// Drzewo splay: zbiór, który każdy użyty klucz wynosi do korzenia.
// Wejście: q, a potem q poleceń + x, - x albo ? x.
// Wyjście: TAK lub NIE dla każdego pytania, na końcu klucze w preorder.
declare(strict_types=1);

final class Node
{
    public ?Node $left = null;
    public ?Node $right = null;

    public function __construct(public int $key, public ?Node $parent) {}

    public function isLeftChild(): bool
    {
        return $this === $this->parent->left;
    }
}

final class SplayTree
{
    private ?Node $root = null;

    // Przebudowuje drzewo także wtedy, gdy klucza nie ma.
    public function contains(int $key): bool
    {
        if ($this->root === null) {
            return false;
        }
        $this->splayNode($this->findLastVisited($key));
        return $this->root->key === $key;
    }

    public function insert(int $key): void
    {
        if ($this->root === null) {
            $this->root = new Node($key, null);
            return;
        }
        $node = $this->findLastVisited($key);
        if ($key < $node->key) {
            $node->left = new Node($key, $node);
            $node = $node->left;
        } elseif ($key > $node->key) {
            $node->right = new Node($key, $node);
            $node = $node->right;
        }
        $this->splayNode($node);
    }

    public function remove(int $key): void
    {
        if (!$this->contains($key)) {
            return;
        }
        // Wyszukiwanie wyniosło usuwany klucz do korzenia.
        $node = $this->root;
        $this->replaceNode($node, $node->left ?? $node->right);
        if ($node->left !== null) {
            // Szukanie usuniętego klucza kończy się w maksimum lewego drzewa.
            $this->splayNode($this->findLastVisited($key));
            $this->root->right = $node->right;
            if ($node->right !== null) {
                $node->right->parent = $this->root;
            }
        }
    }

    /**
     * Używa stosu, bo drzewo może być za wysokie na rekurencję.
     *
     * @return list<int>
     */
    public function listPreorder(): array
    {
        $keys = [];
        $stack = [$this->root];
        while ($stack !== []) {
            $node = array_pop($stack);
            if ($node !== null) {
                $keys[] = $node->key;
                array_push($stack, $node->right, $node->left);
            }
        }
        return $keys;
    }

    // Drzewo nie może być puste.
    private function findLastVisited(int $key): Node
    {
        $node = $this->root;
        while ($key !== $node->key) {
            $child = $key < $node->key ? $node->left : $node->right;
            if ($child === null) {
                break;
            }
            $node = $child;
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

    private function splayNode(Node $node): void
    {
        while ($node->parent !== null) {
            $parent = $node->parent;
            if ($parent->parent !== null) {
                // Zig-zig zaczyna od rodzica: to skraca ścieżkę o połowę.
                $isZigZig = $node->isLeftChild() === $parent->isLeftChild();
                $this->rotateUp($isZigZig ? $parent : $node);
            }
            $this->rotateUp($node);
        }
    }
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $q = (int) $tokens[0];
    $tree = new SplayTree();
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
    echo implode(' ', $tree->listPreorder()), PHP_EOL;
}

main();
