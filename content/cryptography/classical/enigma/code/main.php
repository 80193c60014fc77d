<?php
// Enigma I z reflektorem B: to samo ustawienie szyfruje i odszyfrowuje.
// Wejście: w pięciu wierszach wirniki, pierścienie, pozycje, łącznica, tekst.
// Wyjście: litery kolejno zapalonych lampek.
declare(strict_types=1);

const LETTER_COUNT = 26;
const WIRINGS = [
    'EKMFLGDQVZNTOWYHXUSPAIBRCJ', // I
    'AJDKSIRUXBLHWTMCQGZNPYFVOE', // II
    'BDFHJLCPRTXVZNYEIWGAKMUSQO', // III
    'ESOVPZJAYQUIRHXLNFTGKDCMWB', // IV
    'VZBRGITYUPSDNHLXAWMJQOFECK', // V
];
const NOTCHES = 'QEVJZ';
const REFLECTOR = 'YRUHQSLDPXNGOKMIEBFZCWVJAT';

function getIndex(string $letter): int
{
    return ord($letter) - ord('A');
}

final class Rotor
{
    /** @var array<int, int> */
    public readonly array $forward;
    /** @var array<int, int> */
    public readonly array $backward;
    private readonly int $notch;
    private readonly int $ring;
    private int $position;

    public function __construct(int $number, string $ring, string $position)
    {
        $wiring = str_split(WIRINGS[$number - 1]);
        $this->forward = array_map(getIndex(...), $wiring);
        $this->backward = array_flip($this->forward);
        $this->notch = getIndex(NOTCHES[$number - 1]);
        $this->ring = getIndex($ring);
        $this->position = getIndex($position);
    }

    public function isAtNotch(): bool
    {
        return $this->position === $this->notch;
    }

    public function advancePosition(): void
    {
        $this->position = ($this->position + 1) % LETTER_COUNT;
    }

    /** @param array<int, int> $wiring */
    public function mapSignal(array $wiring, int $signal): int
    {
        // O tyle przewody są obrócone względem nieruchomych styków.
        $offset = $this->position - $this->ring;
        $contact = $wiring[($signal + $offset + LETTER_COUNT) % LETTER_COUNT];
        return ($contact - $offset + LETTER_COUNT) % LETTER_COUNT;
    }
}

final class Enigma
{
    /** @var list<int> */
    private array $plugboard;

    /**
     * @param list<Rotor> $rotors
     * @param list<string> $plugPairs
     */
    public function __construct(private array $rotors, array $plugPairs)
    {
        $this->plugboard = range(0, LETTER_COUNT - 1);
        foreach ($plugPairs as $pair) {
            $this->plugboard[getIndex($pair[0])] = getIndex($pair[1]);
            $this->plugboard[getIndex($pair[1])] = getIndex($pair[0]);
        }
    }

    public function pressKey(string $letter): string
    {
        $this->stepRotors();
        $signal = $this->plugboard[getIndex($letter)];
        foreach (array_reverse($this->rotors) as $rotor) {
            $signal = $rotor->mapSignal($rotor->forward, $signal);
        }
        $signal = getIndex(REFLECTOR[$signal]);
        foreach ($this->rotors as $rotor) {
            $signal = $rotor->mapSignal($rotor->backward, $signal);
        }
        return chr(ord('A') + $this->plugboard[$signal]);
    }

    private function stepRotors(): void
    {
        [$left, $middle, $right] = $this->rotors;
        if ($middle->isAtNotch()) {
            // Podwójny krok: środkowy wirnik rusza razem z lewym.
            $left->advancePosition();
            $middle->advancePosition();
        } elseif ($right->isAtNotch()) {
            $middle->advancePosition();
        }
        $right->advancePosition();
    }
}

function main(): void
{
    $numbers = fscanf(STDIN, '%d %d %d');
    $rings = (string) fgets(STDIN);
    $positions = (string) fgets(STDIN);
    $rotors = [];
    foreach ($numbers as $i => $number) {
        $rotors[] = new Rotor($number, $rings[$i], $positions[$i]);
    }
    preg_match_all('/[A-Z]{2}/', (string) fgets(STDIN), $matches);
    $enigma = new Enigma($rotors, $matches[0]);
    $text = trim((string) fgets(STDIN));
    $result = '';
    for ($i = 0; $i < strlen($text); $i++) {
        $result .= $enigma->pressKey($text[$i]);
    }
    echo $result, PHP_EOL;
}

main();
