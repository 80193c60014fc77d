<?php
// Algorytm Aho-Corasick: wystąpienia wielu wzorców w jednym przejściu.
// Wejście: tekst, liczba k i k niepustych wzorców, w osobnych wierszach.
// Wyjście: liczba wystąpień, a dla każdego wiersz: początek i wzorzec.
declare(strict_types=1);

// Węzły są numerami, a ich pola leżą w osobnych tablicach.
final class AhoCorasick
{
    private const ROOT = 0;

    /** @var list<array<array-key, int>> */
    private array $children = [[]];
    /** @var array<int, string> wzorzec, który kończy się w węźle */
    private array $patterns = [];
    /** @var array<int, ?int> najdłuższy sufiks właściwy obecny w drzewie */
    private array $suffixLinks = [self::ROOT => null];
    /** @var array<int, ?int> najdłuższy sufiks właściwy będący wzorcem */
    private array $outputLinks = [self::ROOT => null];

    /** @param list<string> $patterns */
    public function __construct(array $patterns)
    {
        foreach ($patterns as $pattern) {
            $this->insertPattern($pattern);
        }
        $this->buildLinks();
    }

    /** @return list<array{int, string}> początek i wzorzec */
    public function findMatches(string $text): array
    {
        $matches = [];
        $node = self::ROOT;
        for ($i = 0; $i < strlen($text); $i++) {
            $node = $this->followSymbol($node, $text[$i]);
            $output = $this->getLongestMatch($node);
            while ($output !== null) {
                $pattern = $this->patterns[$output];
                $matches[] = [$i + 1 - strlen($pattern), $pattern];
                $output = $this->outputLinks[$output];
            }
        }
        return $matches;
    }

    private function insertPattern(string $pattern): void
    {
        $node = self::ROOT;
        foreach (str_split($pattern) as $symbol) {
            if (!isset($this->children[$node][$symbol])) {
                $this->children[$node][$symbol] = count($this->children);
                $this->children[] = [];
            }
            $node = $this->children[$node][$symbol];
        }
        $this->patterns[$node] = $pattern;
    }

    private function buildLinks(): void
    {
        // Idziemy wszerz, więc łącza płytszych węzłów są już gotowe.
        $queue = new SplQueue();
        $queue->enqueue(self::ROOT);
        while (!$queue->isEmpty()) {
            $parent = $queue->dequeue();
            $parentSuffix = $this->suffixLinks[$parent];
            foreach ($this->children[$parent] as $symbol => $child) {
                // Klucz będący cyfrą PHP zamienia na liczbę, stąd rzutowanie.
                $suffix = $this->followSymbol($parentSuffix, (string) $symbol);
                $this->suffixLinks[$child] = $suffix;
                $this->outputLinks[$child] = $this->getLongestMatch($suffix);
                $queue->enqueue($child);
            }
        }
    }

    private function followSymbol(?int $node, string $symbol): int
    {
        while ($node !== null) {
            if (isset($this->children[$node][$symbol])) {
                return $this->children[$node][$symbol];
            }
            $node = $this->suffixLinks[$node];
        }
        return self::ROOT;
    }

    private function getLongestMatch(int $node): ?int
    {
        $isPattern = isset($this->patterns[$node]);
        return $isPattern ? $node : $this->outputLinks[$node];
    }
}

function main(): void
{
    $lines = preg_split('/\r?\n/', stream_get_contents(STDIN));
    [$text, $count] = $lines;
    $automaton = new AhoCorasick(array_slice($lines, 2, (int) $count));
    $matches = $automaton->findMatches($text);
    echo count($matches), PHP_EOL;
    foreach ($matches as [$start, $pattern]) {
        echo "$start $pattern", PHP_EOL;
    }
}

main();
