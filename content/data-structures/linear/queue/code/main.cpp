// Kolejka w buforze cyklicznym o stałej pojemności c.
// Wejście: c i q, a potem q poleceń: enqueue x, dequeue, front lub size.
// Wyjście: odpowiedzi; NIE przy pełnej kolejce, BRAK przy pustej.
#include <cstddef>
#include <iostream>
#include <stdexcept>
#include <string>
#include <utility>
#include <vector>

template <typename T>
class CircularQueue {
public:
    explicit CircularQueue(std::size_t capacity) : items_(capacity) {}

    bool empty() const { return size_ == 0; }
    std::size_t size() const { return size_; }

    // Zwraca false, gdy kolejka jest pełna.
    bool enqueue(T value) {
        if (size_ == items_.size()) {
            return false;
        }
        items_[(head_ + size_) % items_.size()] = std::move(value);
        ++size_;
        return true;
    }

    const T& front() const {
        check_not_empty();
        return items_[head_];
    }

    T dequeue() {
        check_not_empty();
        T value = std::move(items_[head_]);
        head_ = (head_ + 1) % items_.size();
        --size_;
        return value;
    }

private:
    void check_not_empty() const {
        if (empty()) {
            throw std::out_of_range("queue is empty");
        }
    }

    // Kolejka zaczyna się w head_, a za ostatnią komórką wraca do pierwszej.
    std::vector<T> items_;
    std::size_t head_ = 0;
    std::size_t size_ = 0;
};

int main() {
    int capacity, command_count;
    std::cin >> capacity >> command_count;
    CircularQueue<long long> queue(capacity);
    for (int i = 0; i < command_count; ++i) {
        std::string command;
        std::cin >> command;
        if (command == "enqueue") {
            long long value;
            std::cin >> value;
            if (!queue.enqueue(value)) {
                std::cout << "NIE\n";
            }
        } else if (command == "size") {
            std::cout << queue.size() << '\n';
        } else if (queue.empty()) {
            std::cout << "BRAK\n";
        } else if (command == "dequeue") {
            std::cout << queue.dequeue() << '\n';
        } else {
            std::cout << queue.front() << '\n';
        }
    }
}
