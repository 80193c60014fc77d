// Tablica dynamiczna: podwaja pełny blok, a zajęty w ćwierci zmniejsza.
// Wejście: q, a potem q poleceń wstawienia, usunięcia, odczytu lub zmiany.
// Wyjście: wyniki poleceń (lub BRAK), rozmiar i pojemność, elementy.
#include <algorithm>
#include <iostream>
#include <memory>
#include <stdexcept>
#include <string>
#include <utility>

template <typename T>
class DynamicArray {
public:
    int size() const { return size_; }
    int capacity() const { return capacity_; }

    const T& get(int index) const {
        check_index(index, size_ - 1);
        return items_[index];
    }

    void set(int index, T value) {
        check_index(index, size_ - 1);
        items_[index] = std::move(value);
    }

    void append(T value) { insert(size_, std::move(value)); }

    void insert(int index, T value) {
        check_index(index, size_);
        if (size_ == capacity_) {
            resize_block(2 * capacity_);
        }
        // Idziemy od końca, żeby nie nadpisać elementu przed przesunięciem.
        for (int j = size_; j > index; --j) {
            items_[j] = std::move(items_[j - 1]);
        }
        items_[index] = std::move(value);
        ++size_;
    }

    T remove(int index) {
        check_index(index, size_ - 1);
        T value = std::move(items_[index]);
        for (int j = index; j < size_ - 1; ++j) {
            items_[j] = std::move(items_[j + 1]);
        }
        --size_;
        // Po zmniejszeniu połowa bloku nadal jest wolna.
        if (capacity_ > 1 && size_ <= capacity_ / 4) {
            resize_block(capacity_ / 2);
        }
        return value;
    }

private:
    static void check_index(int index, int max_index) {
        if (index < 0 || index > max_index) {
            throw std::out_of_range("invalid index " + std::to_string(index));
        }
    }

    void resize_block(int capacity) {
        auto block = std::make_unique<T[]>(capacity);
        std::move(items_.get(), items_.get() + size_, block.get());
        items_ = std::move(block);
        capacity_ = capacity;
    }

    int size_ = 0;
    int capacity_ = 1;
    std::unique_ptr<T[]> items_ = std::make_unique<T[]>(capacity_);
};

void run_command(DynamicArray<long long>& array, const std::string& command) {
    int index;
    long long value;
    if (command == "append") {
        std::cin >> value;
        array.append(value);
    } else if (command == "insert") {
        std::cin >> index >> value;
        array.insert(index, value);
    } else if (command == "set") {
        std::cin >> index >> value;
        array.set(index, value);
    } else if (command == "remove") {
        std::cin >> index;
        std::cout << array.remove(index) << '\n';
    } else if (command == "get") {
        std::cin >> index;
        std::cout << array.get(index) << '\n';
    }
}

int main() {
    DynamicArray<long long> array;
    int command_count;
    std::cin >> command_count;
    for (int i = 0; i < command_count; ++i) {
        std::string command;
        std::cin >> command;
        try {
            run_command(array, command);
        } catch (const std::out_of_range&) {
            std::cout << "BRAK\n";
        }
    }
    std::cout << array.size() << ' ' << array.capacity() << '\n';
    for (int i = 0; i < array.size(); ++i) {
        std::cout << (i > 0 ? " " : "") << array.get(i);
    }
    std::cout << '\n';
}
