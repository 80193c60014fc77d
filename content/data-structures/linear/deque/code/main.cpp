// Kolejka dwustronna w buforze cyklicznym, który podwaja pojemność.
// Wejście: q, a potem q poleceń dodania, pobrania lub odczytu elementu.
// Wyjście: pobrane i odczytane wartości (lub BRAK), na końcu cała kolejka.
#include <iostream>
#include <stdexcept>
#include <string>
#include <utility>
#include <vector>

template <typename T>
class Deque {
public:
    Deque() : items_(INITIAL_CAPACITY) {}

    int size() const { return size_; }
    int capacity() const { return static_cast<int>(items_.size()); }

    T& get(int index) {
        if (index < 0 || index >= size_) {
            throw std::out_of_range("invalid index " + std::to_string(index));
        }
        return items_[get_cell_index(index)];
    }

    T& front() { return get(0); }
    T& back() { return get(size_ - 1); }

    void push_back(T value) {
        grow_if_full();
        items_[get_cell_index(size_)] = std::move(value);
        ++size_;
    }

    void push_front(T value) {
        grow_if_full();
        // Krok w lewo zapisany tak, żeby reszta nie wyszła ujemna.
        head_ = get_cell_index(capacity() - 1);
        items_[head_] = std::move(value);
        ++size_;
    }

    T pop_back() {
        T value = std::move(back());
        --size_;
        return value;
    }

    T pop_front() {
        T value = std::move(front());
        head_ = get_cell_index(1);
        --size_;
        return value;
    }

private:
    static constexpr int INITIAL_CAPACITY = 4;

    int get_cell_index(int index) const { return (head_ + index) % capacity(); }

    void grow_if_full() {
        if (size_ < capacity()) {
            return;
        }
        // Kopiujemy według numerów, bo kolejka może być zawinięta.
        std::vector<T> block(2 * items_.size());
        for (int i = 0; i < size_; ++i) {
            block[i] = std::move(get(i));
        }
        items_ = std::move(block);
        head_ = 0;
    }

    std::vector<T> items_;
    int head_ = 0;
    int size_ = 0;
};

void run_command(Deque<long long>& deque) {
    std::string command;
    long long value;
    std::cin >> command;
    if (command == "push_front") {
        std::cin >> value;
        deque.push_front(value);
    } else if (command == "push_back") {
        std::cin >> value;
        deque.push_back(value);
    } else if (command == "pop_front") {
        std::cout << deque.pop_front() << '\n';
    } else if (command == "pop_back") {
        std::cout << deque.pop_back() << '\n';
    } else if (command == "front") {
        std::cout << deque.front() << '\n';
    } else if (command == "back") {
        std::cout << deque.back() << '\n';
    } else if (command == "get") {
        int index;
        std::cin >> index;
        std::cout << deque.get(index) << '\n';
    }
}

int main() {
    Deque<long long> deque;
    int command_count;
    std::cin >> command_count;
    for (int i = 0; i < command_count; ++i) {
        try {
            run_command(deque);
        } catch (const std::out_of_range&) {
            std::cout << "BRAK\n";
        }
    }
    for (int i = 0; i < deque.size(); ++i) {
        std::cout << (i > 0 ? " " : "") << deque.get(i);
    }
    std::cout << '\n';
}
