// Enigma I z reflektorem B: to samo ustawienie szyfruje i odszyfrowuje.
// Wejście: w pięciu wierszach wirniki, pierścienie, pozycje, łącznica, tekst.
// Wyjście: litery kolejno zapalonych lampek.
#include <array>
#include <iostream>
#include <limits>
#include <numeric>
#include <sstream>
#include <string>
#include <string_view>
#include <utility>

constexpr int LETTER_COUNT = 26;
constexpr std::array<std::string_view, 5> WIRINGS = {
    "EKMFLGDQVZNTOWYHXUSPAIBRCJ", // I
    "AJDKSIRUXBLHWTMCQGZNPYFVOE", // II
    "BDFHJLCPRTXVZNYEIWGAKMUSQO", // III
    "ESOVPZJAYQUIRHXLNFTGKDCMWB", // IV
    "VZBRGITYUPSDNHLXAWMJQOFECK", // V
};
constexpr std::string_view NOTCHES = "QEVJZ";
constexpr std::string_view REFLECTOR = "YRUHQSLDPXNGOKMIEBFZCWVJAT";

using Permutation = std::array<int, LETTER_COUNT>;

class Rotor {
public:
    Rotor(int number, char ring, char position)
        : notch_(NOTCHES[number - 1] - 'A'), ring_(ring - 'A'),
          position_(position - 'A') {
        for (int i = 0; i < LETTER_COUNT; ++i) {
            forward_[i] = WIRINGS[number - 1][i] - 'A';
            backward_[forward_[i]] = i;
        }
    }

    bool is_at_notch() const { return position_ == notch_; }

    void advance_position() { position_ = (position_ + 1) % LETTER_COUNT; }

    int map_forward(int signal) const { return map_signal(forward_, signal); }

    int map_backward(int signal) const { return map_signal(backward_, signal); }

private:
    int map_signal(const Permutation& wiring, int signal) const {
        // O tyle przewody są obrócone względem nieruchomych styków.
        const int offset = position_ - ring_;
        const int index = (signal + offset + LETTER_COUNT) % LETTER_COUNT;
        return (wiring[index] - offset + LETTER_COUNT) % LETTER_COUNT;
    }

    Permutation forward_{};
    Permutation backward_{};
    int notch_;
    int ring_;
    int position_;
};

class Enigma {
public:
    // Pary w napisie plug_pairs są rozdzielone spacjami.
    Enigma(const std::array<Rotor, 3>& rotors, const std::string& plug_pairs)
        : rotors_(rotors) {
        std::iota(plugboard_.begin(), plugboard_.end(), 0);
        std::istringstream stream(plug_pairs);
        for (std::string pair; stream >> pair;) {
            std::swap(plugboard_[pair[0] - 'A'], plugboard_[pair[1] - 'A']);
        }
    }

    char press_key(char letter) {
        step_rotors();
        int signal = plugboard_[letter - 'A'];
        for (auto rotor = rotors_.rbegin(); rotor != rotors_.rend(); ++rotor) {
            signal = rotor->map_forward(signal);
        }
        signal = REFLECTOR[signal] - 'A';
        for (const Rotor& rotor : rotors_) {
            signal = rotor.map_backward(signal);
        }
        return static_cast<char>('A' + plugboard_[signal]);
    }

private:
    void step_rotors() {
        auto& [left, middle, right] = rotors_;
        if (middle.is_at_notch()) {
            // Podwójny krok: środkowy wirnik rusza razem z lewym.
            left.advance_position();
            middle.advance_position();
        } else if (right.is_at_notch()) {
            middle.advance_position();
        }
        right.advance_position();
    }

    std::array<Rotor, 3> rotors_;
    Permutation plugboard_{};
};

int main() {
    std::array<int, 3> numbers{};
    std::string rings;
    std::string positions;
    std::cin >> numbers[0] >> numbers[1] >> numbers[2] >> rings >> positions;
    std::cin.ignore(std::numeric_limits<std::streamsize>::max(), '\n');
    std::string plug_pairs;
    std::getline(std::cin, plug_pairs);
    const std::array<Rotor, 3> rotors = {
        Rotor(numbers[0], rings[0], positions[0]),
        Rotor(numbers[1], rings[1], positions[1]),
        Rotor(numbers[2], rings[2], positions[2]),
    };
    Enigma enigma(rotors, plug_pairs);
    for (char letter; std::cin >> letter;) {
        std::cout << enigma.press_key(letter);
    }
    std::cout << '\n';
}
