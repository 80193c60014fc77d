<?php
// Drzewiec: drzewo poszukiwań, które jest kopcem losowych priorytetów.
// Wejście: q, a potem q poleceń + x, - x albo ? x.
// Wyjście: TAK lub NIE dla każdego pytania, na końcu klucze w preorder.
declare(strict_types=1);

final class Node
{
    public ?Node $left = null;
    public ?Node $right = null;

    public function __construct(
        public readonly int $key,
        public readonly int $priority,
    ) {}
}

final class Treap
{
    private const MULTIPLIER = 48271;
    private const MODULUS = 2 ** 31 - 1;

    private ?Node $root = null;
    private int $randomState;

    // Ziarno musi być liczbą od 1 do MODULUS - 1.
    public function __construct(int $seed)
    {
        $this->randomState = $seed;
    }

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
        if ($this->contains($key)) {
            return;
        }
        [$left, $right] = self::splitTree($this->root, $key);
        $node = new Node($key, $this->generatePriority());
        $this->root = self::mergeTrees(self::mergeTrees($left, $node), $right);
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

    private function generatePriority(): int
    {
        $this->randomState *= self::MULTIPLIER;
        $this->randomState %= self::MODULUS;
        return $this->randomState;
    }

    /** @return array{?Node, ?Node} klucze mniejsze od $key i pozostałe */
    private static function splitTree(?Node $node, int $key): array
    {
        if ($node === null) {
            return [null, null];
        }
        if ($node->key < $key) {
            [$node->right, $right] = self::splitTree($node->right, $key);
            return [$node, $right];
        }
        [$left, $node->left] = self::splitTree($node->left, $key);
        return [$left, $node];
    }

    // Każdy klucz z $left musi być mniejszy od każdego klucza z $right.
    private static function mergeTrees(?Node $left, ?Node $right): ?Node
    {
        if ($left === null || $right === null) {
            return $left ?? $right;
        }
        if ($left->priority > $right->priority) {
            $left->right = self::mergeTrees($left->right, $right);
            return $left;
        }
        $right->left = self::mergeTrees($left, $right->left);
        return $right;
    }

    private static function removeKey(?Node $node, int $key): ?Node
    {
        if ($node === null) {
            return null;
        }
        if ($key === $node->key) {
            return self::mergeTrees($node->left, $node->right);
        }
        if ($key < $node->key) {
            $node->left = self::removeKey($node->left, $key);
        } else {
            $node->right = self::removeKey($node->right, $key);
        }
        return $node;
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
    $treap = new Treap(seed: 123456789);
    for ($i = 0; $i < $q; $i++) {
        $command = $tokens[2 * $i + 1];
        $key = (int) $tokens[2 * $i + 2];
        if ($command === '+') {
            $treap->insert($key);
        } elseif ($command === '-') {
            $treap->remove($key);
        } else {
            echo $treap->contains($key) ? 'TAK' : 'NIE', PHP_EOL;
        }
    }
    echo implode(' ', $treap->listPreorder()), PHP_EOL;
}

main();
