// Pamięć podręczna LRU: przechowuje c ostatnio używanych kluczy.
// Wejście: c i q, a potem q poleceń: put k x (zapisz) lub get k (odczytaj).
// Wyjście: dla każdego odczytu wartość albo BRAK.
#include <cstddef>
#include <iostream>
#include <list>
#include <optional>
#include <string>
#include <unordered_map>
#include <utility>

template <typename Key, typename Value>
class LruCache {
public:
    explicit LruCache(std::size_t capacity) : capacity_(capacity) {}

    // Tablica w kopii wskazywałaby węzły oryginału.
    LruCache(const LruCache&) = delete;
    LruCache& operator=(const LruCache&) = delete;

    std::optional<Value> get(const Key& key) {
        auto found = nodes_.find(key);
        if (found == nodes_.end()) {
            return std::nullopt;
        }
        move_to_front(found->second);
        return found->second->value;
    }

    void put(const Key& key, Value value) {
        if (auto found = nodes_.find(key); found != nodes_.end()) {
            found->second->value = std::move(value);
            move_to_front(found->second);
            return;
        }
        if (nodes_.size() == capacity_) {
            evict_oldest();
        }
        entries_.push_front({key, std::move(value)});
        nodes_.emplace(key, entries_.begin());
    }

private:
    struct Entry {
        Key key;
        Value value;
    };
    using Node = typename std::list<Entry>::iterator;

    // Metoda splice tylko przepina wskaźniki, więc nodes_ pozostaje aktualne.
    void move_to_front(Node node) {
        entries_.splice(entries_.begin(), entries_, node);
    }

    void evict_oldest() {
        nodes_.erase(entries_.back().key);
        entries_.pop_back();
    }

    std::size_t capacity_;
    // Wpisy stoją w kolejności od najnowszego do najstarszego.
    std::list<Entry> entries_;
    std::unordered_map<Key, Node> nodes_;
};

int main() {
    int capacity, command_count;
    std::cin >> capacity >> command_count;
    LruCache<int, int> cache(capacity);
    for (int i = 0; i < command_count; ++i) {
        std::string command;
        int key;
        std::cin >> command >> key;
        if (command == "put") {
            int value;
            std::cin >> value;
            cache.put(key, value);
        } else if (auto value = cache.get(key)) {
            std::cout << *value << '\n';
        } else {
            std::cout << "BRAK\n";
        }
    }
}
