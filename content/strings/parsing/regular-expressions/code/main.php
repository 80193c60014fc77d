<?php
// Konstrukcja Thompsona: wyrażenia regularne z . | * + ? i nawiasami.
// Wejście: q, a potem q par wierszy: wzorzec i tekst.
// Wyjście: TAK, gdy pasuje cały tekst, albo NIE; BRAK dla złego wzorca.
declare(strict_types=1);

final class State
{
    public array $epsilonTargets = [];

    // Przejście po znaku zawsze prowadzi do stanu o następnym numerze.
    public function __construct(public readonly ?string $symbol = null) {}
}

final class Fragment
{
    public function __construct(public int $start, public int $end) {}
}

final class ThompsonNfa
{
    private const QUANTIFIERS = ['*', '+', '?'];

    private array $states = [];
    private Fragment $root;
    private int $index = 0;

    public function __construct(private readonly string $pattern)
    {
        $this->root = $this->parseAlternation();
        if ($this->index < strlen($pattern)) {
            throw new InvalidArgumentException("unmatched ')' in pattern");
        }
    }

    public function matchesText(string $text): bool
    {
        $active = [];
        $this->addClosure($active, $this->root->start);
        for ($i = 0; $i < strlen($text); $i++) {
            $nextActive = [];
            foreach (array_keys($active) as $state) {
                $expected = $this->states[$state]->symbol;
                if ($expected === $text[$i] || $expected === '.') {
                    $this->addClosure($nextActive, $state + 1);
                }
            }
            $active = $nextActive;
        }
        return isset($active[$this->root->end]);
    }

    private function addClosure(array &$active, int $state): void
    {
        // Ten test przerywa cykle pustych przejść, jak we wzorcu `(a*)*`.
        if (isset($active[$state])) {
            return;
        }
        $active[$state] = true;
        foreach ($this->states[$state]->epsilonTargets as $target) {
            $this->addClosure($active, $target);
        }
    }

    private function parseAlternation(): Fragment
    {
        $result = $this->parseConcatenation();
        while ($this->peekSymbol() === '|') {
            $this->index++;
            $branch = $this->parseConcatenation();
            $outer = $this->addFragment();
            $this->embedFragment($outer, $result);
            $this->embedFragment($outer, $branch);
            $result = $outer;
        }
        return $result;
    }

    private function parseConcatenation(): Fragment
    {
        if ($this->isBranchEnd()) {
            $empty = $this->addFragment();
            $this->addEpsilon($empty->start, $empty->end);
            return $empty;
        }
        $result = $this->parseRepetition();
        while (!$this->isBranchEnd()) {
            $part = $this->parseRepetition();
            $this->addEpsilon($result->end, $part->start);
            $result->end = $part->end;
        }
        return $result;
    }

    private function parseRepetition(): Fragment
    {
        $inner = $this->parseAtom();
        $quantifier = $this->peekSymbol();
        if (!in_array($quantifier, self::QUANTIFIERS, true)) {
            return $inner;
        }
        $this->index++;
        $outer = $this->addFragment();
        $this->embedFragment($outer, $inner);
        if ($quantifier !== '?') {
            $this->addEpsilon($inner->end, $inner->start); // Powrót.
        }
        if ($quantifier !== '+') {
            $this->addEpsilon($outer->start, $outer->end); // Pominięcie.
        }
        return $outer;
    }

    private function parseAtom(): Fragment
    {
        $symbol = $this->peekSymbol();
        if (in_array($symbol, self::QUANTIFIERS, true)) {
            throw new InvalidArgumentException('quantifier without an operand');
        }
        $this->index++;
        if ($symbol !== '(') {
            return $this->addFragment($symbol);
        }
        $inner = $this->parseAlternation();
        if ($this->peekSymbol() !== ')') {
            throw new InvalidArgumentException("unmatched '(' in pattern");
        }
        $this->index++;
        return $inner;
    }

    private function addFragment(?string $symbol = null): Fragment
    {
        $start = count($this->states);
        array_push($this->states, new State($symbol), new State());
        return new Fragment($start, $start + 1);
    }

    private function embedFragment(Fragment $outer, Fragment $inner): void
    {
        $this->addEpsilon($outer->start, $inner->start);
        $this->addEpsilon($inner->end, $outer->end);
    }

    private function addEpsilon(int $source, int $target): void
    {
        $this->states[$source]->epsilonTargets[] = $target;
    }

    private function isBranchEnd(): bool
    {
        return in_array($this->peekSymbol(), ['', '|', ')'], true);
    }

    private function peekSymbol(): string
    {
        return $this->pattern[$this->index] ?? '';
    }
}

function main(): void
{
    $queryCount = (int) fgets(STDIN);
    for ($i = 0; $i < $queryCount; $i++) {
        $pattern = rtrim((string) fgets(STDIN), "\r\n");
        $text = rtrim((string) fgets(STDIN), "\r\n");
        try {
            $nfa = new ThompsonNfa($pattern);
            echo $nfa->matchesText($text) ? 'TAK' : 'NIE', PHP_EOL;
        } catch (InvalidArgumentException) {
            echo 'BRAK', PHP_EOL;
        }
    }
}

main();
