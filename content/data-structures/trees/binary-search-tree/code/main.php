<?php
// Binarne drzewo poszukiwań: uporządkowany zbiór liczb całkowitych.
// Wejście: q, a potem q poleceń + x, - x, ? x, > x albo < x.
// Wyjście: odpowiedź na każde pytanie, na końcu klucze w preorder.
declare(strict_types=1);

final class Node
{
    public ?Node $left = null;
    public ?Node $right = null;

    public function __construct(public int $key) {}
}

final class BinarySearchTree
{
    private ?Node $root = null;

    public function contains(int $key): bool
    {
        [, $node] = $this->findPosition($key);
        return $node !== null;
    }

    public function insert(int $key): void
    {
        [$parent, $node] = $this->findPosition($key);
        if ($node === null) {
            $this->setLink($parent, $key, new Node($key));
        }
    }

    public function remove(int $key): void
    {
        [$parent, $node] = $this->findPosition($key);
        if ($node === null) {
            return;
        }
        if ($node->left === null || $node->right === null) {
            $this->setLink($parent, $key, $node->left ?? $node->right);
            return;
        }
        // Wytniemy węzeł następnika, bo ten nie ma lewego dziecka.
        $parent = $node;
        $successor = $node->right;
        while ($successor->left !== null) {
            $parent = $successor;
            $successor = $successor->left;
        }
        $this->setLink($parent, $successor->key, $successor->right);
        $node->key = $successor->key;
    }

    public function findSuccessor(int $key): ?int
    {
        $candidate = null;
        $node = $this->root;
        while ($node !== null) {
            if ($node->key > $key) {
                $candidate = $node->key;
                $node = $node->left;
            } else {
                $node = $node->right;
            }
        }
        return $candidate;
    }

    public function findPredecessor(int $key): ?int
    {
        $candidate = null;
        $node = $this->root;
        while ($node !== null) {
            if ($node->key < $key) {
                $candidate = $node->key;
                $node = $node->right;
            } else {
                $node = $node->left;
            }
        }
        return $candidate;
    }

    /** @return list<int> */
    public function listPreorder(): array
    {
        // Drzewo bywa ścieżką, więc zamiast rekurencji używamy stosu.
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

    /**
     * Zwraca rodzica i węzeł, na których kończy się szukanie klucza.
     *
     * @return array{?Node, ?Node}
     */
    private function findPosition(int $key): array
    {
        $parent = null;
        $node = $this->root;
        while ($node !== null && $node->key !== $key) {
            $parent = $node;
            $node = $key < $node->key ? $node->left : $node->right;
        }
        return [$parent, $node];
    }

    // Podpina dziecko po tej stronie rodzica, po której leży klucz.
    private function setLink(?Node $parent, int $key, ?Node $child): void
    {
        if ($parent === null) {
            $this->root = $child;
        } elseif ($key < $parent->key) {
            $parent->left = $child;
        } else {
            $parent->right = $child;
        }
    }
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $q = (int) $tokens[0];
    $tree = new BinarySearchTree();
    for ($i = 0; $i < $q; $i++) {
        $command = $tokens[2 * $i + 1];
        $key = (int) $tokens[2 * $i + 2];
        if ($command === '+') {
            $tree->insert($key);
        } elseif ($command === '-') {
            $tree->remove($key);
        } elseif ($command === '>') {
            echo $tree->findSuccessor($key) ?? 'BRAK', PHP_EOL;
        } elseif ($command === '<') {
            echo $tree->findPredecessor($key) ?? 'BRAK', PHP_EOL;
        } else {
            echo $tree->contains($key) ? 'TAK' : 'NIE', PHP_EOL;
        }
    }
    echo implode(' ', $tree->listPreorder()), PHP_EOL;
}

main();
