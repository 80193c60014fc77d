<?php
// Automat sufiksowy: zlicza różne podsłowa i wystąpienia wzorców.
// Wejście: wiersz z tekstem, q i q niepustych wzorców; litery od a do z.
// Wyjście: liczba różnych podsłów, a potem liczba wystąpień każdego wzorca.
declare(strict_types=1);

final class SuffixAutomaton
{
    private const ROOT = 0;

    // Najpierw litera, potem stan: osobna tablica dla każdego stanu
    // zajęłaby w PHP kilka razy więcej pamięci.
    /** @var array<string, array<int, int>> */
    private array $next = [];
    private array $link = [null];
    // Długość najdłuższego podsłowa w każdym stanie.
    private array $length = [0];
    private array $occurrenceCount = [0];

    public function __construct(string $text)
    {
        $last = self::ROOT;
        for ($i = 0; $i < strlen($text); $i++) {
            $last = $this->appendLetter($last, $text[$i]);
        }
        // Łącze prowadzi do krótszego stanu, więc sumujemy od najdłuższych.
        $lengths = $this->length;
        unset($lengths[self::ROOT]);
        arsort($lengths);
        foreach (array_keys($lengths) as $state) {
            $link = $this->link[$state];
            $this->occurrenceCount[$link] += $this->occurrenceCount[$state];
        }
    }

    public function countSubstrings(): int
    {
        $total = 0;
        for ($v = 1; $v < count($this->link); $v++) {
            $total += $this->length[$v] - $this->length[$this->link[$v]];
        }
        return $total;
    }

    public function countOccurrences(string $pattern): int
    {
        $state = self::ROOT;
        for ($i = 0; $state !== null && $i < strlen($pattern); $i++) {
            $state = $this->next[$pattern[$i]][$state] ?? null;
        }
        return $state === null ? 0 : $this->occurrenceCount[$state];
    }

    private function addState(int $length): int
    {
        $this->link[] = self::ROOT;
        $this->length[] = $length;
        $this->occurrenceCount[] = 0;
        return array_key_last($this->link);
    }

    private function appendLetter(int $last, string $letter): int
    {
        $current = $this->addState($this->length[$last] + 1);
        $this->occurrenceCount[$current] = 1;
        $p = $last;
        while ($p !== null && !isset($this->next[$letter][$p])) {
            $this->next[$letter][$p] = $current;
            $p = $this->link[$p];
        }
        if ($p !== null) {
            $this->link[$current] = $this->splitState($p, $letter);
        }
        return $current;
    }

    // Zwraca cel przejścia lub jego klon, gdy cel ma za długie podsłowa.
    private function splitState(int $p, string $letter): int
    {
        $q = $this->next[$letter][$p];
        if ($this->length[$q] === $this->length[$p] + 1) {
            return $q;
        }
        $clone = $this->addState($this->length[$p] + 1);
        foreach (array_keys($this->next) as $c) {
            if (isset($this->next[$c][$q])) {
                $this->next[$c][$clone] = $this->next[$c][$q];
            }
        }
        $this->link[$clone] = $this->link[$q];
        $this->link[$q] = $clone;
        while ($p !== null && $this->next[$letter][$p] === $q) {
            $this->next[$letter][$p] = $clone;
            $p = $this->link[$p];
        }
        return $clone;
    }
}

function main(): void
{
    $automaton = new SuffixAutomaton(trim(fgets(STDIN)));
    echo $automaton->countSubstrings(), PHP_EOL;
    [$q] = fscanf(STDIN, '%d');
    for ($i = 0; $i < $q; $i++) {
        echo $automaton->countOccurrences(trim(fgets(STDIN))), PHP_EOL;
    }
}

main();
