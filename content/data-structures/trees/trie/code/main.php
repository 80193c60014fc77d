<?php
// Drzewo trie: zbiór słów z wyszukiwaniem według prefiksu.
// Wejście: q i q poleceń: `insert s`, `remove s`, `contains s`, `complete s`.
// Wyjście: TAK lub NIE dla `contains`; liczba słów i słowa dla `complete`.
declare(strict_types=1);

final class Node
{
    /** @var array<string, Node> */
    public array $children = [];
    public bool $isWord = false;
    // Liczba słów, które kończą się w tym węźle lub pod nim.
    public int $wordCount = 0;
}

final class Trie
{
    private readonly Node $root;

    public function __construct()
    {
        $this->root = new Node();
    }

    public function contains(string $word): bool
    {
        return $this->findNode($word)?->isWord ?? false;
    }

    public function insert(string $word): void
    {
        if ($this->contains($word)) {
            return;
        }
        $node = $this->root;
        $node->wordCount++;
        foreach (str_split($word) as $letter) {
            $node->children[$letter] ??= new Node();
            $node = $node->children[$letter];
            $node->wordCount++;
        }
        $node->isWord = true;
    }

    public function remove(string $word): void
    {
        if (!$this->contains($word)) {
            return;
        }
        $node = $this->root;
        $node->wordCount--;
        foreach (str_split($word) as $letter) {
            // Z tej gałęzi korzysta tylko usuwane słowo.
            if ($node->children[$letter]->wordCount === 1) {
                unset($node->children[$letter]);
                return;
            }
            $node = $node->children[$letter];
            $node->wordCount--;
        }
        $node->isWord = false;
    }

    public function countWords(string $prefix): int
    {
        return $this->findNode($prefix)?->wordCount ?? 0;
    }

    /**
     * Zwraca słowa o danym prefiksie w kolejności alfabetycznej.
     *
     * @return list<string>
     */
    public function listWords(string $prefix): array
    {
        $words = [];
        $node = $this->findNode($prefix);
        if ($node !== null) {
            $path = str_split($prefix);
            self::collectWords($node, $path, $words);
        }
        return $words;
    }

    private function findNode(string $prefix): ?Node
    {
        $node = $this->root;
        for ($i = 0; $node !== null && $i < strlen($prefix); $i++) {
            $node = $node->children[$prefix[$i]] ?? null;
        }
        return $node;
    }

    private static function collectWords(
        Node $node,
        array &$path,
        array &$words,
    ): void {
        if ($node->isWord) {
            $words[] = implode('', $path);
        }
        ksort($node->children, SORT_STRING);
        foreach ($node->children as $letter => $child) {
            $path[] = $letter;
            self::collectWords($child, $path, $words);
            array_pop($path);
        }
    }
}

function main(): void
{
    [$q] = fscanf(STDIN, '%d');
    $trie = new Trie();
    for ($i = 0; $i < $q; $i++) {
        [$command, $word] = fscanf(STDIN, '%s %s');
        if ($command === 'insert') {
            $trie->insert($word);
        } elseif ($command === 'remove') {
            $trie->remove($word);
        } elseif ($command === 'contains') {
            echo $trie->contains($word) ? 'TAK' : 'NIE', PHP_EOL;
        } else {
            $fields = [$trie->countWords($word), ...$trie->listWords($word)];
            echo implode(' ', $fields), PHP_EOL;
        }
    }
}

main();
