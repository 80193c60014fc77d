<?php
// Deterministyczny automat skończony ze stanem początkowym 0.
// Wejście: k i alfabet, k wierszy (przejścia, akceptacja 0/1), m, m słów.
// Wyjście: dla każdego słowa TAK, gdy automat je akceptuje, albo NIE.
declare(strict_types=1);

final class FiniteAutomaton
{
    public function __construct(
        private readonly array $transitions,
        private readonly array $accepting,
    ) {}

    public function acceptsWord(string $word): bool
    {
        $state = 0;
        for ($i = 0; $i < strlen($word); $i++) {
            $state = $this->transitions[$state][$word[$i]] ?? null;
            // Brak przejścia działa jak wejście do stanu martwego.
            if ($state === null) {
                return false;
            }
        }
        return $this->accepting[$state];
    }
}

function readAutomaton(): FiniteAutomaton
{
    [$stateCount, $alphabet] = fscanf(STDIN, '%d %s');
    $transitions = [];
    $accepting = [];
    for ($state = 0; $state < $stateCount; $state++) {
        $row = array_map('intval', preg_split('/\s+/', trim(fgets(STDIN))));
        $accepting[] = array_pop($row) === 1;
        $transitions[] = array_combine(str_split($alphabet), $row);
    }
    return new FiniteAutomaton($transitions, $accepting);
}

function main(): void
{
    $automaton = readAutomaton();
    $wordCount = (int) fgets(STDIN);
    for ($i = 0; $i < $wordCount; $i++) {
        $word = rtrim((string) fgets(STDIN), "\r\n");
        echo $automaton->acceptsWord($word) ? 'TAK' : 'NIE', PHP_EOL;
    }
}

main();
