<?php
// Kopiec Fibonacciego: kolejka priorytetowa z tanim zmniejszaniem klucza.
// Wejście: k, q, a potem q poleceń: push, pop, top, merge, decrease, remove.
// Wyjście: klucz i numer węzła albo BRAK dla każdego pop i top.
declare(strict_types=1);

final class Node
{
    public int $degree = 0;
    public bool $isMarked = false;
    public ?Node $parent = null;
    public ?Node $child = null;
    // Sąsiedzi na cyklicznej liście korzeni albo rodzeństwa.
    private Node $previous;
    private Node $next;

    public function __construct(public int $key, public readonly int $id)
    {
        $this->previous = $this;
        $this->next = $this;
    }

    public static function joinLists(?Node $a, ?Node $b): ?Node
    {
        if ($a === null || $b === null) {
            return $a ?? $b;
        }
        [$a->previous, $b->previous] = [$b->previous, $a->previous];
        $a->previous->next = $a;
        $b->previous->next = $b;
        return $a;
    }

    // Wyjmuje węzeł z listy i zwraca jej resztę.
    public function unlink(): ?Node
    {
        $rest = $this->next !== $this ? $this->next : null;
        $this->previous->next = $this->next;
        $this->next->previous = $this->previous;
        $this->previous = $this;
        $this->next = $this;
        return $rest;
    }
}

final class FibonacciHeap
{
    private ?Node $minimum = null;

    public function isEmpty(): bool
    {
        return $this->minimum === null;
    }

    public function top(): Node
    {
        return $this->minimum ?? throw new UnderflowException('heap is empty');
    }

    public function push(int $key, int $id): Node
    {
        $node = new Node($key, $id);
        $this->addRoots($node);
        return $node;
    }

    public function pop(): Node
    {
        $node = $this->top();
        $this->remove($node);
        return $node;
    }

    // Przejmuje korzenie drugiego kopca i zostawia go pustym.
    public function merge(self $other): void
    {
        if ($other !== $this && !$other->isEmpty()) {
            $this->addRoots($other->minimum);
            $other->minimum = null;
        }
    }

    // Klucz większy od obecnego niczego nie zmienia.
    public function decreaseKey(Node $node, int $key): void
    {
        $node->key = min($node->key, $key);
        if ($node->parent !== null && $node->key < $node->parent->key) {
            $this->cutNode($node);
        }
        if ($node->key < $this->minimum->key) {
            $this->minimum = $node;
        }
    }

    public function remove(Node $node): void
    {
        $this->cutNode($node);
        $this->consolidateRoots(Node::joinLists($node->unlink(), $node->child));
    }

    private static function linkTrees(Node $a, Node $b): Node
    {
        if ($b->key < $a->key) {
            [$a, $b] = [$b, $a];
        }
        $b->parent = $a;
        $a->child = Node::joinLists($a->child, $b);
        $a->degree++;
        return $a;
    }

    // Dołącza listę korzeni, wskazaną przez najmniejszy z nich.
    private function addRoots(Node $root): void
    {
        $this->minimum = Node::joinLists($this->minimum, $root);
        if ($root->key < $this->minimum->key) {
            $this->minimum = $root;
        }
    }

    private function consolidateRoots(?Node $roots): void
    {
        $treesByDegree = [];
        while ($roots !== null) {
            $tree = $roots;
            $roots = $tree->unlink();
            $tree->parent = null;
            $tree->isMarked = false;
            while (isset($treesByDegree[$tree->degree])) {
                $other = $treesByDegree[$tree->degree];
                unset($treesByDegree[$tree->degree]);
                $tree = self::linkTrees($tree, $other);
            }
            $treesByDegree[$tree->degree] = $tree;
        }
        $this->minimum = null;
        foreach ($treesByDegree as $tree) {
            $this->addRoots($tree);
        }
    }

    // Odcina węzeł oraz kolejnych zaznaczonych przodków.
    private function cutNode(Node $node): void
    {
        while ($node->parent !== null) {
            $parent = $node->parent;
            $parent->child = $node->unlink();
            $parent->degree--;
            $node->parent = null;
            $node->isMarked = false;
            $this->addRoots($node);
            if (!$parent->isMarked) {
                // Korzeni nie zaznaczamy.
                $parent->isMarked = $parent->parent !== null;
                break;
            }
            $node = $parent;
        }
    }
}

function main(): void
{
    [$k, $q] = fscanf(STDIN, '%d %d');
    $heaps = [];
    for ($i = 0; $i < $k; $i++) {
        $heaps[] = new FibonacciHeap();
    }
    $nodes = [];
    for ($i = 0; $i < $q; $i++) {
        $fields = fscanf(STDIN, '%s %d %d %d');
        [$command, $heapIndex, $argument, $newKey] = $fields;
        $heap = $heaps[$heapIndex];
        if ($command === 'push') {
            $nodes[] = $heap->push($argument, count($nodes));
        } elseif ($command === 'merge') {
            $heap->merge($heaps[$argument]);
        } elseif ($command === 'decrease') {
            $heap->decreaseKey($nodes[$argument], $newKey);
        } elseif ($command === 'remove') {
            $heap->remove($nodes[$argument]);
        } elseif ($heap->isEmpty()) {
            echo 'BRAK', PHP_EOL;
        } else {
            $minimum = $command === 'pop' ? $heap->pop() : $heap->top();
            echo $minimum->key, ' ', $minimum->id, PHP_EOL;
        }
    }
}

main();
