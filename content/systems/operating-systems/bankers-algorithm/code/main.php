<?php
// Algorytm bankiera: spełnia żądanie, jeśli stan pozostanie bezpieczny.
// Wejście: n, m, q, wolne zasoby, n wierszy (przydział, maksimum), q żądań.
// Wyjście: ciąg bezpieczny lub BRAK, potem decyzje TAK, NIE, BRAK lub LIMIT.
declare(strict_types=1);

enum Decision: string
{
    case Granted = 'TAK';
    case Unsafe = 'NIE';
    case Unavailable = 'BRAK';
    case OverLimit = 'LIMIT';
}

final class Process
{
    public function __construct(public array $allocation, public array $need) {}
}

final class Banker
{
    public function __construct(
        private array $available,
        private readonly array $processes,
    ) {}

    /** Zwraca null w stanie niebezpiecznym. */
    public function findSafeSequence(): ?array
    {
        $work = $this->available;
        $pending = $this->processes;
        $sequence = [];
        while ($pending !== []) {
            $id = self::findRunnable($pending, $work);
            if ($id === null) {
                return null;
            }
            // Zasobów w $work nie ubywa, więc wyboru nie trzeba cofać.
            foreach ($pending[$id]->allocation as $j => $amount) {
                $work[$j] += $amount;
            }
            unset($pending[$id]);
            $sequence[] = $id;
        }
        return $sequence;
    }

    public function requestResources(int $id, array $amounts): Decision
    {
        if (!self::isWithin($amounts, $this->processes[$id]->need)) {
            return Decision::OverLimit;
        }
        if (!self::isWithin($amounts, $this->available)) {
            return Decision::Unavailable;
        }
        $this->moveResources($id, $amounts, 1);
        if ($this->findSafeSequence() === null) {
            $this->moveResources($id, $amounts, -1);
            return Decision::Unsafe;
        }
        return Decision::Granted;
    }

    /** Znak 1 przydziela zasoby, a -1 cofa przydział. */
    private function moveResources(int $id, array $amounts, int $sign): void
    {
        $process = $this->processes[$id];
        foreach ($amounts as $j => $amount) {
            $this->available[$j] -= $sign * $amount;
            $process->need[$j] -= $sign * $amount;
            $process->allocation[$j] += $sign * $amount;
        }
    }

    private static function findRunnable(array $pending, array $work): ?int
    {
        foreach ($pending as $id => $process) {
            if (self::isWithin($process->need, $work)) {
                return $id;
            }
        }
        return null;
    }

    private static function isWithin(array $amounts, array $limits): bool
    {
        foreach ($amounts as $j => $amount) {
            if ($amount > $limits[$j]) {
                return false;
            }
        }
        return true;
    }
}

function readNumbers(): array
{
    return array_map(intval(...), preg_split('/\s+/', trim(fgets(STDIN))));
}

function readProcess(int $m): Process
{
    [$allocation, $maximum] = array_chunk(readNumbers(), $m);
    $need = array_map(
        fn(int $a, int $b): int => $a - $b,
        $maximum,
        $allocation,
    );
    return new Process($allocation, $need);
}

function main(): void
{
    [$n, $m, $requestCount] = readNumbers();
    $available = readNumbers();
    $processes = [];
    for ($i = 0; $i < $n; $i++) {
        $processes[] = readProcess($m);
    }
    $banker = new Banker($available, $processes);
    $sequence = $banker->findSafeSequence();
    echo $sequence === null ? 'BRAK' : implode(' ', $sequence), PHP_EOL;
    for ($i = 0; $i < $requestCount; $i++) {
        $row = readNumbers();
        $decision = $banker->requestResources($row[0], array_slice($row, 1));
        echo $decision->value, PHP_EOL;
    }
}

main();
