<?php
// Drzewo sufiksowe (algorytm Ukkonena): powtórzenia i wystąpienia wzorców.
// Wejście: wiersz z tekstem, q i q niepustych wzorców; litery od a do z.
// Wyjście: długość najdłuższego powtórzenia; liczby i pozycje wystąpień.
declare(strict_types=1);

final class SuffixTree
{
    private const ROOT = 0;

    private readonly string $text;
    // Węzeł to indeks w tych tablicach. Ścieżka od korzenia do węzła
    // to depth znaków tekstu od pozycji start.
    private array $start = [0];
    private array $depth = [0];
    private array $link = [self::ROOT];
    // Dla oszczędności pamięci liście nie mają tu wpisu.
    /** @var array<int, array<string, int>> */
    private array $children = [];
    private int $longestRepeat = 0;

    public function __construct(string $text)
    {
        $text .= '$';
        $this->text = $text;
        $node = self::ROOT;
        // Pozycja pierwszego sufiksu, który nie ma jeszcze liścia.
        $j = 0;
        for ($i = 0; $i < strlen($text); $i++) {
            $previous = null;
            for (; $j <= $i; $j++) {
                [$node, $child] = $this->skipEdges($node, $j, $i - $j);
                $isPresent =
                    $child !== null &&
                    $this->getLetter($child, $i - $j) === $text[$i];
                $parent = $node;
                if ($child !== null && !$isPresent) {
                    $parent = $this->splitEdge($node, $child, $i - $j);
                }
                if ($previous !== null) {
                    $this->link[$previous] = $parent;
                }
                // Krótsze sufiksy też już są w drzewie.
                if ($isPresent) {
                    break;
                }
                $leaf = $this->addNode($j, strlen($text) - $j);
                $this->attachChild($parent, $leaf);
                $previous = $parent;
                $node = $this->link[$node];
            }
        }
    }

    public function getLongestRepeat(): int
    {
        return $this->longestRepeat;
    }

    /** @return list<int> nieposortowane pozycje wystąpień */
    public function findOccurrences(string $pattern): array
    {
        $node = $this->findNode($pattern);
        $stack = $node === null ? [] : [$node];
        $positions = [];
        while ($stack !== []) {
            $node = array_pop($stack);
            if (isset($this->children[$node])) {
                array_push($stack, ...array_values($this->children[$node]));
            } else {
                $positions[] = $this->start[$node];
            }
        }
        return $positions;
    }

    private function addNode(int $start, int $depth): int
    {
        $this->start[] = $start;
        $this->depth[] = $depth;
        $this->link[] = self::ROOT;
        return array_key_last($this->start);
    }

    private function getLetter(int $node, int $h): string
    {
        return $this->text[$this->start[$node] + $h];
    }

    private function attachChild(int $parent, int $child): void
    {
        $letter = $this->getLetter($child, $this->depth[$parent]);
        $this->children[$parent][$letter] = $child;
    }

    // Schodzi wzdłuż sufiksu j całymi krawędziami, najdalej na głębokość depth.
    // Zwraca osiągnięty węzeł i jego dziecko na dalszej drodze albo null.
    private function skipEdges(int $node, int $j, int $depth): array
    {
        while (true) {
            $letter = $this->text[$j + $this->depth[$node]];
            $child = $this->children[$node][$letter] ?? null;
            if ($child === null || $this->depth[$child] > $depth) {
                return [$node, $child];
            }
            $node = $child;
        }
    }

    private function splitEdge(int $parent, int $child, int $depth): int
    {
        $middle = $this->addNode($this->start[$child], $depth);
        $this->attachChild($parent, $middle);
        $this->attachChild($middle, $child);
        $this->longestRepeat = max($this->longestRepeat, $depth);
        return $middle;
    }

    private function findNode(string $pattern): ?int
    {
        $node = self::ROOT;
        foreach (str_split($pattern) as $h => $letter) {
            if ($h === $this->depth[$node]) {
                $node = $this->children[$node][$letter] ?? null;
            }
            if ($node === null || $this->getLetter($node, $h) !== $letter) {
                return null;
            }
        }
        return $node;
    }
}

function main(): void
{
    $tree = new SuffixTree(trim(fgets(STDIN)));
    echo $tree->getLongestRepeat(), PHP_EOL;
    [$q] = fscanf(STDIN, '%d');
    for ($i = 0; $i < $q; $i++) {
        $positions = $tree->findOccurrences(trim(fgets(STDIN)));
        sort($positions);
        echo implode(' ', [count($positions), ...$positions]), PHP_EOL;
    }
}

main();
