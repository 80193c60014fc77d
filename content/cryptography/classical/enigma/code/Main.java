// Enigma I z reflektorem B: to samo ustawienie szyfruje i odszyfrowuje.
// Wejście: w pięciu wierszach wirniki, pierścienie, pozycje, łącznica, tekst.
// Wyjście: litery kolejno zapalonych lampek.
import java.util.Arrays;
import java.util.Scanner;

public class Main {
    static final int LETTER_COUNT = 26;
    static final String[] WIRINGS = {
        "EKMFLGDQVZNTOWYHXUSPAIBRCJ", // I
        "AJDKSIRUXBLHWTMCQGZNPYFVOE", // II
        "BDFHJLCPRTXVZNYEIWGAKMUSQO", // III
        "ESOVPZJAYQUIRHXLNFTGKDCMWB", // IV
        "VZBRGITYUPSDNHLXAWMJQOFECK", // V
    };
    static final String NOTCHES = "QEVJZ";
    static final String REFLECTOR = "YRUHQSLDPXNGOKMIEBFZCWVJAT";

    static final class Rotor {
        final int[] forward = new int[LETTER_COUNT];
        final int[] backward = new int[LETTER_COUNT];
        private final int notch;
        private final int ring;
        private int position;

        Rotor(int number, char ring, char position) {
            for (int i = 0; i < LETTER_COUNT; i++) {
                forward[i] = WIRINGS[number - 1].charAt(i) - 'A';
                backward[forward[i]] = i;
            }
            this.notch = NOTCHES.charAt(number - 1) - 'A';
            this.ring = ring - 'A';
            this.position = position - 'A';
        }

        boolean isAtNotch() {
            return position == notch;
        }

        void advancePosition() {
            position = (position + 1) % LETTER_COUNT;
        }

        int mapSignal(int[] wiring, int signal) {
            // O tyle przewody są obrócone względem nieruchomych styków.
            int offset = position - ring;
            int contact = wiring[Math.floorMod(signal + offset, LETTER_COUNT)];
            return Math.floorMod(contact - offset, LETTER_COUNT);
        }
    }

    static final class Enigma {
        private final Rotor[] rotors;
        private final int[] plugboard = new int[LETTER_COUNT];

        Enigma(Rotor[] rotors, String[] plugPairs) {
            this.rotors = rotors;
            Arrays.setAll(plugboard, i -> i);
            for (String pair : plugPairs) {
                int first = pair.charAt(0) - 'A';
                int second = pair.charAt(1) - 'A';
                plugboard[first] = second;
                plugboard[second] = first;
            }
        }

        char pressKey(char letter) {
            stepRotors(rotors[0], rotors[1], rotors[2]);
            int signal = plugboard[letter - 'A'];
            for (int i = rotors.length - 1; i >= 0; i--) {
                signal = rotors[i].mapSignal(rotors[i].forward, signal);
            }
            signal = REFLECTOR.charAt(signal) - 'A';
            for (Rotor rotor : rotors) {
                signal = rotor.mapSignal(rotor.backward, signal);
            }
            return (char) ('A' + plugboard[signal]);
        }

        private static void stepRotors(Rotor left, Rotor middle, Rotor right) {
            if (middle.isAtNotch()) {
                // Podwójny krok: środkowy wirnik rusza razem z lewym.
                left.advancePosition();
                middle.advancePosition();
            } else if (right.isAtNotch()) {
                middle.advancePosition();
            }
            right.advancePosition();
        }
    }

    static String[] readTokens(Scanner scanner) {
        String line = scanner.nextLine().strip();
        return line.isEmpty() ? new String[0] : line.split("\\s+");
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        String[] numbers = readTokens(scanner);
        String rings = scanner.nextLine();
        String positions = scanner.nextLine();
        Rotor[] rotors = new Rotor[numbers.length];
        for (int i = 0; i < rotors.length; i++) {
            int number = Integer.parseInt(numbers[i]);
            rotors[i] = new Rotor(number, rings.charAt(i), positions.charAt(i));
        }
        Enigma enigma = new Enigma(rotors, readTokens(scanner));
        String text = scanner.hasNext() ? scanner.next() : "";
        StringBuilder result = new StringBuilder();
        for (char letter : text.toCharArray()) {
            result.append(enigma.pressKey(letter));
        }
        System.out.println(result);
    }
}
