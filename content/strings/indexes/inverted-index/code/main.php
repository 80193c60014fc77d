<?php
// Indeks odwrócony: znajduje dokumenty ze wszystkimi słowami zapytania.
// Wejście: n i n dokumentów, q i q niepustych zapytań, po jednym w wierszu.
// Wyjście: dla każdego zapytania liczba dokumentów i ich numery od zera.
declare(strict_types=1);

final class InvertedIndex
{
    /** @var array<string, list<int>> rosnące numery dokumentów */
    private array $postings = [];
    private int $documentCount = 0;

    /** @param list<string> $words */
    public function addDocument(array $words): void
    {
        $id = $this->documentCount++;
        foreach ($words as $word) {
            $this->postings[$word] ??= [];
            // Bieżący numer może stać tylko na końcu listy.
            if (end($this->postings[$word]) !== $id) {
                $this->postings[$word][] = $id;
            }
        }
    }

    /**
     * @param list<string> $words
     * @return list<int>
     */
    public function findDocuments(array $words): array
    {
        $lists = [];
        foreach ($words as $word) {
            $lists[] = $this->postings[$word] ?? [];
        }
        // Najkrótsza lista ogranicza długość każdego wyniku pośredniego.
        usort($lists, fn(array $a, array $b): int => count($a) <=> count($b));
        $shortest = array_shift($lists);
        return array_reduce($lists, self::intersectLists(...), $shortest);
    }

    private static function intersectLists(array $a, array $b): array
    {
        $common = [];
        $i = 0;
        $j = 0;
        while ($i < count($a) && $j < count($b)) {
            if ($a[$i] === $b[$j]) {
                $common[] = $a[$i];
                $i++;
                $j++;
            } elseif ($a[$i] < $b[$j]) {
                $i++;
            } else {
                $j++;
            }
        }
        return $common;
    }
}

function readWords(): array
{
    return preg_split('/[ \r\n]+/', fgets(STDIN), flags: PREG_SPLIT_NO_EMPTY);
}

function main(): void
{
    $index = new InvertedIndex();
    [$n] = fscanf(STDIN, '%d');
    for ($i = 0; $i < $n; $i++) {
        $index->addDocument(readWords());
    }
    [$q] = fscanf(STDIN, '%d');
    for ($i = 0; $i < $q; $i++) {
        $ids = $index->findDocuments(readWords());
        echo implode(' ', [count($ids), ...$ids]), PHP_EOL;
    }
}

main();
