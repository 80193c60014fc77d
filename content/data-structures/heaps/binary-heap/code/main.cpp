// Kopiec binarny: kolejka priorytetowa wydająca najmniejszy klucz.
// Wejście: n, n kluczy, q, a potem q poleceń: push, pop, top, remove, change.
// Wyjście: minima dla pop i top, BRAK przy braku klucza, na końcu tablica.
#include <algorithm>
#include <cstddef>
#include <iostream>
#include <optional>
#include <stdexcept>
#include <string>
#include <utility>
#include <vector>

// Od typu klucza wymagamy operatora <, a przy szukaniu także ==.
template <typename Key>
class BinaryHeap {
public:
    // Buduje kopiec od dołu, w czasie O(n).
    explicit BinaryHeap(std::vector<Key> keys = {}) : keys_(std::move(keys)) {
        for (std::size_t i = keys_.size() / 2; i > 0; --i) {
            sift_down(i - 1);
        }
    }

    bool empty() const { return keys_.empty(); }

    const std::vector<Key>& get_keys() const { return keys_; }

    const Key& top() const {
        if (empty()) {
            throw std::out_of_range("heap is empty");
        }
        return keys_.front();
    }

    void push(Key key) {
        keys_.push_back(std::move(key));
        sift_up(keys_.size() - 1);
    }

    Key pop() {
        Key minimum = top();
        std::swap(keys_.front(), keys_.back());
        keys_.pop_back();
        sift_down(0);
        return minimum;
    }

    // Szuka klucza w czasie O(n).
    std::optional<std::size_t> find_index(const Key& key) const {
        const auto found = std::find(keys_.begin(), keys_.end(), key);
        if (found == keys_.end()) {
            return std::nullopt;
        }
        return found - keys_.begin();
    }

    void change_key(std::size_t i, Key key) {
        keys_.at(i) = std::move(key);
        // Najwyżej jedno z dwóch przesiewań coś przestawi.
        sift_up(i);
        sift_down(i);
    }

    // Wymaga indeksu istniejącego elementu.
    void remove_at(std::size_t i) {
        Key last_key = std::move(keys_.back());
        keys_.pop_back();
        if (i < keys_.size()) {
            change_key(i, std::move(last_key));
        }
    }

private:
    std::vector<Key> keys_;

    void sift_up(std::size_t i) {
        while (i > 0 && keys_[i] < keys_[(i - 1) / 2]) {
            const std::size_t parent = (i - 1) / 2;
            std::swap(keys_[i], keys_[parent]);
            i = parent;
        }
    }

    void sift_down(std::size_t i) {
        while (2 * i + 1 < keys_.size()) {
            // Tylko mniejsze dziecko może stanąć nad swoim rodzeństwem.
            std::size_t child = 2 * i + 1;
            if (child + 1 < keys_.size() && keys_[child + 1] < keys_[child]) {
                ++child;
            }
            if (!(keys_[child] < keys_[i])) {
                break;
            }
            std::swap(keys_[i], keys_[child]);
            i = child;
        }
    }
};

int main() {
    std::ios::sync_with_stdio(false);
    std::cin.tie(nullptr);
    std::size_t n;
    std::cin >> n;
    std::vector<long long> keys(n);
    for (long long& key : keys) {
        std::cin >> key;
    }
    BinaryHeap<long long> heap(std::move(keys));

    int q;
    std::cin >> q;
    for (int i = 0; i < q; ++i) {
        std::string command;
        std::cin >> command;
        if (command == "push") {
            long long key;
            std::cin >> key;
            heap.push(key);
        } else if (command == "remove") {
            long long key;
            std::cin >> key;
            if (const auto index = heap.find_index(key)) {
                heap.remove_at(*index);
            } else {
                std::cout << "BRAK\n";
            }
        } else if (command == "change") {
            long long key, new_key;
            std::cin >> key >> new_key;
            if (const auto index = heap.find_index(key)) {
                heap.change_key(*index, new_key);
            } else {
                std::cout << "BRAK\n";
            }
        } else if (heap.empty()) {
            std::cout << "BRAK\n";
        } else {
            std::cout << (command == "pop" ? heap.pop() : heap.top()) << '\n';
        }
    }
    const char* separator = "";
    for (const long long key : heap.get_keys()) {
        std::cout << separator << key;
        separator = " ";
    }
    std::cout << '\n';
}
