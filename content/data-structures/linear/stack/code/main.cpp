// Stos w tablicy, która po zapełnieniu podwaja długość.
// Wejście: q, a potem q poleceń: push x, pop, top lub size.
// Wyjście: odpowiedzi na pop, top i size; BRAK, gdy nie ma szczytu.
#include <cstddef>
#include <iostream>
#include <stdexcept>
#include <string>
#include <utility>
#include <vector>

template <typename T>
class Stack {
public:
    Stack() : items_(INITIAL_CAPACITY) {}

    bool empty() const { return size_ == 0; }
    std::size_t size() const { return size_; }

    void push(T value) {
        if (size_ == items_.size()) {
            items_.resize(2 * size_);
        }
        items_[size_] = std::move(value);
        ++size_;
    }

    T pop() {
        check_not_empty();
        --size_;
        return std::move(items_[size_]);
    }

    const T& top() const {
        check_not_empty();
        return items_[size_ - 1];
    }

private:
    static constexpr std::size_t INITIAL_CAPACITY = 4;

    void check_not_empty() const {
        if (empty()) {
            throw std::out_of_range("stack is empty");
        }
    }

    std::vector<T> items_;
    std::size_t size_ = 0; // Zarazem indeks pierwszej wolnej komórki.
};

int main() {
    Stack<long long> stack;
    int command_count;
    std::cin >> command_count;
    for (int i = 0; i < command_count; ++i) {
        std::string command;
        std::cin >> command;
        if (command == "push") {
            long long value;
            std::cin >> value;
            stack.push(value);
        } else if (command == "size") {
            std::cout << stack.size() << '\n';
        } else if (stack.empty()) {
            std::cout << "BRAK\n";
        } else {
            std::cout << (command == "pop" ? stack.pop() : stack.top()) << '\n';
        }
    }
}
