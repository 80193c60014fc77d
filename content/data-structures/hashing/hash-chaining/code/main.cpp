// Tablica haszująca z łańcuchami: zbiór liczb całkowitych.
// Wejście: q, a potem q poleceń: + x (wstaw), - x (usuń), ? x (szukaj).
// Wyjście: TAK lub NIE dla każdego wyszukiwania.
#include <algorithm>
#include <cstddef>
#include <forward_list>
#include <iostream>
#include <utility>
#include <vector>

class ChainedHashSet {
public:
    ChainedHashSet() : buckets_(initial_bucket_count) {}

    bool contains(long long key) const {
        const Chain& chain = buckets_[hash_key(key)];
        return std::find(chain.begin(), chain.end(), key) != chain.end();
    }

    void insert(long long key) {
        if (contains(key)) {
            return;
        }
        buckets_[hash_key(key)].push_front(key);
        ++size_;
        if (size_ > buckets_.size()) {
            grow_table();
        }
    }

    void remove(long long key) {
        if (contains(key)) {
            buckets_[hash_key(key)].remove(key);
            --size_;
        }
    }

private:
    using Chain = std::forward_list<long long>;

    static constexpr std::size_t initial_bucket_count = 5;

    static bool is_prime(std::size_t number) {
        for (std::size_t divisor = 2; divisor * divisor <= number; ++divisor) {
            if (number % divisor == 0) {
                return false;
            }
        }
        return number >= 2;
    }

    std::size_t hash_key(long long key) const {
        // Reszta z dzielenia ujemnego klucza bywa ujemna.
        auto m = static_cast<long long>(buckets_.size());
        return (key % m + m) % m;
    }

    void grow_table() {
        std::size_t bucket_count = 2 * buckets_.size() + 1;
        while (!is_prime(bucket_count)) {
            ++bucket_count;
        }
        std::vector<Chain> old_buckets = std::move(buckets_);
        buckets_ = std::vector<Chain>(bucket_count);
        for (const Chain& chain : old_buckets) {
            for (long long key : chain) {
                buckets_[hash_key(key)].push_front(key);
            }
        }
    }

    std::vector<Chain> buckets_;
    std::size_t size_ = 0;
};

int main() {
    int q;
    std::cin >> q;
    ChainedHashSet keys;
    for (int i = 0; i < q; ++i) {
        char command;
        long long key;
        std::cin >> command >> key;
        if (command == '+') {
            keys.insert(key);
        } else if (command == '-') {
            keys.remove(key);
        } else {
            std::cout << (keys.contains(key) ? "TAK\n" : "NIE\n");
        }
    }
}
