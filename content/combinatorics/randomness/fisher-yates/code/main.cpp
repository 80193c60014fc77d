// Tasowanie Fishera-Yatesa: ustawia liczby w losowej kolejności.
// Wejście: n i ziarno (od 1 do 2^31 - 2), a potem n liczb.
// Wyjście: potasowane liczby w jednym wierszu.
#include <iostream>
#include <utility>
#include <vector>

class LehmerGenerator {
public:
    explicit LehmerGenerator(int seed) : state_(seed) {}

    // Zwraca liczbę od 0 do bound - 1.
    int generate_index(int bound) {
        // Stany od 1 do limit dają każdą resztę tyle samo razy.
        const int limit = modulus - 1 - (modulus - 1) % bound;
        do {
            state_ = state_ * multiplier % modulus;
        } while (state_ > limit);
        return static_cast<int>((state_ - 1) % bound);
    }

private:
    static constexpr int multiplier = 48271;
    static constexpr int modulus = 2147483647;

    long long state_;
};

template <typename T>
void fisher_yates_shuffle(std::vector<T>& values, LehmerGenerator& generator) {
    for (int i = static_cast<int>(values.size()) - 1; i > 0; i--) {
        // Pula obejmuje też indeks i: element może zostać na miejscu.
        const int j = generator.generate_index(i + 1);
        std::swap(values[i], values[j]);
    }
}

int main() {
    int count = 0;
    int seed = 1;
    std::cin >> count >> seed;
    std::vector<int> values(count);
    for (int& value : values) {
        std::cin >> value;
    }

    LehmerGenerator generator(seed);
    fisher_yates_shuffle(values, generator);

    for (int i = 0; i < count; i++) {
        std::cout << (i > 0 ? " " : "") << values[i];
    }
    std::cout << '\n';
}
