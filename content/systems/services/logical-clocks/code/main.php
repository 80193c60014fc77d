<?php
// Zegary Lamporta i wektorowe: nadają znaczniki zdarzeniom n procesów.
// Wejście: n, m, q, potem m zdarzeń (proces, numer wysłania lub -1) i q par.
// Wyjście: znaczniki zdarzeń, a dla pary x y: TAK, gdy x poprzedza y, lub NIE.
declare(strict_types=1);

const NO_SOURCE = -1;

final class LamportClock
{
    private int $time = 0;

    /** Zwraca znacznik, który przy wysyłaniu dołączamy do wiadomości. */
    public function recordEvent(): int
    {
        return ++$this->time;
    }

    public function receiveMessage(int $timestamp): int
    {
        $this->time = max($this->time, $timestamp);
        return $this->recordEvent();
    }
}

final class VectorClock
{
    // Licznik i mówi, ile zdarzeń procesu i należy do naszej przeszłości.
    private array $counters;

    public function __construct(
        private readonly int $process,
        int $processCount,
    ) {
        $this->counters = array_fill(0, $processCount, 0);
    }

    public function recordEvent(): array
    {
        $this->counters[$this->process]++;
        // Tablica jest w PHP wartością, więc znacznik już się nie zmieni.
        return $this->counters;
    }

    public function receiveMessage(array $timestamp): array
    {
        $this->counters = array_map(max(...), $this->counters, $timestamp);
        return $this->recordEvent();
    }
}

function happenedBefore(array $first, array $second): bool
{
    foreach ($first as $i => $counter) {
        if ($counter > $second[$i]) {
            return false;
        }
    }
    return $first !== $second;
}

function main(): void
{
    [$processCount, $eventCount, $queryCount] = fscanf(STDIN, '%d %d %d');
    $lamportClocks = [];
    $vectorClocks = [];
    for ($p = 0; $p < $processCount; $p++) {
        $lamportClocks[] = new LamportClock();
        $vectorClocks[] = new VectorClock($p, $processCount);
    }
    $times = [];
    $vectors = [];
    for ($i = 0; $i < $eventCount; $i++) {
        [$p, $source] = fscanf(STDIN, '%d %d');
        if ($source === NO_SOURCE) {
            $times[] = $lamportClocks[$p]->recordEvent();
            $vectors[] = $vectorClocks[$p]->recordEvent();
        } else {
            $times[] = $lamportClocks[$p]->receiveMessage($times[$source]);
            $vectors[] = $vectorClocks[$p]->receiveMessage($vectors[$source]);
        }
        echo $times[$i], ' ', implode(' ', $vectors[$i]), PHP_EOL;
    }
    for ($i = 0; $i < $queryCount; $i++) {
        [$x, $y] = fscanf(STDIN, '%d %d');
        $isBefore = happenedBefore($vectors[$x], $vectors[$y]);
        echo $isBefore ? 'TAK' : 'NIE', PHP_EOL;
    }
}

main();
