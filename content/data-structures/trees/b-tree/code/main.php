<?php
// B-drzewo: zbiór liczb całkowitych z wieloma kluczami w węźle.
// Wejście: q, a potem q poleceń + x, - x albo ? x.
// Wyjście: TAK lub NIE dla każdego pytania, na końcu poziomy drzewa.
declare(strict_types=1);

final class Node
{
    /**
     * @param list<int> $keys
     * @param list<Node> $children
     */
    public function __construct(public array $keys, public array $children) {}

    public function isLeaf(): bool
    {
        return $this->children === [];
    }

    public function hasKeyAt(int $index, int $key): bool
    {
        return ($this->keys[$index] ?? null) === $key;
    }

    // Zwraca liczbę kluczy węzła mniejszych od $key.
    public function findIndex(int $key): int
    {
        $low = 0;
        $high = count($this->keys);
        while ($low < $high) {
            $middle = intdiv($low + $high, 2);
            if ($this->keys[$middle] < $key) {
                $low = $middle + 1;
            } else {
                $high = $middle;
            }
        }
        return $low;
    }

    public function findMinimum(): int
    {
        return $this->isLeaf()
            ? $this->keys[0]
            : $this->children[0]->findMinimum();
    }

    public function findMaximum(): int
    {
        return $this->isLeaf()
            ? end($this->keys)
            : end($this->children)->findMaximum();
    }

    public function splitChild(int $index): void
    {
        $child = $this->children[$index];
        $middle = intdiv(count($child->keys), 2);
        $right = new Node(
            array_slice($child->keys, $middle + 1),
            array_slice($child->children, $middle + 1),
        );
        array_splice($this->keys, $index, 0, [$child->keys[$middle]]);
        array_splice($this->children, $index + 1, 0, [$right]);
        $child->keys = array_slice($child->keys, 0, $middle);
        $child->children = array_slice($child->children, 0, $middle + 1);
    }

    // Scala dzieci $index i $index + 1 z rozdzielającym je kluczem.
    public function mergeChildren(int $index): void
    {
        $left = $this->children[$index];
        [$right] = array_splice($this->children, $index + 1, 1);
        [$separator] = array_splice($this->keys, $index, 1);
        $left->keys = [...$left->keys, $separator, ...$right->keys];
        $left->children = [...$left->children, ...$right->children];
    }

    public function borrowFromLeft(int $index): void
    {
        $child = $this->children[$index];
        $sibling = $this->children[$index - 1];
        array_unshift($child->keys, $this->keys[$index - 1]);
        $this->keys[$index - 1] = array_pop($sibling->keys);
        if (!$sibling->isLeaf()) {
            array_unshift($child->children, array_pop($sibling->children));
        }
    }

    public function borrowFromRight(int $index): void
    {
        $child = $this->children[$index];
        $sibling = $this->children[$index + 1];
        $child->keys[] = $this->keys[$index];
        $this->keys[$index] = array_shift($sibling->keys);
        if (!$sibling->isLeaf()) {
            $child->children[] = array_shift($sibling->children);
        }
    }
}

final class BTree
{
    private Node $root;

    // Stopień minimalny musi wynosić co najmniej 2.
    public function __construct(private readonly int $minDegree)
    {
        $this->root = new Node([], []);
    }

    public function contains(int $key): bool
    {
        $node = $this->root;
        while ($node !== null) {
            $index = $node->findIndex($key);
            if ($node->hasKeyAt($index, $key)) {
                return true;
            }
            $node = $node->children[$index] ?? null;
        }
        return false;
    }

    public function insert(int $key): void
    {
        if ($this->contains($key)) {
            return;
        }
        if ($this->isFull($this->root)) {
            $this->root = new Node([], [$this->root]);
            $this->root->splitChild(0);
        }
        // Niezmiennik: $node nie jest pełny.
        $node = $this->root;
        while (!$node->isLeaf()) {
            $index = $node->findIndex($key);
            if ($this->isFull($node->children[$index])) {
                $node->splitChild($index);
                $index = $node->findIndex($key);
            }
            $node = $node->children[$index];
        }
        array_splice($node->keys, $node->findIndex($key), 0, [$key]);
    }

    public function remove(int $key): void
    {
        // Niezmiennik: $node jest korzeniem albo może stracić klucz.
        $node = $this->root;
        while (!$node->isLeaf()) {
            $index = $node->findIndex($key);
            if (!$node->hasKeyAt($index, $key)) {
                $index = $this->fillChild($node, $index);
            } elseif ($this->hasSpareKey($node->children[$index])) {
                // Dalej usuwamy już klucz, który zajął miejsce szukanego.
                $key = $node->children[$index]->findMaximum();
                $node->keys[$index] = $key;
            } elseif ($this->hasSpareKey($node->children[$index + 1])) {
                $key = $node->children[$index + 1]->findMinimum();
                $node->keys[$index] = $key;
                $index++;
            } else {
                $node->mergeChildren($index);
            }
            $node = $node->children[$index];
        }
        $index = $node->findIndex($key);
        if ($node->hasKeyAt($index, $key)) {
            array_splice($node->keys, $index, 1);
        }
        if (count($this->root->children) === 1) {
            $this->root = $this->root->children[0];
        }
    }

    /** @return list<list<list<int>>> */
    public function listLevels(): array
    {
        $levels = [];
        $nodes = [$this->root];
        while ($nodes !== []) {
            $levels[] = array_column($nodes, 'keys');
            $nodes = array_merge(...array_column($nodes, 'children'));
        }
        return $levels;
    }

    private function isFull(Node $node): bool
    {
        return count($node->keys) === 2 * $this->minDegree - 1;
    }

    private function hasSpareKey(Node $node): bool
    {
        return count($node->keys) >= $this->minDegree;
    }

    // Zapewnia dziecku zapasowy klucz i zwraca jego nowy indeks.
    private function fillChild(Node $parent, int $index): int
    {
        if ($this->hasSpareKey($parent->children[$index])) {
            return $index;
        }
        $left = $parent->children[$index - 1] ?? null;
        $right = $parent->children[$index + 1] ?? null;
        if ($left !== null && $this->hasSpareKey($left)) {
            $parent->borrowFromLeft($index);
        } elseif ($right !== null && $this->hasSpareKey($right)) {
            $parent->borrowFromRight($index);
        } else {
            $index = $right !== null ? $index : $index - 1;
            $parent->mergeChildren($index);
        }
        return $index;
    }
}

/** @param list<int> $keys */
function formatKeys(array $keys): string
{
    return '[' . implode(' ', $keys) . ']';
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $q = (int) $tokens[0];
    $tree = new BTree(minDegree: 2);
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
    foreach ($tree->listLevels() as $level) {
        echo implode(' ', array_map(formatKeys(...), $level)), PHP_EOL;
    }
}

main();
