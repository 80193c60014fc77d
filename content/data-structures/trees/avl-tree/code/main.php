<?php
// Drzewo AVL: zbiór liczb całkowitych równoważony rotacjami.
// Wejście: q, a potem q poleceń + x, - x albo ? x.
// Wyjście: TAK lub NIE dla każdego pytania, na końcu klucze w preorder.
declare(strict_types=1);

final class Node
{
    public int $height = 0;
    public ?Node $left = null;
    public ?Node $right = null;

    public function __construct(public int $key) {}

    public function getBalance(): int
    {
        return self::getHeight($this->left) - self::getHeight($this->right);
    }

    public function updateHeight(): void
    {
        $leftHeight = self::getHeight($this->left);
        $rightHeight = self::getHeight($this->right);
        $this->height = 1 + max($leftHeight, $rightHeight);
    }

    private static function getHeight(?Node $node): int
    {
        return $node === null ? -1 : $node->height;
    }
}

final class AvlTree
{
    private ?Node $root = null;

    public function contains(int $key): bool
    {
        $node = $this->root;
        while ($node !== null && $node->key !== $key) {
            $node = $key < $node->key ? $node->left : $node->right;
        }
        return $node !== null;
    }

    public function insert(int $key): void
    {
        $this->root = self::insertKey($this->root, $key);
    }

    public function remove(int $key): void
    {
        $this->root = self::removeKey($this->root, $key);
    }

    /** @return list<int> */
    public function listPreorder(): array
    {
        return [...self::traversePreorder($this->root)];
    }

    private static function rotateLeft(Node $node): Node
    {
        $child = $node->right;
        $node->right = $child->left;
        $child->left = $node;
        $node->updateHeight();
        $child->updateHeight();
        return $child;
    }

    private static function rotateRight(Node $node): Node
    {
        $child = $node->left;
        $node->left = $child->right;
        $child->right = $node;
        $node->updateHeight();
        $child->updateHeight();
        return $child;
    }

    // Zwraca nowy korzeń poddrzewa.
    private static function rebalanceNode(Node $node): Node
    {
        $balance = $node->getBalance();
        if ($balance > 1) {
            // Nadmiar po wewnętrznej stronie wymaga rotacji podwójnej.
            if ($node->left->getBalance() < 0) {
                $node->left = self::rotateLeft($node->left);
            }
            return self::rotateRight($node);
        }
        if ($balance < -1) {
            if ($node->right->getBalance() > 0) {
                $node->right = self::rotateRight($node->right);
            }
            return self::rotateLeft($node);
        }
        $node->updateHeight();
        return $node;
    }

    private static function insertKey(?Node $node, int $key): Node
    {
        if ($node === null) {
            return new Node($key);
        }
        if ($key < $node->key) {
            $node->left = self::insertKey($node->left, $key);
        } elseif ($key > $node->key) {
            $node->right = self::insertKey($node->right, $key);
        }
        return self::rebalanceNode($node);
    }

    private static function removeKey(?Node $node, int $key): ?Node
    {
        if ($node === null) {
            return null;
        }
        if ($key < $node->key) {
            $node->left = self::removeKey($node->left, $key);
        } elseif ($key > $node->key) {
            $node->right = self::removeKey($node->right, $key);
        } elseif ($node->left !== null && $node->right !== null) {
            // Klucz zastępujemy następnikiem, który nie ma lewego dziecka.
            $successor = $node->right;
            while ($successor->left !== null) {
                $successor = $successor->left;
            }
            $node->key = $successor->key;
            $node->right = self::removeKey($node->right, $node->key);
        } else {
            return $node->left ?? $node->right;
        }
        return self::rebalanceNode($node);
    }

    private static function traversePreorder(?Node $node): Generator
    {
        if ($node !== null) {
            yield $node->key;
            yield from self::traversePreorder($node->left);
            yield from self::traversePreorder($node->right);
        }
    }
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $q = (int) $tokens[0];
    $tree = new AvlTree();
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
