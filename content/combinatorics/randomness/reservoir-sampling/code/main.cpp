// Próbkowanie rezerwuarowe: losuje k liczb ze strumienia.
// Wejście: wiersz z k i ziarnem (od 1 do 2^31 - 2), a potem strumień liczb.
// Wyjście: wylosowana próbka w jednym wierszu.
#include <iostream>
#include <vector>

class Reservoir {
public:
    Reservoir(int capacity, int seed)
        : capacity_(capacity), random_state_(seed) {}

    void add_item(int item) {
        seen_count_++;
        if (seen_count_ <= capacity_) {
            sample_.push_back(item);
            return;
        }
        // Element wchodzi z prawdopodobieństwem capacity_ / seen_count_.
        const int index = generate_index(seen_count_);
        if (index < capacity_) {
            sample_[index] = item;
        }
    }

    const std::vector<int>& get_sample() const { return sample_; }

private:
    static constexpr int multiplier = 48271;
    static constexpr int modulus = 2147483647;

    // Generator Lehmera: zwraca liczbę od 0 do bound - 1.
    int generate_index(int bound) {
        // Stany powyżej limit odrzucamy, bo faworyzowałyby małe indeksy.
        const int limit = modulus - 1 - (modulus - 1) % bound;
        do {
            random_state_ = random_state_ * multiplier % modulus;
        } while (random_state_ > limit);
        return static_cast<int>((random_state_ - 1) % bound);
    }

    std::vector<int> sample_;
    int capacity_;
    int seen_count_ = 0;
    long long random_state_;
};

int main() {
    int capacity = 0;
    int seed = 1;
    std::cin >> capacity >> seed;

    Reservoir reservoir(capacity, seed);
    int item = 0;
    while (std::cin >> item) {
        reservoir.add_item(item);
    }

    const char* separator = "";
    for (const int value : reservoir.get_sample()) {
        std::cout << separator << value;
        separator = " ";
    }
    std::cout << '\n';
}
